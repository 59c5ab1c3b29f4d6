import type { IsoDate } from '@/domain/calendar';
import { lineText } from '@/domain/documents/page';
import type { Line, Page } from '@/domain/documents/types';
import { toCandidates, typedCandidate } from '../candidates';
import { inferDayOrder, readDate } from '../dates';
import { memoise } from '../memoise';
import type { Doubt, LabCandidate, PrintedRow } from '../types';
import { collectionDates } from './collectionDates';
import { toEntry } from './entries';
import { keepLabResults } from './evidence';
import { isFaint, isImplausible, repairLine } from './misreads';
import { nameRow } from './names';
import type { PrintedDate } from './printedDates';
import { toResults, type Result } from './results';
import { toRows } from './rows';
import { sectionsOf } from './sections';
import { patientSex, type Sex } from './sex';
import { splitSideBySide } from './sideBySide';
import { toTables } from './tables';
import type { Column, Table } from './types';

interface Report {
  candidates: LabCandidate[];
  /** The lines that hold no result. */
  otherLines: Line[];
}

interface PageResult extends Result {
  page: Page;
}

type DaysOf = (text: string) => IsoDate[];

function readTable({ strips, columns }: Table, sex: Sex | null): Result[] {
  const rows = toRows(strips.map((strip) => toEntry(strip, columns)));
  const named = rows.map((row, index) => nameRow(row, rows[index + 1]));
  return keepLabResults(named.flatMap((row) => toResults(row, sex)));
}

function readResults(pages: Page[]): PageResult[] {
  const sex = patientSex(pages[0]?.lines ?? []);
  let columns: Column[] = [];
  return pages.flatMap((page) => {
    const tables = toTables(page.lines, page.recognised ? [] : columns);
    // Each photo has its own scale, so its headings say nothing about where the next one's columns are.
    columns = page.recognised ? [] : (tables.at(-1)?.columns ?? []);
    return tables
      .flatMap(splitSideBySide)
      .flatMap((table) => readTable(table, sex))
      .map((result) => ({ ...result, page }));
  });
}

/** Beside the column of the report's own collection date, other dated columns hold earlier results. */
function isEarlierResult(
  { row, value }: Result,
  stated: PrintedDate | undefined,
  daysOf: DaysOf,
): boolean {
  if (!value.date || stated?.role !== 'collected') return false;
  const isStated = (date = ''): boolean => daysOf(date)[0] === daysOf(stated.text)[0];
  return !isStated(value.date) && row.main.columnDates.some(isStated);
}

/** Without headings, nothing says which of two numbers in the same unit is the current one. */
function hasRivalValue({ row, value, unit }: Result): boolean {
  const rivals = row.main.values.filter(
    (other) => other !== value && other.date === value.date && [unit, ''].includes(other.unit),
  );
  return (
    row.main.values.includes(value) &&
    rivals.some(({ kind, text }) => kind === 'number' && !/^0\d$/.test(text))
  );
}

function looksMisread(result: Result, printed: PrintedRow): boolean {
  const reading = typedCandidate(printed);
  return (
    isFaint(result) || (reading !== null && isImplausible(reading, printed.flag !== undefined))
  );
}

function toPrintedRow(
  result: PageResult,
  stated: PrintedDate | undefined,
  daysOf: DaysOf,
): PrintedRow {
  const { row, value, unit, range, page } = result;
  const { line, low, high, flag } = row.main;
  const ownDates = daysOf(row.main.date ?? '');
  const isStatedSure = stated?.role === 'collected' && row.main.columnDates.length < 2;
  const tableDates = ownDates.length > 0 || isStatedSure ? ownDates : daysOf(value.date ?? '');
  const dates = tableDates.length > 0 ? tableDates : daysOf(stated?.text ?? '');
  const printed = { name: row.name, value: value.text, unit, range, low, high, flag, dates };

  const doubts: Doubt[] = [];
  if (tableDates.length === 0 && stated && stated.role !== 'collected') doubts.push('guessedDate');
  if (hasRivalValue(result)) doubts.push('unclearLayout');
  if (page.recognised && looksMisread(result, printed)) doubts.push('unclearText');
  const source = row.main.name?.text === row.name ? [line] : linesOf(result);
  return { ...printed, doubts, sourceLine: source.map(lineText).join('  '), page: page.number };
}

const linesOf = ({ row }: Result): Line[] =>
  [...row.above, row.main, ...row.below].map(({ line }) => line);

/** Finds the lab results in a document, from where its words lie and what they look like. */
export function readReport(document: Page[]): Report {
  const pages = document.map((page) =>
    page.recognised ? { ...page, lines: page.lines.map(repairLine) } : page,
  );
  const lines = pages.flatMap((page) => page.lines);
  const results = readResults(pages);
  const resultLines = new Set(results.flatMap(linesOf));
  const otherLines = lines.filter((line) => !resultLines.has(line));

  const sections = sectionsOf(lines, resultLines);
  const stated = collectionDates(pages, resultLines);
  const rowDates = results.flatMap(({ row }) => row.main.date ?? []);
  const dayOrder = inferDayOrder([...otherLines.map(lineText), ...rowDates]);
  const daysOf = memoise((text) => readDate(text, dayOrder));

  const rows = results
    .filter((result) => !isEarlierResult(result, stated.get(result.row.main.line), daysOf))
    .map((result) => {
      const { line, specimen } = result.row.main;
      return {
        ...toPrintedRow(result, stated.get(line), daysOf),
        section: specimen ?? sections.get(line),
      };
    });
  return { candidates: toCandidates(rows), otherLines };
}
