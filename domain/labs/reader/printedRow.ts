import type { IsoDate } from '@/domain/calendar';
import { LOST_GLYPH } from '@/domain/documents/cleanText';
import { lineText } from '@/domain/documents/page';
import type { Page } from '@/domain/documents/types';
import type { Doubt, PrintedRow } from '../types';
import { looksMisread } from './misreads';
import { entriesOf } from './names';
import type { Result } from './results';

interface Surroundings {
  page: Page;
  section?: string;
  dates: IsoDate[];
  isDateGuessed: boolean;
  /** Whether the report marks any of its results as high or low. */
  usesMarks: boolean;
}

/** Such as "01", for the laboratory that ran the test. */
const SITE_CODE = /^0\d$/;

/** Without headings, nothing says which of two numbers in the same unit is the current one. */
function hasRivalValue({ row, value, unit }: Result): boolean {
  const { values } = row.main;
  const numbers = values.filter(({ kind, text }) => kind === 'number' && !SITE_CODE.test(text));
  return (
    values.includes(value) &&
    numbers.some(
      (other) => other !== value && other.date === value.date && [unit, ''].includes(other.unit),
    )
  );
}

export function toPrintedRow(
  result: Result,
  { page, section, dates, isDateGuessed, usesMarks }: Surroundings,
): PrintedRow {
  const { row, value, unit, range } = result;
  const { low, high, flag, specimen } = row.main;
  const doubts: Doubt[] = [];
  const printed: PrintedRow = {
    name: row.name,
    value: value.text,
    unit,
    range,
    low,
    high,
    flag,
    section: specimen ?? section,
    dates,
    doubts,
    sourceLine: entriesOf(row)
      .map(({ line }) => lineText(line))
      .join('  '),
    page: page.number,
  };
  if (isDateGuessed) doubts.push('guessedDate');
  if (hasRivalValue(result)) doubts.push('unclearLayout');
  if (
    row.name.includes(LOST_GLYPH) ||
    (page.recognised && looksMisread(result, printed, usesMarks))
  ) {
    doubts.push('unclearText');
  }
  return printed;
}
