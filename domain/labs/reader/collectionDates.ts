import type { Line, Page } from '@/domain/documents/types';
import { printedDates, type PrintedDate } from './printedDates';

/** A date that is not the collection date is only a guess. One with an unknown label is not even that. */
const BEST_FIRST = ['collected', 'reported', 'plain'] as const;

/** Labels beside a date's own may wrap, which puts lines between it and the date. */
const LINES_TO_LABEL = 3;

type DatesByLine = Map<Line, PrintedDate[]>;

/**
 * Gives each result the nearest such date above it. A page with none above takes its footer's, then
 * the page before's, and then the first in the document.
 */
function spreadDates(
  pages: Page[],
  resultLines: Set<Line>,
  dateOn: (line: Line) => PrintedDate | undefined,
): Map<Line, PrintedDate> {
  const dates = new Map<Line, PrintedDate>();
  const firstAmong = (lines: Line[]): PrintedDate | undefined => lines.map(dateOn).find(Boolean);
  let current = firstAmong(pages.flatMap((page) => page.lines));
  if (!current) return dates;
  for (const { lines } of pages) {
    const footer = lines.slice(lines.findLastIndex((line) => resultLines.has(line)) + 1);
    current = firstAmong(footer) ?? current;
    for (const line of lines) {
      current = dateOn(line) ?? current;
      if (resultLines.has(line)) dates.set(line, current);
    }
  }
  return dates;
}

/** The date that the report gives for each line of a result, outside its table. */
export function collectionDates(pages: Page[], resultLines: Set<Line>): Map<Line, PrintedDate> {
  const printed: DatesByLine = new Map();
  for (const { lines } of pages) {
    lines.forEach((line, index) => {
      if (resultLines.has(line)) return;
      const nearby = lines.slice(Math.max(0, index - LINES_TO_LABEL), index + 2);
      printed.set(line, printedDates(line, nearby));
    });
  }
  const all = [...printed.values()].flat();
  const best = BEST_FIRST.find((role) => all.some((date) => date.role === role));
  return spreadDates(pages, resultLines, (line) =>
    printed.get(line)?.find(({ role }) => role === best),
  );
}
