import { isKnownName } from '@/domain/labs/identity';
import { isNoResult } from '@/domain/labs/notResults';
import { looksLikeRange } from '@/domain/labs/range';
import { LabFileError } from '@/domain/labs/refusal';
import { fold, wholeText } from '@/domain/labs/text';
import type { PrintedRow } from '@/domain/labs/types';
import { isUnit } from '@/domain/labs/units/recognise';
import { isTextResult, splitValue } from '@/domain/labs/value';
import { specimenCell } from '../fields';
import { readDateCell } from './dateCell';
import type { Role } from './headings';
import { datedRows, dayOrderOf } from './rowDates';
import {
  cellAt,
  columnsWith,
  rankColumns,
  readTable,
  type Column,
  type Layout,
  type Table,
} from './table';

type TestCells = Omit<PrintedRow, 'value' | 'dates'>;

const WITHDRAWN_STATUS = /^(?:entered.in.error|cancell?ed|deleted)$/i;
const SUMMARY_LABEL = wholeText([
  'totals?|sum|average|avg|mean|median|min(?:imum)?|max(?:imum)?|somme|moyenne|summe|gesamt',
  'mittelwert|durchschnitt|suma|promedio|media|合计|总计|平均值?|कुल|औसत',
]);

/** Contents decide between headings such as "Name" and "Test", and find a column that has none. */
function nameColumn(table: Table): Column {
  const [byContents] = rankColumns(table, columnsWith(table, 'name'), isKnownName);
  const [unheaded] = rankColumns(table, columnsWith(table, 'unknown'), isKnownName);
  const column = byContents ?? unheaded ?? columnsWith(table, 'name')[0];
  if (!column) throw new LabFileError('ambiguousColumns');
  return column;
}

/** Reads what a row says of its test: everything but the value and the date. */
function testReader(table: Table): (cells: string[]) => TestCells {
  const first = (role: Role): Column | undefined => columnsWith(table, role)[0];
  const name = nameColumn(table);
  const [unit, range, low, high] = [first('unit'), first('range'), first('low'), first('high')];
  const [loinc, id] = [first('loinc'), first('biomarkerId')];
  const sections = columnsWith(table, 'section');
  return (cells) => ({
    name: cellAt(cells, name),
    unit: cellAt(cells, unit),
    range: cellAt(cells, range),
    low: cellAt(cells, low),
    high: cellAt(cells, high),
    loinc: cellAt(cells, loinc),
    biomarkerId: id && cellAt(cells, id),
    section: specimenCell(sections.map((column) => cellAt(cells, column))),
  });
}

/** A row with cells beyond the headings has shifted, as when a decimal comma was not quoted. */
function doubtIfShifted(row: PrintedRow, cells: string[], { columns }: Table): PrintedRow {
  const isShifted = cells.slice(columns.length).some(Boolean);
  return isShifted
    ? { ...row, doubts: [...(row.doubts ?? []), 'unclearLayout'], sourceLine: cells.join(' ') }
    : row;
}

function readRowPerResult(table: Table): PrintedRow[] {
  const readTest = testReader(table);
  const numeric = rankColumns(table, columnsWith(table, 'value'), splitValue);
  const values = [...numeric, ...columnsWith(table, 'value')];
  const statuses = columnsWith(table, 'flag');
  const [comparator] = columnsWith(table, 'comparator');

  return datedRows(table).flatMap(({ cells, date }) => {
    const cellsIn = (columns: Column[]): string[] =>
      columns.map((column) => cellAt(cells, column)).filter(Boolean);
    if (new Set(cellsIn(numeric)).size > 1) throw new LabFileError('ambiguousColumns');
    if (cellsIn(statuses).some((status) => WITHDRAWN_STATUS.test(status))) return [];
    const test = readTest(cells);
    const value = cellAt(cells, comparator).replace(/^=$/, '') + (cellsIn(values)[0] ?? '');
    // Nadilo's export has decimal points, unless a spreadsheet has saved it again with commas.
    const isAsExported =
      test.biomarkerId !== undefined && !`${value}${test.low}${test.high}`.includes(',');
    return doubtIfShifted(
      { ...test, ...date, value, numberStyle: isAsExported ? 'point' : undefined },
      cells,
      table,
    );
  });
}

function readRowPerTest(table: Table): PrintedRow[] {
  const readTest = testReader(table);
  const order = dayOrderOf(table);
  const days = columnsWith(table, 'day').map((column) => ({
    column,
    dates: readDateCell(column.heading, order),
  }));
  return table.rows.flatMap((cells) => {
    const test = readTest(cells);
    return days
      .filter(({ column }) => cellAt(cells, column) !== '')
      .map(({ column, dates }) =>
        doubtIfShifted({ ...test, value: cellAt(cells, column), dates }, cells, table),
      );
  });
}

/** A test's unit and range are in the columns right after it, or in rows under the headings. */
function readRowPerDay(table: Table): PrintedRow[] {
  const isValue = (cell: string): boolean => splitValue(cell) !== null || isTextResult(cell);
  const unlisted = rankColumns(table, columnsWith(table, 'unknown'), isValue);
  const tests = table.columns.filter(
    (column) => column.role === 'test' || unlisted.includes(column),
  );
  const rowOf = (test: (cell: string) => boolean): string[] | undefined =>
    table.rows.slice(0, 2).find((cells) => {
      const filled = tests
        .map((column) => cellAt(cells, column))
        .filter((cell) => !isNoResult(cell));
      return filled.filter(test).length > filled.length / 2;
    });
  const [unitRow, rangeRow] = [rowOf(isUnit), rowOf(looksLikeRange)];
  const beside = ({ index }: Column, role: Role): Column | undefined => {
    const next = table.columns[index + 1];
    if (!next || tests.includes(next)) return undefined;
    return next.role === role ? next : beside(next, role);
  };
  const groups = tests.map((test) => ({
    test,
    unit: beside(test, 'unit'),
    range: beside(test, 'range'),
  }));

  const isSummary = (cells: string[]): boolean => SUMMARY_LABEL.test(fold(cells[0] ?? ''));
  const rows = table.rows.filter(
    (cells) => cells !== unitRow && cells !== rangeRow && !isSummary(cells),
  );
  return datedRows({ ...table, rows }).flatMap(({ cells, date }) =>
    groups
      .filter(({ test }) => cellAt(cells, test) !== '')
      .map(({ test, unit, range }) => ({
        name: test.heading,
        value: cellAt(cells, test),
        unit: cellAt(cells, unit) || cellAt(unitRow, test),
        range: cellAt(cells, range) || cellAt(rangeRow, test),
        ...date,
      }))
      .map((row) => doubtIfShifted(row, cells, table)),
  );
}

const READERS: Record<Layout, (table: Table) => PrintedRow[]> = {
  rowPerResult: readRowPerResult,
  rowPerTest: readRowPerTest,
  rowPerDay: readRowPerDay,
};

/** Reads a table of results with its cells set apart by commas, semicolons, tabs or bars. */
export function readCsv(text: string): PrintedRow[] {
  const table = readTable(text);
  return READERS[table.layout](table);
}
