import type { Range } from '../types';
import { devanagariEntry } from './hindiEntry';
import type { Languages } from './languages';
import { latinEntry } from './latinEntry';
import { matchesOf } from './patterns';
import { remembering } from './remembering';
import { isDevanagari } from './sound';
import type { Entry } from './wordLists';

/** `capital` is "Lee" and a lone "L". `upper` is "LEE". A `number` is any word with a digit. */
type Shape = 'lower' | 'capital' | 'upper' | 'number' | 'devanagari';

export interface Word extends Range {
  /** Folded, in lower case. */
  key: string;
  shape: Shape;
  entry: Entry;
  /** All that stands between the previous word and this one, Chinese included. */
  gap: string;
  previous: Word | undefined;
  next: Word | undefined;
}

/** Folded text, as the detectors read it. */
export interface Passage {
  cased: string;
  /** The same in lower case. */
  text: string;
  languages: Languages;
  words: Word[];
}

/** Latin, Greek and Cyrillic letters with digits, or Devanagari. */
export const WORD = /[a-z\d\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u052f]+|[\u0900-\u0963]+/g;
const SENTENCE_BREAK = /[.!?:;\n।"“«¿¡*•·>]|\s-\s/;

function shapeOf(written: string, key: string): Shape {
  if (isDevanagari(key)) return 'devanagari';
  if (/\d/.test(key)) return 'number';
  if (written[0] === key[0]) return 'lower';
  return key.length > 1 && written === written.toUpperCase() ? 'upper' : 'capital';
}

export function readPassage(cased: string, languages: Languages): Passage {
  const text = cased.toLowerCase();
  const lookUp = remembering((key: string) =>
    isDevanagari(key) ? devanagariEntry(key) : latinEntry(key, languages),
  );
  const words: Word[] = [];
  for (const { start, end, value: key } of matchesOf(WORD, text)) {
    const previous = words.at(-1);
    const shape = shapeOf(cased.slice(start, end), key);
    const gap = text.slice(previous?.end ?? 0, start);
    const word = { start, end, key, shape, entry: lookUp(key), gap, previous, next: undefined };
    if (previous) previous.next = word;
    words.push(word);
  }
  return { cased, text, languages, words };
}

export function isCapitalised({ shape }: Word): boolean {
  return shape === 'capital' || shape === 'upper';
}

export function opensSentence(word: Word): boolean {
  return (!word.previous && word.gap.trim() === '') || SENTENCE_BREAK.test(word.gap.slice(-3));
}

/** The next word, when only a space stands before it. */
export function wordAfter({ next }: Word): Word | undefined {
  return next?.gap === ' ' ? next : undefined;
}

/** The previous word, when only a space stands after it. */
export function wordBefore(word: Word): Word | undefined {
  return word.gap === ' ' ? word.previous : undefined;
}
