import type { Line } from '@/domain/documents/types';
import { toFields } from './fields';
import { headingAt } from './headings';
import type { Column, Table } from './types';

/** Starts a table at each heading. The first goes on under the columns of the page before. */
export function toTables(lines: Line[], carriedOver: Column[]): Table[] {
  const strips = lines
    .map((line) => ({ line, fields: toFields(line) }))
    .filter(({ fields }) => fields.length > 0);
  const tables: Table[] = [{ columns: carriedOver, strips: [] }];
  let bodyStart = 0;
  strips.forEach((strip, index) => {
    if (index < bodyStart) return;
    const heading = headingAt(strips, index);
    if (heading) {
      tables.push({ columns: heading.columns, strips: [] });
      bodyStart = index + heading.length;
    } else {
      tables.at(-1)?.strips.push(strip);
    }
  });
  return tables;
}
