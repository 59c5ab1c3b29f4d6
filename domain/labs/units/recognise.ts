import {
  COUNT_MULTIPLES,
  METRIC_MEASURES,
  OTHER_MEASURES,
  PREFIXES,
  SECOND_MEANINGS,
} from '@/data/labs/units';
import { memoise } from '../memoise';
import { plainSpelling } from './spelling';

/** Two units of one kind, such as "mass/volume", differ only by scale. */
export interface Unit {
  kind: string;
  scale: number;
}

const NO_UNIT: Unit = { kind: 'none', scale: 1 };
const MAX_UNIT_LENGTH = 60;

const bySpelling = (measures: typeof METRIC_MEASURES): Map<string, Unit> =>
  new Map(
    measures.flatMap(([kind, scale, spellings]) =>
      spellings.split(' ').map((spelling) => [spelling, { kind, scale }] as const),
    ),
  );

const METRIC = bySpelling(METRIC_MEASURES);
const OTHER = bySpelling(OTHER_MEASURES);
const MULTIPLES = bySpelling(COUNT_MULTIPLES.map((multiple) => ['count', ...multiple]));
const PREFIX_SCALES = PREFIXES.flatMap(([scale, spellings]) =>
  spellings.split(' ').map((prefix) => ({ prefix, scale })),
);

/** A raised digit often comes out of a PDF as a plain one: "109/L". */
const POWER_OF_TEN = /^[x*]?10(?:(?:\^|\*\*?|e\+?|~)(\d\d?)|(3|4|6|9|12))(?:cells|个)?$/;
const THOUSAND = /^[x*]?1000$/;
const AMOUNT_PER = /^(1|2|12|24|100|1000)(\D.*)$/;
/** D-dimer is reported in two kinds of unit, of which one is twice the other. */
const D_DIMER_BASIS = /feu|ddu/;
/** Alone, "L" is a flag and not a litre, and "Fe" is iron and not a femto-Einheit. */
const UNLIKELY_ALONE = /^(?:[#dhjl]|[dfkmnp]?e|[dfnp]u|ua|[hl]p|[rw]bcs?|leu|ery|tag|di[ae])$/;

function readMeasure(word: string): Unit | undefined {
  const plain = OTHER.get(word) ?? METRIC.get(word);
  if (plain) return plain;
  for (const { prefix, scale } of PREFIX_SCALES) {
    const base = word.startsWith(prefix) && METRIC.get(word.slice(prefix.length));
    if (base) return { kind: base.kind, scale: base.scale * scale };
  }
  return undefined;
}

function readNumerator(word: string): Unit | undefined {
  if (word === '' || word === '1') return { kind: 'count', scale: 1 };
  if (THOUSAND.test(word)) return { kind: 'count', scale: 1000 };
  const power = POWER_OF_TEN.exec(word);
  if (power) return { kind: 'count', scale: 10 ** Number(power[1] ?? power[2]) };
  return MULTIPLES.get(word.replace(/^x|cells$/g, '')) ?? readMeasure(word);
}

function readDenominator(word: string): Unit | undefined {
  const [, amount = '1', name = word] = AMOUNT_PER.exec(word) ?? [];
  const measure = readMeasure(name);
  return measure && { kind: measure.kind, scale: measure.scale * Number(amount) };
}

function readQuotient(spelling: string): Unit | undefined {
  if (spelling === '' || spelling === '1') return NO_UNIT;
  if (UNLIKELY_ALONE.test(spelling)) return undefined;
  const [numerator = '', ...denominators] = spelling.split('/');
  if (denominators.length === 0 || OTHER.has(spelling)) return readMeasure(spelling);
  return denominators
    .map(readDenominator)
    .reduce(
      (unit, per) =>
        unit && per && { kind: `${unit.kind}/${per.kind}`, scale: unit.scale / per.scale },
      readNumerator(numerator),
    );
}

/**
 * What a printed unit can mean: nothing if it is no unit, and more than one thing for the likes of
 * "G/L", which is grams or 10⁹ cells in a litre. Empty text means a plain number.
 */
export const unitMeanings = memoise((printed): Unit[] => {
  if (printed.length > MAX_UNIT_LENGTH) return [];
  const basis = D_DIMER_BASIS.exec(printed.toLowerCase())?.[0];
  const spelling = plainSpelling(printed).replace(D_DIMER_BASIS, '');
  const others = SECOND_MEANINGS.filter(([from]) => from === spelling).map(([, to]) => to);
  return [spelling, ...others]
    .flatMap((meaning) => readQuotient(meaning) ?? [])
    .map((unit) => (basis ? { ...unit, kind: `${unit.kind} ${basis}` } : unit));
});

export const isUnit = memoise((cell): boolean => {
  const isBlank = (): boolean => /^1?$/.test(plainSpelling(cell));
  const [meaning] = unitMeanings(cell);
  return meaning !== undefined && !(meaning === NO_UNIT && isBlank());
});

/** A unit, or one word with the shape of a misread one, such as "rng/dL". */
export function looksLikeUnit(text: string): boolean {
  return isUnit(text) || /^[^\s\d/:.,-][^\s/]{0,7}\/[^\s(]{1,8}$/.test(text);
}

/** How many powers of ten apart two units of one kind are. */
export function decadesBetween(a: Unit, b: Unit): number {
  return Math.abs(Math.log10(a.scale / b.scale));
}

const ROUNDING_ERROR = 1e-9;

/** Whether two spellings can mean the same, as "ng/mL" and "µg/l" do. */
export function isSameUnit(a: string, b: string): boolean {
  if (a === b) return true;
  return unitMeanings(a).some((first) =>
    unitMeanings(b).some(
      (second) => first.kind === second.kind && decadesBetween(first, second) < ROUNDING_ERROR,
    ),
  );
}
