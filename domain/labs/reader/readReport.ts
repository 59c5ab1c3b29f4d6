import { lineText } from '@/domain/documents/page';
import type { Line, Page } from '@/domain/documents/types';
import { toCandidates } from '../candidates';
import { inferDayOrder, readDate } from '../dates';
import { memoise } from '../memoise';
import type { LabCandidate, PrintedRow } from '../types';
import { collectionDates } from './collectionDates';
import { toEntries } from './entries';
import { keepLabResults } from './evidence';
import { isMarked } from './misreads';
import { entriesOf, nameRows } from './names';
import { toPrintedRow } from './printedRow';
import { repairPage } from './repair';
import { dateOfResult, isEarlierResult } from './resultDates';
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

interface Found {
  result: Result;
  page: Page;
}

function readTable(table: Table, sex: Sex | null): Result[] {
  const rows = nameRows(toRows(toEntries(table)));
  return keepLabResults(rows.flatMap((row) => toResults(row, sex)));
}

function findResults(pages: Page[]): Found[] {
  const sex = patientSex(pages[0]?.lines ?? []);
  let columns: Column[] = [];
  return pages.flatMap((page) => {
    // Each photo has its own scale, so columns carry over only between pages of text.
    const tables = toTables(page.lines, page.recognised ? [] : columns);
    columns = page.recognised ? [] : (tables.at(-1)?.columns ?? []);
    return tables
      .flatMap(splitSideBySide)
      .flatMap((table) => readTable(table, sex))
      .map((result) => ({ result, page }));
  });
}

/** Adds what the rest of the document says about each result: its date and its specimen. */
function toPrintedRows(found: Found[], pages: Page[], resultLines: Set<Line>): PrintedRow[] {
  const lines = pages.flatMap((page) => page.lines);
  const valueLines = new Set(found.map(({ result }) => result.row.main.line));
  const sections = sectionsOf(lines, resultLines);
  const pageDates = collectionDates(pages, valueLines);
  const dayOrder = inferDayOrder([
    ...lines.filter((line) => !valueLines.has(line)).map(lineText),
    ...found.flatMap(({ result }) => result.row.main.date?.text ?? []),
  ]);
  const usesMarks = found.some(({ result, page }) => page.recognised && isMarked(result));
  const daysOf = memoise((text) => readDate(text, dayOrder));

  return found.flatMap(({ result, page }) => {
    const { line } = result.row.main;
    if (isEarlierResult(result, pageDates.get(line), daysOf)) return [];
    const date = dateOfResult(result, pageDates.get(line));
    return toPrintedRow(result, {
      page,
      section: sections.get(line),
      dates: date ? daysOf(date.text) : [],
      isDateGuessed: date !== undefined && date.role !== 'collected',
      usesMarks,
    });
  });
}

/** Finds the lab results in a document, from where its words lie and what they look like. */
export function readReport(document: Page[]): Report {
  const pages = document.map(repairPage);
  const found = findResults(pages);
  const resultLines = new Set(
    found.flatMap(({ result }) => entriesOf(result.row)).map(({ line }) => line),
  );
  const holdsResult = pages.flatMap((page) => page.lines).map((line) => resultLines.has(line));
  return {
    candidates: toCandidates(toPrintedRows(found, pages, resultLines)),
    // The repairs assume lab vocabulary, so the other lines go back as they came.
    otherLines: document.flatMap((page) => page.lines).filter((_, index) => !holdsResult[index]),
  };
}
