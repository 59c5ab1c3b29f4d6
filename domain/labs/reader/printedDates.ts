import { lineText } from '@/domain/documents/page';
import { overlaps, spacing } from '@/domain/documents/spans';
import type { Cell, Line } from '@/domain/documents/types';
import { dateRole, findDates } from '../dates';
import { memoise } from '../memoise';
import { hasLetter, headingRole } from './words';

export interface PrintedDate {
  text: string;
  /** 'plain' has only "Date" before it, or nothing at all. */
  role: ReturnType<typeof dateRole> | 'plain';
}

const MAX_LABEL_SPACING = 4.5;

/** Headers repeat on every page. */
const datesIn = memoise(findDates);
const roleOf = memoise(dateRole);

/** A label may be centred on an answer of two lines, and so lie a little off the date's own line. */
function cellBefore(cell: Cell, line: Line, nearby: Line[]): string {
  const toLeft = nearby
    .filter((other) => spacing(other, line) < 1)
    .flatMap(({ cells }) => cells.filter(({ right, text }) => right <= cell.left && text !== ':'));
  return toLeft.sort((a, b) => b.right - a.right)[0]?.text ?? '';
}

function cellAbove(cell: Cell, line: Line, nearby: Line[]): string {
  const above = nearby
    .filter((other) => other.y < line.y && spacing(other, line) < MAX_LABEL_SPACING)
    .flatMap(({ cells }) => cells.find((other) => overlaps(cell, other)) ?? []);
  return above.at(-1)?.text ?? '';
}

/** The nearest words before a date: in its cell, in the cell before, or in the cell above. */
function labelsOf(own: string, cell: Cell, line: Line, nearby: Line[]): string[] {
  const neighbours = [cellBefore(cell, line, nearby), cellAbove(cell, line, nearby)].filter(
    (text) => datesIn(text).length === 0 && !/: ?\S/.test(text),
  );
  return /\D:/.test(own.trim()) ? [own] : [own, ...neighbours];
}

/** The dates on a line, each with what its label says that it is. */
export function printedDates(line: Line, nearby: Line[]): PrintedDate[] {
  return line.cells.flatMap((cell) =>
    datesIn(cell.text).map(({ text, start }, index, all): PrintedDate => {
      const own = cell.text.slice(all[index - 1]?.end ?? 0, start);
      const labels = index === 0 ? labelsOf(own, cell, line, nearby) : [own];
      const role = labels.map(roleOf).find((named) => named !== null);
      const isPlain =
        labels.some((label) => headingRole(label) === 'date') ||
        !hasLetter(lineText(line).replace(text, ''));
      return { text, role: role ?? (isPlain ? 'plain' : null) };
    }),
  );
}
