import { dateRole, findDates, inferDayOrder, readDate } from '@/domain/labs/dates';
import { memoise } from '@/domain/labs/memoise';
import type { DayOrder } from '@/domain/labs/types';
import type { DateCells } from '../fields';
import { readDateCell } from './dateCell';
import { spaced } from './headings';
import { cellAt, columnsWith, rankColumns, type Table } from './table';

const asGuess = ({ dates }: DateCells): DateCells =>
  dates.length > 0 ? { dates, doubts: ['guessedDate'] } : { dates };

export function dayOrderOf(table: Table): DayOrder | null {
  const cells = columnsWith(table, 'date').flatMap((column) =>
    table.rows.map((row) => cellAt(row, column)),
  );
  return inferDayOrder([...table.titles, ...table.columns.map(({ heading }) => heading), ...cells]);
}

/** The one labelled as the collection date, or else an unlabelled one, or else a report's date. */
function likeliest<Dated extends { label: string }>(choices: Dated[]): Dated | undefined {
  const labelled = (role: ReturnType<typeof dateRole>): Dated | undefined =>
    choices.find(({ label }) => dateRole(label) === role);
  return labelled('collected') ?? labelled(null) ?? labelled('reported');
}

function dateInTitles({ titles }: Table, order: DayOrder | null): DateCells {
  const found = likeliest(
    titles.flatMap((line) =>
      findDates(line).map(({ start, text }) => ({ label: line.slice(0, start), text })),
    ),
  );
  const cells = { dates: found ? readDate(found.text, order) : [] };
  return found && dateRole(found.label) === 'collected' ? cells : asGuess(cells);
}

/** Each row with its date. A blank one, as under a merged cell, is guessed to be the one above. */
export function datedRows(table: Table): { cells: string[]; date: DateCells }[] {
  const order = dayOrderOf(table);
  const read = memoise((cell) => readDateCell(cell, order));
  const withDates = rankColumns(table, columnsWith(table, 'date'), (cell) => read(cell).length);
  const column = likeliest(withDates.map((found) => ({ ...found, label: spaced(found.heading) })));
  let above = dateInTitles(table, order);
  if (!column) return table.rows.map((cells) => ({ cells, date: above }));

  const isReportDate = dateRole(column.label) === 'reported';
  return table.rows.map((cells) => {
    const cell = cellAt(cells, column);
    if (cell !== '') above = { dates: read(cell) };
    return { cells, date: cell === '' || isReportDate ? asGuess(above) : above };
  });
}
