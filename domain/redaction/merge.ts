import type { Range } from './types';

const FIRST_TO_LAST_LETTER = /[\p{L}\p{N}](?:.*[\p{L}\p{M}\p{N}])?/su;

/** The parts of a range that hold letters or digits and are not yet `taken`. */
function freeParts<Item extends Range>(item: Item, text: string, taken: Uint8Array): Item[] {
  const parts: Item[] = [];
  let from = item.start;
  for (let index = item.start; index <= item.end; index += 1) {
    if (index < item.end && !taken[index]) continue;
    if (from === item.start && index === item.end) return [item];
    const letters = index > from && FIRST_TO_LAST_LETTER.exec(text.slice(from, index));
    if (letters) {
      const start = from + letters.index;
      parts.push({ ...item, start, end: start + letters[0].length });
    }
    from = index + 1;
  }
  return parts;
}

/**
 * The ranges in the text's order, with no overlaps. Where two overlap, the earlier in the list
 * stays whole and the later keeps the rest, so that no letter or digit is uncovered.
 */
export function mergeByPriority<Item extends Range>(text: string, items: Item[]): Item[] {
  const taken = new Uint8Array(text.length);
  const merged: Item[] = [];
  for (const item of items) {
    for (const part of freeParts(item, text, taken)) {
      taken.fill(1, part.start, part.end);
      merged.push(part);
    }
  }
  return merged.sort((a, b) => a.start - b.start);
}

/** Joins ranges that overlap or stand at most `reach` characters apart. */
export function joinNeighbours<Item extends Range>(items: Item[], reach: number): Item[] {
  const joined: Item[] = [];
  for (const item of [...items].sort((a, b) => a.start - b.start)) {
    const last = joined.at(-1);
    if (last && item.start <= last.end + reach) last.end = Math.max(last.end, item.end);
    else joined.push({ ...item });
  }
  return joined;
}

/** No pattern reads across this character. */
export const BLANK = '\0';

/** The text with the ranges blanked, and all else where it was. */
export function blankOut(text: string, ranges: Range[]): string {
  let blanked = '';
  for (const { start, end } of joinNeighbours(ranges, 0)) {
    blanked += text.slice(blanked.length, start) + BLANK.repeat(end - start);
  }
  return blanked + text.slice(blanked.length);
}
