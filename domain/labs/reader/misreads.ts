import { typedCandidate } from '../candidates';
import { flagOf } from '../flag';
import { splitRange } from '../range';
import type { LabReading, PrintedRow } from '../types';
import { splitValue } from '../value';
import type { Result } from './results';
import { isKnown } from './words';

const MIN_CONFIDENCE = 0.8;
const DECIMALS = /[.,]\d\d?$/;

/** A value this many times beyond its range has more likely lost a decimal point, or the range has. */
const IMPLAUSIBLE_FACTOR = 4;

function isFaint({ row, value }: Result): boolean {
  const { name, bands } = row.main;
  // A name that the catalogue knows was read right, however faint.
  const cells = name && !isKnown(row.name) ? [name, value, ...bands] : [value, ...bands];
  return cells.some(({ confidence }) => confidence < MIN_CONFIDENCE);
}

/** A value outside its range deserves a look when it lacks the usual mark, or is far out. */
function isImplausible(reading: LabReading, lacksMark: boolean): boolean {
  const flag = flagOf(reading);
  const bound = flag === 'low' ? reading.rangeLow : reading.rangeHigh;
  if (flag === null || flag === 'in' || reading.value === null || bound === null) return false;
  const ratio = reading.value / bound;
  return lacksMark || ratio > IMPLAUSIBLE_FACTOR || ratio < 1 / IMPLAUSIBLE_FACTOR;
}

/** A laboratory prints both bounds alike, so "27.0 - 335" has lost a decimal point. */
function hasUnevenBounds(range: string): boolean {
  const { low, high } = splitRange(range) ?? {};
  if (!low || !high || low === '0') return false;
  return DECIMALS.test(low) !== DECIMALS.test(high);
}

/** Whether the laboratory put its own mark, such as "H", on the result. */
export function isMarked({ row, value }: Result): boolean {
  return Boolean(row.main.flag || splitValue(value.text)?.flag);
}

/** ML Kit gives no confidence, so the figures themselves are checked too. */
export function looksMisread(result: Result, printed: PrintedRow, usesMarks: boolean): boolean {
  if (result.value.kind === 'text' || isFaint(result) || hasUnevenBounds(result.range)) return true;
  const reading = typedCandidate(printed);
  return reading !== null && isImplausible(reading, usesMarks && !isMarked(result));
}
