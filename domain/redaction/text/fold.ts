/**
 * Folds away what varies in how people type: accents, full-width forms, Devanagari digits, kinds of
 * dash and runs of spaces. Detectors read the folded text, so their patterns stay short.
 */
import type { Range } from '../types';
import { remembering } from './remembering';

export interface Folded {
  /** Folded, with its capitals. */
  cased: string;
  /** For each folded character, where in the source it came from. */
  origins: number[];
  sourceLength: number;
}

// prettier-ignore
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss', œ: 'oe', Œ: 'Oe', æ: 'ae', Æ: 'Ae', ø: 'o', Ø: 'O', ł: 'l', Ł: 'L', đ: 'd', Đ: 'D',
  ð: 'd', þ: 'th', Þ: 'Th', ı: 'i', '’': "'", '‘': "'", '´': "'", '−': '-', '॰': '.', '•': '·',
  '・': '·', '‧': '·', '\u0901': '\u0902', '\r': '',
};
const DEVANAGARI_DIGITS = '०१२३४५६७८९';
/** Devanagari's vowel signs are marks too, but only its nukta (U+093C) is optional. */
const ACCENT_OR_INVISIBLE = /(?![\u0900-\u093b\u093e-\u0963])[\p{M}\p{Cf}]/gu;
const DASH = /\p{Pd}/gu;
/** From this many spaces on, a gap parts two columns. It is folded to one tab. */
const COLUMN_GAP = 3;

function foldCharacter(character: string): string {
  const digit = DEVANAGARI_DIGITS.indexOf(character);
  if (digit >= 0) return String(digit);
  return (
    REPLACEMENTS[character] ??
    character.normalize('NFKD').replace(ACCENT_OR_INVISIBLE, '').replace(DASH, '-')
  );
}

export function fold(source: string): Folded {
  const foldOnce = remembering(foldCharacter);
  const characters: string[] = [];
  const origins: number[] = [];
  let position = 0;
  let spaces = 0;
  for (const character of source) {
    const folded = foldOnce(character);
    if (folded === ' ' || folded === '\t') spaces += 1;
    else if (folded) spaces = 0;

    if (spaces <= 1) {
      for (let index = 0; index < folded.length; index += 1) origins.push(position);
      if (folded) characters.push(folded);
    } else if (spaces >= COLUMN_GAP || folded === '\t') {
      characters[characters.length - 1] = '\t';
    }
    position += character.length;
  }
  return { cased: characters.join(''), origins, sourceLength: source.length };
}

/** A word or phrase as the lists and detectors spell it. */
export function foldTerm(term: string): string {
  return fold(term).cased.toLowerCase();
}

const MARK = /\p{M}/u;

/** The whole source characters, with their accents, that a folded range came from. */
export function sourceRange({ cased, origins, sourceLength }: Folded, range: Range): Range {
  let end = range.end;
  while (
    end < cased.length &&
    (origins[end] === origins[end - 1] || MARK.test(cased.charAt(end)))
  ) {
    end += 1;
  }
  return { start: origins[range.start] ?? sourceLength, end: origins[end] ?? sourceLength };
}
