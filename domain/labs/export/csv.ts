import Papa from 'papaparse';
import { flagOf } from '../flag';
import { writeNumber } from '../numbers';
import type { LabResult } from '../types';
import { loincOf, SPECIMEN_NAMES } from './coding';

/** Without it, Excel reads UTF-8 as Windows' own encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_START = /^[=+\-@\t\r']/;
/** A spreadsheet turns the range "4-11" into a date, and the titre "1:40" into a time. */
const DATE_OR_TIME = /^\d{1,4} ?[-/:] ?\d{1,4}$/;

/** A leading apostrophe keeps a cell as text. The importer takes it off again. */
function asText(text: string | null): string {
  return text && (FORMULA_START.test(text) || DATE_OR_TIME.test(text)) ? `'${text}` : (text ?? '');
}

function valueCell({ value, decimals, comparator, textValue }: LabResult): string {
  return value === null
    ? asText(textValue)
    : `${comparator ?? ''}${writeNumber({ value, decimals })}`;
}

const boundCell = (bound: number | null, sign: string): string =>
  bound === null ? '' : `${sign}${bound}`;

const COLUMNS: Record<string, (result: LabResult) => string> = {
  Collected: (result) => result.collectedOn,
  Test: (result) => asText(result.name),
  Result: valueCell,
  Unit: (result) => asText(result.unit),
  'Reference range': (result) => asText(result.rangeText),
  'Range low': (result) => boundCell(result.rangeLow, result.rangeLowStrict ? '>' : ''),
  'Range high': (result) => boundCell(result.rangeHigh, result.rangeHighStrict ? '<' : ''),
  Flag: (result) => flagOf(result) ?? '',
  Specimen: (result) => SPECIMEN_NAMES[result.specimen],
  LOINC: (result) => asText(loincOf(result) ?? null),
  'Nadilo ID': (result) => result.biomarkerId ?? '',
};

export function labsToCsv(results: readonly LabResult[]): string {
  const data = results.map((result) => Object.values(COLUMNS).map((cellOf) => cellOf(result)));
  // Every cell is quoted, so that a semicolon in one starts no new cell where that is the separator.
  return `${BYTE_ORDER_MARK}${Papa.unparse([Object.keys(COLUMNS), ...data], { quotes: true })}\r\n`;
}
