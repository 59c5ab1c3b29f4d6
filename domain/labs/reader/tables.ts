import type { Line } from '@/domain/documents/types';
import { toColumns } from './columns';
import { toFields } from './fields';
import { headingAt } from './headings';
import { isFigure } from './kinds';
import type { Column, Field, Strip, Table } from './types';
import { isKnown } from './words';

/** A line with a date or a remark may come between a table's title and its headings. */
const TITLE_REACH = 2;

function titleIn(strips: Strip[]): Field | undefined {
  return strips
    .filter(({ fields }) => !fields.some(isFigure))
    .flatMap(({ fields }) => fields.slice(0, 1))
    .findLast(({ text }) => isKnown(text));
}

/** Starts a table at each heading. The first goes on under the columns of the page before. */
export function toTables(lines: Line[], carriedOver: Column[]): Table[] {
  const strips = lines
    .map((line) => ({ line, fields: toFields(line) }))
    .filter(({ fields }) => fields.length > 0);
  let table: Table = { columns: carriedOver, strips: [] };
  const tables = [table];
  let bodyStart = 0;
  strips.forEach((strip, index) => {
    if (index < bodyStart) return;
    const heading = headingAt(strips, index);
    if (heading) {
      const title = titleIn(table.strips.slice(-TITLE_REACH));
      bodyStart = index + heading.lineCount;
      table = { title, columns: toColumns(heading.cells, strips.slice(bodyStart)), strips: [] };
      tables.push(table);
    } else {
      table.strips.push(strip);
    }
  });
  return tables;
}
