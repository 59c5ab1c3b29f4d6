import { HEADING_WORDS, METHOD_WORDS, VALUE_LABELS } from '@/data/labs/reportWords';
import { isKnownName } from '../identity';
import { memoise } from '../memoise';
import { isAbnormalLabel, isNeutralLabel, isNormalLabel } from '../rangeLabels';
import { anyWord, fold, wholeText } from '../text';
import type { Role } from './types';

const MAX_LABEL_LENGTH = 60;
const MAX_NAME_LENGTH = 90;

const HEADINGS = Object.entries(HEADING_WORDS).map(([role, words]) => ({
  role: role as Role,
  pattern: anyWord(words),
}));
const METHOD = anyWord(METHOD_WORDS);
const VALUE_LABEL = wholeText(VALUE_LABELS);
const LETTER = /[a-zà-\u1fff\u3400-\u9fff]/i;
const SENTENCE = /[a-z]{5}\. [A-Z][a-z]{3}|(?:\S+ ){10}|。|:.*[,;].*:/;
const IN_BRACKETS = /^[([{【].*[)\]}】]$/;

export const hasLetter = (text: string): boolean => LETTER.test(text);

export const headingRole = memoise((text): Role => {
  if (text.length > MAX_LABEL_LENGTH) return 'unknown';
  const folded = fold(text);
  return HEADINGS.find(({ pattern }) => pattern.test(folded))?.role ?? 'unknown';
});

/** Whether the catalogue has the name. Sentences are not looked up. */
export function isKnown(text: string): boolean {
  return text.length <= MAX_NAME_LENGTH && isKnownName(text);
}

/** "Women", "Desirable" or "Prediabetes": the words beside one band of a range. */
export const isBandLabel = memoise(
  (text): boolean =>
    text.length <= MAX_LABEL_LENGTH &&
    hasLetter(text) &&
    (isNeutralLabel(text) || isNormalLabel(text) || isAbnormalLabel(text)) &&
    !isKnown(text),
);

/** "Reference range:" or "Desirable", on a line of its own or before a band. */
export function isRangeLabel(text: string): boolean {
  return isBandLabel(text) || (headingRole(text) === 'range' && !isKnown(text));
}

export const isMethod = memoise((text): boolean => METHOD.test(fold(text)) && !isKnown(text));

/** False for a sentence, a method, an aside in brackets and a label such as "Result". */
export const couldBeName = memoise((text): boolean => {
  if (text.length > MAX_NAME_LENGTH || !hasLetter(text) || IN_BRACKETS.test(text)) return false;
  return isKnown(text) || !(isMethod(text) || SENTENCE.test(text) || VALUE_LABEL.test(fold(text)));
});
