import type { Biomarker } from '@/data/biomarkers/types';
import { memoise } from '../memoise';
import { decadesBetween, unitMeanings, type Unit } from './recognise';

/** What a printed unit means for one biomarker. */
interface UnitFit {
  /** How many powers of ten the unit is from the one that the catalogue lists. */
  decades: number;
  /** A value times this, plus the offset, is in the biomarker's usual unit. Null if not known. */
  factor: number | null;
  offset: number;
}

/**
 * Nobody reports a concentration in a unit over a thousand times off its usual one. So "TG" in
 * ng/mL is not triglycerides. Cell counts do vary that much: 4.5 ×10¹²/L is 4,500,000 /µL.
 */
const MAX_DECADES = 3.5;

function workOutFit(biomarker: Biomarker, printed: string): UnitFit | null {
  const listed = Object.entries({ [biomarker.unit]: 1, ...biomarker.factors });
  for (const [spelling, factor = null] of listed) {
    const [known] = unitMeanings(spelling);
    const unit = known && nearestMeaning(printed, known);
    if (!unit) continue;
    return {
      decades: decadesBetween(unit, known),
      factor: factor === null ? null : (factor * unit.scale) / known.scale,
      offset: spelling === biomarker.unit ? 0 : (biomarker.offset ?? 0),
    };
  }
  return null;
}

const fitters = new Map<Biomarker, (printed: string) => UnitFit | null>();

/** Null when the biomarker is not measured in that unit. */
export function fitUnit(biomarker: Biomarker, printed: string): UnitFit | null {
  const fit = fitters.get(biomarker) ?? memoise((unit) => workOutFit(biomarker, unit));
  fitters.set(biomarker, fit);
  return fit(printed);
}

function nearestMeaning(printed: string, known: Unit): Unit | undefined {
  return unitMeanings(printed)
    .filter((unit) => unit.kind === known.kind)
    .filter((unit) => unit.kind === 'count/volume' || decadesBetween(unit, known) < MAX_DECADES)
    .sort((a, b) => decadesBetween(a, known) - decadesBetween(b, known))[0];
}

/** Of biomarkers that share a name, the one for which the unit is most usual. */
export function bestFitting(biomarkers: Biomarker[], printed: string): Biomarker | undefined {
  const fits = biomarkers.flatMap((biomarker) => {
    const fit = fitUnit(biomarker, printed);
    return fit ? [{ biomarker, decades: fit.decades }] : [];
  });
  return fits.sort((a, b) => a.decades - b.decades)[0]?.biomarker;
}
