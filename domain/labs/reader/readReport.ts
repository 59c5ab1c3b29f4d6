import { lineText } from '@/domain/documents/page';
import type { Line, Page } from '@/domain/documents/types';
import { toCandidates } from '../candidates';
import { inferDayOrder, readDate } from '../dates';
import { memoise } from '../memoise';
import type { LabCandidate, PrintedRow } from '../types';
import { splitValue } from '../value';
import { collectionDates } from './collectionDates';
import { toEntries } from './entries';
import { keepLabResults } from './evidence';
import { listedResults } from './lists';
import { isMarked } from './misreads';
import { entriesOf, nameRows } from './names';
import { toPrintedRow } from './printedRow';
import { repairPage } from './repair';
import { dateOfResult, isEarlierResult } from './resultDates';
import { biomarkerOf, toResults, type Result } from './results';
import { readRowPerDay } from './rowPerDay';
import { toRows } from './rows';
import { sectionsOf } from './sections';
import { patientSex } from './sex';
import { splitSideBySide } from './sideBySide';
import { toTables } from './tables';
import type { Column, NamedRow, Table } from './types';

interface Report {
  candidates: LabCandidate[];
  /** The lines that hold no result. */
  otherLines: Line[];
}

interface Found {
  result: Result;
  page: Page;
}

/** A table's rows, in groups that are laid out alike. */
function rowGroups(table: Table): NamedRow[][] {
  const byDay = readRowPerDay(table.strips);
  const listed = table.strips.flatMap(({ line }) => listedResults(line));
  const taken = new Set([...byDay.map(({ main }) => main), ...listed].map(({ line }) => line));
  const rest = { ...table, strips: table.strips.filter(({ line }) => !taken.has(line)) };
  const tables = [...splitSideBySide(rest), { columns: [], strips: listed }];
  return [...tables.map((part) => nameRows(toRows(toEntries(part)))), byDay];
}

function findResults(pages: Page[]): Found[] {
  const sex = patientSex(pages[0]?.lines ?? []);
  let columns: Column[] = [];
  return pages.flatMap((page) => {
    // Each photo has its own scale, so columns carry over only between pages of text.
    const tables = toTables(page.lines, page.recognised ? [] : columns);
    columns = page.recognised ? [] : (tables.at(-1)?.columns ?? []);
    return tables
      .flatMap(rowGroups)
      .flatMap((rows) => keepLabResults(rows.flatMap((row) => toResults(row, sex))))
      .map((result) => ({ result, page }));
  });
}

const isInSentence = ({ result: { row, value } }: Found): boolean =>
  value.runsOn && row.main.line.cells.length === 1;

const keyOf = ({ result }: Found): string =>
  `${biomarkerOf(result) ?? result.row.name} ${splitValue(result.value.text)?.number}`;

/** A summary in sentences repeats results that the report's tables give. */
function withoutMentions(found: Found[]): Found[] {
  if (!found.some(isInSentence)) return found;
  const tabled = new Set(found.filter((one) => !isInSentence(one)).map(keyOf));
  return found.filter((one) => !isInSentence(one) || !tabled.has(keyOf(one)));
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
    candidates: toCandidates(toPrintedRows(withoutMentions(found), pages, resultLines)),
    // The repairs assume lab vocabulary, so the other lines go back as they came.
    otherLines: document.flatMap((page) => page.lines).filter((_, index) => !holdsResult[index]),
  };
}
