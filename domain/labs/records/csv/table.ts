import Papa from 'papaparse';
import { isKnownName } from '@/domain/labs/identity';
import { LabFileError, MAX_RESULTS } from '@/domain/labs/refusal';
import { roleOf, type Role } from './headings';

export interface Column {
  index: number;
  heading: string;
  role: Role;
}

/** Each row is a result, or a day with a column for each test, or a test with one for each day. */
export type Layout = 'rowPerResult' | 'rowPerDay' | 'rowPerTest';

export interface Table {
  layout: Layout;
  /** The lines above the headings. */
  titles: string[];
  columns: Column[];
  rows: string[][];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 40;
const MAX_COLUMNS = 2000;
const MAX_CELLS = 1_000_000;
const PREVIEW_LENGTH = 100_000;
const SAMPLED_ROWS = 200;

/** A leading apostrophe is how a cell is kept as text in a spreadsheet. */
const cleanCell = (cell: string): string => cell.trim().replace(/^'/, '');

function parse(text: string, delimiter: string): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    skipEmptyLines: 'greedy',
    transform: cleanCell,
  });
}

function layoutOf(columns: Column[]): Layout | null {
  const has = (wanted: Role): boolean => columns.some(({ role }) => role === wanted);
  const hasNumbers = columns.some(
    ({ role, heading }) => role === 'unknown' && /^[<>]?[\d.,]+$/.test(heading),
  );
  if (columns.length < 2 || hasNumbers) return null;
  if (has('value')) return 'rowPerResult';
  if (has('day')) return has('test') || has('date') ? null : 'rowPerTest';
  return has('date') && has('test') ? 'rowPerDay' : null;
}

interface Header extends Pick<Table, 'layout' | 'columns'> {
  delimiter: string;
  rowIndex: number;
}

const understood = ({ columns }: Header): number =>
  columns.filter(({ role }) => role !== 'unknown').length;

/** A title misleads guessing the delimiter, so the header is the row that any of them splits best. */
function findHeader(text: string): Header {
  const previews = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: parse(text.slice(0, PREVIEW_LENGTH), delimiter).data.slice(0, MAX_TITLE_ROWS),
  }));
  const headers = previews.flatMap(({ delimiter, rows }) =>
    rows.flatMap((cells, rowIndex) => {
      if (cells.length > MAX_COLUMNS) return [];
      const columns = cells.map((heading, index) => ({ index, heading, role: roleOf(heading) }));
      const layout = layoutOf(columns);
      return layout ? [{ layout, columns, delimiter, rowIndex }] : [];
    }),
  );
  const [best] = headers.sort((a, b) => understood(b) - understood(a));
  if (best) return best;
  const namesTests = previews.some(({ rows }) =>
    rows.some((cells) => cells.length > 1 && cells.some(isKnownName)),
  );
  throw new LabFileError(namesTests ? 'ambiguousColumns' : 'unrelated');
}

export function readTable(file: string): Table {
  const text = file.replace(/\r\n?/g, '\n');
  const { layout, columns, delimiter, rowIndex } = findHeader(text);
  const { data, errors } = parse(text, delimiter);
  if (errors.some(({ type }) => type === 'Quotes')) throw new LabFileError('damaged');

  const repeatsHeader = (cells: string[]): boolean =>
    columns.every(({ index, heading }) => (cells[index] ?? '') === heading);
  const rows = data.slice(rowIndex + 1).filter((cells) => !repeatsHeader(cells));
  const filledCells = rows.reduce((sum, cells) => sum + cells.filter(Boolean).length, 0);
  if (rows.length > MAX_RESULTS || filledCells > MAX_CELLS)
    throw new LabFileError('tooManyResults');
  return { layout, columns, rows, titles: data.slice(0, rowIndex).map((cells) => cells.join(' ')) };
}

export function columnsWith({ columns }: Table, ...roles: Role[]): Column[] {
  return columns.filter(({ role }) => roles.includes(role));
}

export function cellAt(cells: string[] | undefined, column: Column | undefined): string {
  return (column && cells?.[column.index]) ?? '';
}

/** The columns in which any cell passes the test, the one with the most such cells first. */
export function rankColumns(
  { rows }: Table,
  columns: Column[],
  test: (cell: string) => unknown,
): Column[] {
  const sample = rows.slice(0, SAMPLED_ROWS);
  return columns
    .map((column) => ({
      column,
      count: sample.filter((cells) => test(cellAt(cells, column))).length,
    }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .map(({ column }) => column);
}
