import { foldTerm } from './text/fold';
import { HAN, LETTERS, matchesOf, oneOf, spanOf } from './text/patterns';
import type { Span } from './types';

const WORD_START = `(?:(?<![${LETTERS}])|(?=[${HAN}\\d]))`;
/** A plural or a German genitive still shows the word. */
const WORD_END = `(?:s?(?![${LETTERS}])|(?<=[${HAN}\\d]))`;

/** The words that the user always hides, whatever their case and accents. */
export function findOwnWords(text: string, hiddenWords: readonly string[]): Span[] {
  const terms = hiddenWords.map((word) => foldTerm(word).trim()).filter(Boolean);
  if (terms.length === 0) return [];
  const pattern = new RegExp(WORD_START + oneOf(terms) + WORD_END, 'g');
  return matchesOf(pattern, text).map((match) => spanOf('word', match));
}
