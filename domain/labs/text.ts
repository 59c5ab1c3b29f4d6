import { TRADITIONAL_PAIRS } from '@/data/labs/traditionalCharacters';

const DEVANAGARI_ZERO = 0x966;
const FULL_WIDTH_ZERO = 0xff10;
const NOT_ASCII = /[^ -~]/;
const INVISIBLE = /[\0\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
/** NFKC would turn 10⁹ into 109, so raised digits are kept from it, and so is the micro sign. */
const NORMALISABLE = /[^ -~¹²³⁰-⁹µ]+/g;
const ACCENTS = /[\u0300-\u036f\u093c]/g;
const SIMPLIFIED = new Map(TRADITIONAL_PAIRS.map((pair) => [pair.charAt(0), pair.charAt(1)]));
const TRADITIONAL = new RegExp(`[${[...SIMPLIFIED.keys()].join('')}]`, 'g');

/** Keeps the text's length, so that offsets into it stay valid. */
export function withAsciiDigits(text: string): string {
  return text
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(/[０-９]/g, (digit) => String(digit.charCodeAt(0) - FULL_WIDTH_ZERO));
}

/** The same text to a reader, without full-width forms, invisible characters or spare spaces. */
export function tidy(text: string): string {
  const plain = NOT_ASCII.test(text)
    ? withAsciiDigits(text)
        .replace(INVISIBLE, '')
        .replace(NORMALISABLE, (run) => run.normalize('NFKC'))
    : text;
  return plain.replace(/\s+/g, ' ').trim();
}

/** For comparing: tidy, in lower case, without accents and in simplified Chinese. */
export function fold(text: string): string {
  const tidied = tidy(text);
  if (!NOT_ASCII.test(tidied)) return tidied.toLowerCase();
  return tidied
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(TRADITIONAL, (character) => SIMPLIFIED.get(character) ?? character);
}

const CHINESE_RUN = '[\\u3400-\\u9fff]+';
const HINDI_WORD = '[\\u0900-\\u0963]+';
/** Latin, Greek and Cyrillic. Plain ranges are much faster than `\p{L}` on Hermes. */
const ALPHABETIC_WORD = '[a-z\\u00f8-\\u052f]+';
const WORD = new RegExp(`\\d+|${ALPHABETIC_WORD}|${CHINESE_RUN}|${HINDI_WORD}`, 'g');

/** A word ends where the script changes or digits start, so "B12" and "B 12" are alike. */
export function wordsOf(folded: string): string[] {
  return folded.match(WORD) ?? [];
}

/**
 * Finds any of the alternatives in folded text, but not inside a longer Latin word. Chinese has no
 * spaces and `\b` fails around Devanagari, so those match anywhere.
 */
export function anyWord(alternatives: readonly string[], flags = ''): RegExp {
  const edge = '(?:(?<![a-z])|(?![a-z]))';
  return new RegExp(`${edge}(?:${alternatives.join('|')})${edge}`, flags);
}

/** Matches folded text that is one of the alternatives and nothing else. */
export function wholeText(alternatives: readonly string[]): RegExp {
  return new RegExp(`^(?:${alternatives.join('|')})$`);
}
