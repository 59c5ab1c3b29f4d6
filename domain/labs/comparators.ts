import { COMPARATORS, type Comparator } from './types';

const BEFORE_NUMBER: Record<Comparator, string[]> = {
  '<=': [
    '< ?(?:or|ou|o|oder|/)? ?=|=<|[≤≦⩽]',
    'up ?to|less than or equal to|max(?:imum)?\\.?',
    "jusqu['’] ?[aà]|inf(?:[ée]rieure?|\\.)? ou [ée]gale? [aà]",
    'bis(?: zu)?|hasta|menor o igual (?:a|que)|小于等于|不超过',
  ],
  '>=': [
    '> ?(?:or|ou|o|oder|/)? ?=|=>|[≥≧⩾]',
    'at least|greater than or equal to|minimum',
    'sup(?:[ée]rieure?|\\.)? ou [ée]gale? [aà]',
    'ab|mayor o igual (?:a|que)|大于等于',
  ],
  '<': [
    '<|less than|below|under',
    'inf(?:[ée]rieure?|erior|\\.)?(?: ?[aà])?|moins de',
    'unter|kleiner(?: als)?|meno[rs] (?:de|que|a)|小于|低于',
  ],
  '>': [
    '>|(?:greater|more) than|above|over',
    'sup(?:[ée]rieure?|erior|\\.)?(?: ?[aà])?|plus de',
    '[üu]ber|gr[öo](?:ß|ss)er(?: als)?|(?:mayor|m[áa]s) (?:de|que|a)|大于|高于',
  ],
};

const AFTER_NUMBER: Record<Comparator, string[]> = {
  '<=': ['or (?:less|below|lower)|and (?:below|under)|तक|या कम|及?以下'],
  '>=': ['or (?:more|above|greater|higher)|and (?:above|over)|या अधिक|及?以上'],
  '<': ['से (?:कम|नीचे)'],
  '>': ['से (?:अधिक|ज़्यादा|ज्यादा|ऊपर)'],
};

/** The sources of patterns for a comparator in any of the six languages. */
export const LEADING_COMPARATOR = Object.values(BEFORE_NUMBER).flat().join('|');
export const TRAILING_COMPARATOR = Object.values(AFTER_NUMBER).flat().join('|');

const SPELLINGS = COMPARATORS.map((comparator) => {
  const spellings = [...BEFORE_NUMBER[comparator], ...AFTER_NUMBER[comparator]];
  return { comparator, pattern: new RegExp(`^(?:${spellings.join('|')})$`, 'i') };
});

export function readComparator(text: string | undefined): Comparator | null {
  if (!text) return null;
  return SPELLINGS.find(({ pattern }) => pattern.test(text))?.comparator ?? null;
}
