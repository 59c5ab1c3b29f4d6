import { isAligned } from '@/domain/documents/spans';
import { splitName } from '../cells';
import { identify } from '../identity';
import { parseNumber } from '../numbers';
import { looksLikeRange, numbersOf, splitRange } from '../range';
import { isUnit, unitMeanings } from '../units/recognise';
import { splitValue } from '../value';
import { entriesOf } from './names';
import { partForSex, type Sex } from './sex';
import type { Band, Entry, NamedRow, Value } from './types';
import { isBandLabel } from './words';

/** One value of a row, with what was printed for it. */
export interface Result {
  row: NamedRow;
  value: Value;
  unit: string;
  range: string;
}

const labelled = ({ label, text }: Band): string => `${label} ${text}`.trim();
const isLabelled = (band: Band): boolean =>
  band.label !== '' ||
  !looksLikeRange(band.text) ||
  band.text.split(/[<>≤≥]?\d[\d.,]*/).some(isBandLabel);
const sizeOf = (number = ''): number =>
  Math.log(Math.abs(parseNumber(number, 'point')?.value ?? 1) || 1e-3);

/** The row's lines that have no value of their own. */
const looseLines = ({ above, below }: NamedRow): Entry[] =>
  [...above, ...below].filter(({ values }) => values.every(({ kind }) => kind === 'limit'));

function unitOf(row: NamedRow, value: Value): string {
  const own = value.unit || row.main.unit;
  const pieces = entriesOf(row)
    .filter((entry) => entry === row.main || entry.values.length === 0)
    .map((entry) => entry.unit);
  const wrapped = pieces.join('');
  if (wrapped.includes(own) && isUnit(wrapped)) return wrapped.replace(/^[([](.*)[)\]]$/, '$1');
  return own || (pieces.find(isUnit) ?? '');
}

/** A plain range on the value's line is the range. Otherwise it is spread over the row's lines. */
function rangeOf(row: NamedRow): string {
  const { bands, line } = row.main;
  const around = looseLines(row).filter((entry) => entry.bands.length + entry.values.length > 0);
  const [own, second, third] = bands;
  // Some reports set the two bounds under one heading, with no dash between them.
  if (own?.kind === 'number' && second?.kind === 'number' && !third)
    return `${own.text} - ${second.text}`;
  if (around.length === 0 && bands.length < 2) return own?.text ?? '';
  const startsAbove = around.some(
    (entry) =>
      entry.line.y < line.y && entry.bands.some((band) => own && isAligned(band, own, line.height)),
  );
  if (own && !startsAbove && !isLabelled(own) && splitRange(own.text)) return own.text;
  return [...around, row.main]
    .sort((a, b) => a.line.y - b.line.y)
    .flatMap((entry) => [
      ...(entry === row.main ? [] : entry.values.map(({ text }) => text)),
      ...entry.bands.map(labelled),
    ])
    .join(' ');
}

/** How far a value lies from a band's bounds, in orders of magnitude. */
function distance(value: Value, band: Band): number {
  const range = splitRange(band.text);
  if (range?.unit) return range.unit === value.unit ? 0 : Infinity;
  const size = sizeOf(splitValue(value.text)?.number);
  return Math.min(
    ...(range ? numbersOf(range) : []).map((bound) => Math.abs(sizeOf(bound) - size)),
  );
}

/** One line can give a result in two units, with a range for each or for only one. */
function bandFor(value: Value, { values, bands }: Entry): Band | undefined {
  if (bands.length >= values.length) return bands[values.indexOf(value)];
  // Beside a percentage and a count, the range follows the one that it is for.
  if (values.some(({ unit }) => unit === '%')) {
    return bands.find((band) => values.findLast(({ left }) => left < band.left) === value);
  }
  return bands.find((band) =>
    values.every((other) => distance(value, band) <= distance(other, band)),
  );
}

export const biomarkerOf = ({ row, unit }: Result): string | null =>
  identify({ name: splitName(row.name).name, unit }).biomarkerId;

const isCountBeside = (other: Result, first: Result): boolean =>
  first.unit === '%' && unitMeanings(other.unit)[0]?.kind === 'count/volume';

/** A second unit repeats the result, unless it makes it another biomarker, as a count does a percentage. */
function otherBiomarkers(first: Result): Result[] {
  const { row } = first;
  return [row.main, ...row.below]
    .flatMap((entry) =>
      entry.values
        .filter((value) => value !== first.value && value.unit !== '' && value.kind === 'number')
        .map((value) => ({
          row,
          value,
          unit: value.unit,
          range: bandFor(value, entry)?.text ?? '',
        })),
    )
    .filter(
      (other) =>
        isCountBeside(other, first) || ![null, biomarkerOf(first)].includes(biomarkerOf(other)),
    )
    .slice(0, 1);
}

export function toResults(row: NamedRow, sex: Sex | null): Result[] {
  const { values } = row.main;
  const [value, second] = values;
  if (!value) return [];
  const unit = unitOf(row, value);
  const hasTwoUnits = second !== undefined && second.unit !== '' && second.unit !== unit;
  const printed = hasTwoUnits ? (bandFor(value, row.main)?.text ?? '') : rangeOf(row);
  const first = {
    row,
    value,
    unit,
    range: sex && !splitRange(printed) ? partForSex(printed, sex) : printed,
  };
  const otherDates = values
    .filter(({ date }, index) => index > 0 && date !== values[index - 1]?.date)
    .map((dated) => ({ ...first, value: dated, unit: dated.unit || unit }));
  return [first, ...otherDates, ...otherBiomarkers(first)];
}
