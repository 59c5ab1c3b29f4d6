import { sortCells, type SortedCells } from './cells';
import { flagOf } from './flag';
import { identify } from './identity';
import { isNoResult, isPaperwork, isVitalSign, isVitalSignCode } from './notResults';
import { inferNumberStyle } from './numbers';
import { numbersIn, possibleReadings } from './readings';
import { LabFileError, MAX_RESULTS } from './refusal';
import { tidy } from './text';
import {
  DOUBTS,
  type Doubt,
  type LabCandidate,
  type LabReading,
  type NumberStyle,
  type PrintedRow,
} from './types';
import { directionOfMark, isTextResult } from './value';

/** Longer cells are prose, such as a pathologist's report. */
const MAX_CELL_LENGTH = 1000;
/** "0-2" is how cells under a microscope are reported. */
const COUNT_SPAN = /^\d+ ?[-–~] ?\d+(?: ?\/\D+)?$/;

function isResult(row: PrintedRow): boolean {
  if (row.name.length > MAX_CELL_LENGTH || row.value.length > MAX_CELL_LENGTH) return false;
  // What the user once chose to keep comes back from an export, whatever its name.
  if (row.biomarkerId !== undefined) return row.value.trim() !== '';
  if (isNoResult(row.value) || isPaperwork(row.name)) return false;
  return !isVitalSign(row.name) && !isVitalSignCode(row.loinc);
}

function doubtReading(reading: LabReading, { row, value }: SortedCells): Doubt | null {
  const { textValue, rangeText, rangeLow, rangeHigh } = reading;
  if (textValue !== null) {
    const startsLikeNumber = /^[<>=≤≥\s.,-]*\d/.test(textValue);
    const isFinding = isTextResult(textValue) || COUNT_SPAN.test(textValue);
    return startsLikeNumber && !isFinding ? 'unclearText' : null;
  }
  if (rangeLow === null && rangeHigh === null) {
    return /\d/.test(rangeText ?? '') ? 'unreadableRange' : null;
  }
  const marked = directionOfMark(row.flag || value?.flag || '');
  const flag = flagOf(reading);
  return marked && flag && marked !== flag ? 'flagMismatch' : null;
}

function doubtDate({ dates }: PrintedRow): Doubt | null {
  if (dates.length === 0) return 'missingDate';
  return dates.length > 1 ? 'ambiguousDate' : null;
}

function toCandidate(cells: SortedCells, documentStyle: NumberStyle | null): LabCandidate {
  const { row, name, unit } = cells;
  const readings = possibleReadings(cells, documentStyle);
  const [reading] = readings;
  const { biomarkerId, specimen, unitDoubt } = identify({ ...row, name, unit });
  const doubts = [
    ...(row.doubts ?? []),
    reading.value === null ? null : unitDoubt,
    readings.length > 1 ? 'ambiguousNumber' : doubtReading(reading, cells),
    doubtDate(row),
  ];
  return {
    name,
    biomarkerId,
    specimen,
    ...reading,
    collectedOn: row.dates.length > 1 ? null : (row.dates[0] ?? null),
    dateChoices: row.dates.length > 1 ? [...row.dates] : [],
    readingChoices: readings.length > 1 ? readings : [],
    doubts: DOUBTS.filter((doubt) => doubts.includes(doubt)),
    sourceLine: row.sourceLine ?? tidy([row.name, row.value, row.unit, cells.rangeText].join(' ')),
    page: row.page ?? null,
  };
}

/**
 * Reads the rows of one document, and leaves out those that are not results. It takes them together
 * because one row's "0,74" tells what another's "1,020" means.
 */
export function toCandidates(rows: readonly PrintedRow[]): LabCandidate[] {
  const results = rows.filter(isResult);
  if (results.length > MAX_RESULTS) throw new LabFileError('tooManyResults');
  const sorted = results.map(sortCells).filter(({ name }) => name !== '');
  const style = inferNumberStyle(sorted.flatMap(numbersIn));
  return sorted.map((cells) => toCandidate(cells, style));
}

/** Reads what the user typed, in either number style. Null without a name or a value. */
export function typedCandidate(row: PrintedRow): LabCandidate | null {
  const cells = sortCells(row);
  return cells.name === '' || row.value.trim() === '' ? null : toCandidate(cells, null);
}
