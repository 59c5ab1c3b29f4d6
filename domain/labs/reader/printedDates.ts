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

const MAX_LABEL_SPACING = 3;

/** Headers repeat on every page. */
const datesIn = memoise(findDates);
const roleOf = memoise(dateRole);

/** The nearest words before a date: in its cell, in the cell before, or in the cell above. */
function labelsOf(own: string, cell: Cell, line: Line, above?: Line): string[] {
  const before =
    line.cells.findLast(({ left, text }) => left < cell.left && text !== ':')?.text ?? '';
  const isClose = above !== undefined && spacing(above, line) < MAX_LABEL_SPACING;
  const over = (isClose && above.cells.find((other) => overlaps(cell, other))?.text) || '';
  const neighbours = [before, over].filter(
    (text) => datesIn(text).length === 0 && !/: ?\S/.test(text),
  );
  return /\D:/.test(own.trim()) ? [own] : [own, ...neighbours];
}

/** The dates on a line, each with what its label says that it is. */
export function printedDates(line: Line, above?: Line): PrintedDate[] {
  return line.cells.flatMap((cell) =>
    datesIn(cell.text).map(({ text, start }, index, all): PrintedDate => {
      const own = cell.text.slice(all[index - 1]?.end ?? 0, start);
      const labels = index === 0 ? labelsOf(own, cell, line, above) : [own];
      const role = labels.map(roleOf).find((named) => named !== null);
      const isPlain =
        labels.some((label) => headingRole(label) === 'date') ||
        !hasLetter(lineText(line).replace(text, ''));
      return { text, role: role ?? (isPlain ? 'plain' : null) };
    }),
  );
}
