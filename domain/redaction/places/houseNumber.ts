import type { Passage, Word } from '../text/passage';
import { termsOf } from '../text/patterns';
import { isAddressNumber } from './extent';

export type Stretch = [first: Word, last: Word];

const NUMBER_SIGNS = new Set(termsOf('no n nr num número नंबर नं'));
const SUFFIXES = new Set(['bis', 'ter']);

export function numberBefore(passage: Passage, { previous, gap }: Word): Word | undefined {
  const number = previous && SUFFIXES.has(previous.key) ? previous.previous : previous;
  return /^,? $/.test(gap) && isAddressNumber(passage, number) ? number : undefined;
}

export function numberAfter(passage: Passage, { next }: Word): Word | undefined {
  const number = next && NUMBER_SIGNS.has(next.key) ? next.next : next;
  return isAddressNumber(passage, number) && /^[ .,#°-]{1,3}$/.test(number?.gap ?? '')
    ? number
    : undefined;
}
