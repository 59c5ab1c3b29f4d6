import { sortCells, type SortedCells } from './cells';
import { flagOf } from './flag';
import { identify } from './identity';
import { isNoResult, isPaperwork, isVitalSign, isVitalSignCode } from './notResults';
import { inferStyles, possibleReadings, type Styles } from './readings';
import { LabFileError, MAX_RESULTS } from './refusal';
import { tidy } from './text';
import { DOUBTS, type Doubt, type LabCandidate, type LabReading, type PrintedRow } from './types';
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

/** Words are a result of their own, unless they stand where a number was meant. */
function doubtText(text: string, biomarkerId: string | null): Doubt | null {
  if (isTextResult(text) || COUNT_SPAN.test(text)) return null;
  return biomarkerId !== null || /[\d#]/.test(text) ? 'unclearText' : null;
}

function doubtNumber(reading: LabReading, { row, value }: SortedCells): Doubt | null {
  const { rangeText, rangeLow, rangeHigh } = reading;
  if (rangeLow === null && rangeHigh === null && /\d/.test(rangeText ?? ''))
    return 'unreadableRange';
  const flag = flagOf(reading);
  // "1.5-" is a low result in a German report, and a negative number in some spreadsheets.
  if (/\d-$/.test(row.value) && flag !== 'low') return 'unclearText';
  const marked = directionOfMark(row.flag || value?.flag || '');
  return marked && flag && marked !== flag ? 'flagMismatch' : null;
}

function doubtDate({ dates }: PrintedRow): Doubt | null {
  if (dates.length === 0) return 'missingDate';
  return dates.length > 1 ? 'ambiguousDate' : null;
}

function toCandidate(cells: SortedCells, styles: Styles): LabCandidate {
  const { row, name, unit } = cells;
  const readings = possibleReadings(cells, styles);
  const [reading] = readings;
  const { biomarkerId, specimen, unitDoubt } = identify({ ...row, name, unit });
  const valueDoubts =
    reading.textValue === null
      ? [unitDoubt, readings.length > 1 ? 'ambiguousNumber' : doubtNumber(reading, cells)]
      : [doubtText(reading.textValue, biomarkerId)];
  const doubts = [...(row.doubts ?? []), ...valueDoubts, doubtDate(row)];
  return {
    name,
    biomarkerId,
    specimen,
    ...reading,
    collectedOn: row.dates.length > 1 ? null : (row.dates[0] ?? null),
    dateChoices: row.dates.length > 1 ? [...row.dates] : [],
    readingChoices: doubts.includes('ambiguousNumber') ? readings : [],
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
  const styles = inferStyles(sorted);
  return sorted.map((cells) => toCandidate(cells, styles));
}

/** Reads what the user typed, in either number style. Null without a name or a value. */
export function typedCandidate(row: PrintedRow): LabCandidate | null {
  const cells = sortCells(row);
  return cells.name === '' || row.value.trim() === ''
    ? null
    : toCandidate(cells, inferStyles([cells]));
}
