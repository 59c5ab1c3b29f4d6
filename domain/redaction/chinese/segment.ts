/**
 * Chinese has no spaces, so names are found by cutting a sentence into its likeliest words, with
 * possible names competing against the dictionary. A cost is a negative log probability.
 */
import lists from '@/data/redaction/lists/chinese.json';
import { remembering } from '../text/remembering';
import type { Range } from '../types';

export interface Segment extends Range {
  cost: number;
  /** Where the name ends, when the segment starts with one. */
  nameEnd?: number;
}

const LONGEST_WORD = 4;
const UNKNOWN_CHARACTER_COST = 17;

export const costsOf = remembering((list: keyof typeof lists) => {
  const costs = new Map<string, number>();
  for (const [cost, words] of Object.entries(lists[list])) {
    for (const word of words.split(' ')) costs.set(word, Number(cost));
  }
  return costs;
});

function wordsAt(text: string, start: number, limit: number): Segment[] {
  const costs = costsOf('words');
  const words = [
    { start, end: start + 1, cost: costs.get(text.charAt(start)) ?? UNKNOWN_CHARACTER_COST },
  ];
  for (let end = start + 2; end <= Math.min(limit, start + LONGEST_WORD); end += 1) {
    const cost = costs.get(text.slice(start, end));
    if (cost !== undefined) words.push({ start, end, cost });
  }
  return words;
}

/** The cheapest way to cut a run of characters into dictionary words and `candidatesAt`. */
export function segment(
  text: string,
  run: Range,
  candidatesAt: (start: number) => Segment[] = () => [],
): Segment[] {
  const best: { total: number; last?: Segment }[] = [{ total: 0 }];
  for (let start = run.start; start < run.end; start += 1) {
    const soFar = best[start - run.start]?.total ?? Infinity;
    for (const last of wordsAt(text, start, run.end).concat(candidatesAt(start))) {
      const total = soFar + last.cost;
      const index = last.end - run.start;
      if (total < (best[index]?.total ?? Infinity)) best[index] = { total, last };
    }
  }

  const segments: Segment[] = [];
  for (
    let last = best[run.end - run.start]?.last;
    last;
    last = best[last.start - run.start]?.last
  ) {
    segments.push(last);
  }
  return segments.reverse();
}
