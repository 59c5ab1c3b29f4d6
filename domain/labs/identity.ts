import type { Biomarker, Specimen } from '@/data/biomarkers/types';
import { findBiomarker, findByLoinc } from './catalogue';
import { biomarkersNamed, urineBiomarkersNamed } from './names/match';
import { specimenOfRow } from './specimen';
import { anyWord, fold } from './text';
import type { Doubt, LabIdentity, PrintedRow } from './types';
import { bestFitting, fitUnit } from './units/fit';
import { unitMeanings } from './units/recognise';

type Clues = Pick<PrintedRow, 'name' | 'unit' | 'section' | 'loinc' | 'biomarkerId'>;

interface Identification extends Omit<LabIdentity, 'name'> {
  /** What is wrong with the unit, if the result is a number. */
  unitDoubt: Doubt | null;
}

const PLAIN_NUMBER_NAME = anyWord([
  'ratio|index|score|inr|ph|gravity|rapport|indice|densite|quotient|cociente|relacion|densidad',
  '/|比|指数|酸碱度|अनुपात|सूचकांक',
]);

function possibleBiomarkers(clues: Clues, specimen: Specimen | null): Biomarker[] {
  const exported = findBiomarker(clues.biomarkerId ?? null);
  if (exported) return [exported];
  const coded = findByLoinc(clues.loinc ?? '');
  if (coded && fitUnit(coded, clues.unit ?? '')) return [coded];
  const named = (specimen === 'urine' ? urineBiomarkersNamed : biomarkersNamed)(clues.name);
  const inSpecimen = named.filter((biomarker) => !specimen || biomarker.specimen === specimen);
  return coded && !bestFitting(inSpecimen, clues.unit ?? '') ? [coded] : inSpecimen;
}

function doubtUnfitUnit(name: string, unit: string, isKnown: boolean): Doubt | null {
  if (unitMeanings(unit).length === 0) return 'unreadableUnit';
  if (unit !== '') return isKnown ? 'unexpectedUnit' : null;
  return isKnown || !PLAIN_NUMBER_NAME.test(fold(name)) ? 'missingUnit' : null;
}

/** Which biomarker a row is: its LOINC code or name, its specimen and its unit must all agree. */
export function identify(clues: Clues): Identification {
  const { name, unit = '', section = '' } = clues;
  const specimen = specimenOfRow(name, section, unit);
  const possible = possibleBiomarkers(clues, specimen);
  const fitting = bestFitting(possible, unit);
  const unitDoubt = fitting ? null : doubtUnfitUnit(name, unit, possible.length > 0);
  // A missing or misread unit doesn't speak against the name, but a unit of another kind does.
  const isOnlyChoice = possible.length === 1 && unitDoubt !== 'unexpectedUnit';
  const biomarker = fitting ?? (isOnlyChoice ? possible[0] : undefined);
  return {
    biomarkerId: biomarker?.id ?? null,
    specimen: biomarker?.specimen ?? specimen ?? 'blood',
    unitDoubt,
  };
}

/** Whether the catalogue has a biomarker of that name, in any specimen. */
export function isKnownName(name: string): boolean {
  return biomarkersNamed(name).length > 0 || urineBiomarkersNamed(name).length > 0;
}

/**
 * Results with the same key share a timeline. Outside the catalogue, that takes the same name and
 * specimen, and a percentage is kept apart from an amount.
 */
export function timelineKey(result: LabIdentity & { unit: string }): string {
  if (result.biomarkerId !== null) return result.biomarkerId;
  const name = fold(result.name).replace(/[\s.,:;()[\]_-]/g, '');
  const isPercent = unitMeanings(result.unit)[0]?.kind === 'percent';
  return `${result.specimen}:${isPercent ? 'percent' : 'amount'}:${name}`;
}
