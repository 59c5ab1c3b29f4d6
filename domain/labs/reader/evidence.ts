import { gapBetween } from '@/domain/documents/spans';
import { sortCells } from '../cells';
import { identify } from '../identity';
import { isNoResult, isPaperwork, isVitalSign } from '../notResults';
import { isUnit } from '../units/recognise';
import { couldBeRange, DIGIT } from './kinds';
import type { Result } from './results';
import type { Entry } from './types';
import { isBandLabel, isKnown } from './words';

/** A doubtful row counts when a sure one lies within this many text heights, in the same column. */
const NEIGHBOURHOOD = 12;
/** A lone number is no range. */
const RANGE_SIGN = /[^\d\s.,]/;
const EVERYDAY_UNIT = /^(?:kg|lbs?|cm|bpm|hours?|hrs?|days?)$/i;
const MIN_SCALE_STEPS = 4;
/** A bill gives a test's quantity, price and amount. */
const MIN_INVOICE_FIGURES = 3;
const MAX_WORDED_VALUE_LENGTH = 24;

/** What speaks for a line being a lab result. */
interface Evidence {
  known: boolean;
  /** The catalogue measures a biomarker of that name in that unit. */
  fits: boolean;
  unit: boolean;
  range: boolean;
  headed: boolean;
}

type Verdict = 'sure' | 'possible' | 'no';

function evidenceFor({ row, value, unit, range }: Result): Evidence {
  const cells = sortCells({ name: row.name, value: value.text, unit, range, dates: [] });
  const known = isKnown(cells.name);
  return {
    known,
    fits: known && identify(cells).unitDoubt === null,
    unit: isUnit(cells.unit),
    range: RANGE_SIGN.test(range) || row.main.high !== undefined || row.main.low !== undefined,
    headed: row.main.isHeaded,
  };
}

function judgeNumber(
  { row, value }: Result,
  { known, fits, unit, range, headed }: Evidence,
): Verdict {
  if (fits || (range && (known || unit))) return 'sure';
  if (value.runsOn) return !known && value.unit.includes('/') ? 'possible' : 'no';
  if (headed && (known || unit || range)) return 'sure';
  if (known && !unit && row.main.values.length < MIN_INVOICE_FIGURES) return 'sure';
  const isLoneDecimal =
    /[.,]/.test(value.text) && row.main.values.length === 1 && !isBandLabel(row.name);
  return known || unit || range || (headed && isLoneDecimal) ? 'possible' : 'no';
}

/** Tables of targets and grades are full of limits, with a known name beside some of them. */
function judgeLimit({ row, value }: Result, { known, unit, range, headed }: Evidence): Verdict {
  const figures = [...row.main.values.filter(({ date }) => !date), ...row.main.bands].filter(
    couldBeRange,
  ).length;
  if (figures > 2 || row.main.rangeCount > 1 || isBandLabel(row.name)) return 'no';
  if (value.runsOn && !known && row.main.bands.length === 0) return 'no';
  if (unit && range) return 'sure';
  if (value.runsOn) return 'no';
  if (headed && unit) return known ? 'sure' : 'possible';
  return known && (unit || range) ? 'possible' : 'no';
}

function judgeWords({ row, value }: Result, { known, unit, range, headed }: Evidence): Verdict {
  if (value.text.length > MAX_WORDED_VALUE_LENGTH || isBandLabel(row.name)) return 'no';
  if (value.kind === 'finding') return known || range || headed ? 'sure' : 'possible';
  if (value.kind === 'range' && row.main.bands.length > 1) return 'no';
  const isGarbledNumber = DIGIT.test(value.text) && !value.text.includes(' ');
  const clues = [
    known,
    unit && row.main.unit !== '',
    range && row.main.bands.length > 0,
    known && isGarbledNumber,
  ];
  return clues.filter(Boolean).length > 1 ? 'possible' : 'no';
}

/** "HbA1c (%) | 6 | 7 | 8 | 9" is a line of a conversion table. */
function isScale({ values, bands }: Entry): boolean {
  const figures = [...values.filter(({ date }) => !date), ...bands];
  return figures.length >= MIN_SCALE_STEPS && figures.every(({ kind }) => kind === 'number');
}

function judge(result: Result): Verdict {
  const { row, value } = result;
  if (isPaperwork(row.name) || isVitalSign(row.name) || isScale(row.main)) return 'no';
  if (EVERYDAY_UNIT.test(result.unit)) return 'no';
  // Most rows are this plain, and need no look in the catalogue.
  if (value.kind === 'number' && isUnit(result.unit) && RANGE_SIGN.test(result.range))
    return 'sure';
  if (value.kind === 'number') return judgeNumber(result, evidenceFor(result));
  if (value.kind === 'limit') return judgeLimit(result, evidenceFor(result));
  return isNoResult(value.text) ? 'no' : judgeWords(result, evidenceFor(result));
}

/** Whether a row is set like a sure one near it: in the same column, or as a run of words too. */
function isBeside({ row, value }: Result, sure: Result): boolean {
  const { y, height } = row.main.line;
  if (Math.abs(sure.row.main.line.y - y) > height * NEIGHBOURHOOD) return false;
  return value.runsOn ? sure.value.runsOn : gapBetween(value, sure.value) < height;
}

/** Leaves out what only has the shape of a result: addresses, doses, commentary. */
export function keepLabResults(results: Result[]): Result[] {
  const verdicts = results.map(judge);
  const sure = results.filter((_, index) => verdicts[index] === 'sure');
  return results.filter(
    (result, index) =>
      verdicts[index] === 'sure' ||
      (verdicts[index] === 'possible' && sure.some((other) => isBeside(result, other))),
  );
}
