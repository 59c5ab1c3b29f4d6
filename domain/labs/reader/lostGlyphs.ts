import { BIOMARKERS } from '@/data/biomarkers';
import { MONTH_NAMES } from '@/data/labs/months';
import { FEMALE_WORDS, HEADING_WORDS, MALE_WORDS, SEX_LABELS } from '@/data/labs/reportWords';
import { METRIC_MEASURES, OTHER_MEASURES, PREFIXES } from '@/data/labs/units';
import { LOST_GLYPH } from '@/domain/documents/cleanText';
import { allNames } from '../catalogue';
import { DATE_LABELS } from '../dates';
import { memoise } from '../memoise';

/** A ligature stands for up to this many characters, as "क्रि" does. */
const MAX_CHARACTERS_A_GLYPH = 4;
const WORD = new RegExp(`[a-zà-ÿ\\u0900-\\u0963${LOST_GLYPH}]+`, 'gi');
/** All that a ligature can hold: "fi" and its like, Hindi's joined consonants and its vowel signs. */
const IN_LIGATURES =
  /[ft]+[il]?|(?:.\u094d)+.|.\u093c|[रहद](?=[\u0941-\u0943])|[\u0901\u0902\u093f-\u094c]/g;

function unitSpellings(): string[] {
  const prefixes = ['', ...PREFIXES.flatMap(([, spellings]) => spellings.split(' '))];
  const metric = METRIC_MEASURES.flatMap(([, , spellings]) => spellings.split(' '));
  return [
    ...prefixes.flatMap((prefix) => metric.map((measure) => prefix + measure)),
    ...OTHER_MEASURES.map(([, , spellings]) => spellings),
  ];
}

function namesAndLabels(): string[] {
  const labels = [Object.values(HEADING_WORDS), DATE_LABELS, MONTH_NAMES].flat(2);
  return [
    ...BIOMARKERS.flatMap(allNames),
    ...labels,
    ...SEX_LABELS,
    ...FEMALE_WORDS,
    ...MALE_WORDS,
  ];
}

/** Shortest first. */
const vocabulary = memoise((subject): string[] => {
  const texts = subject === 'units' ? unitSpellings() : namesAndLabels();
  const words = new Set(texts.join(' ').toLowerCase().match(WORD));
  return [...words].sort((a, b) => a.length - b.length);
});

/** Whether the letters all come in the word, in their order. */
const comeIn = (letters: string, word: string): boolean =>
  [...word].reduce((next, letter) => next + Number(letter === letters[next]), 0) === letters.length;

function restore(damaged: string, words: string[]): string | undefined {
  const letters = damaged.toLowerCase().replaceAll(LOST_GLYPH, '');
  const lost = damaged.length - letters.length;
  if (lost === 0 || lost > letters.length) return undefined;

  const longest = letters.length + lost * MAX_CHARACTERS_A_GLYPH;
  const word = words.find(
    (known) =>
      known.length >= damaged.length &&
      known.length <= longest &&
      comeIn(letters, known) &&
      comeIn(known.replace(IN_LIGATURES, ''), letters),
  );
  return word && /^[A-Z]/.test(damaged) ? damaged.charAt(0) + word.slice(1) : word;
}

const restoreName = memoise((word) => restore(word, vocabulary('names')) ?? word);
const restoreUnit = memoise((word) => restore(word, vocabulary('units')) ?? restoreName(word));

/** Many PDFs give no text for their ligatures, which in Hindi damages every other word. */
export function restoreLostGlyphs(text: string): string {
  if (!text.includes(LOST_GLYPH)) return text;
  return text.replace(WORD, /\S\/\S/.test(text) ? restoreUnit : restoreName);
}
