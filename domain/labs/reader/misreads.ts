import { typedCandidate } from '../candidates';
import { flagOf } from '../flag';
import type { LabReading, PrintedRow } from '../types';
import { splitValue } from '../value';
import type { Result } from './results';
import { isKnown } from './words';

const MIN_CONFIDENCE = 0.8;

/** A value this many times beyond its range has more likely lost a decimal point, or the range has. */
const IMPLAUSIBLE_FACTOR = 4;

function isFaint({ row, value }: Result): boolean {
  const { name, bands } = row.main;
  // A name that the catalogue knows was read right, however faint.
  const cells = name && !isKnown(row.name) ? [name, value, ...bands] : [value, ...bands];
  return cells.some(({ confidence }) => confidence < MIN_CONFIDENCE);
}

/** A value outside its range deserves a look when the laboratory did not mark it, or it is far out. */
function isImplausible(reading: LabReading, isMarked: boolean): boolean {
  const flag = flagOf(reading);
  const bound = flag === 'low' ? reading.rangeLow : reading.rangeHigh;
  if (flag === null || flag === 'in' || reading.value === null || bound === null) return false;
  const ratio = reading.value / bound;
  return !isMarked || ratio > IMPLAUSIBLE_FACTOR || ratio < 1 / IMPLAUSIBLE_FACTOR;
}

/** ML Kit gives no confidence, so the figures themselves are checked too. */
export function looksMisread(result: Result, printed: PrintedRow): boolean {
  if (result.value.kind === 'text' || isFaint(result)) return true;
  const reading = typedCandidate(printed);
  const isMarked = Boolean(printed.flag || splitValue(printed.value)?.flag);
  return reading !== null && isImplausible(reading, isMarked);
}
