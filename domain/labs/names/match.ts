import { BIOMARKERS } from '@/data/biomarkers';
import type { Biomarker } from '@/data/biomarkers/types';
import { QUALIFIERS } from '@/data/labs/nameWords';
import { groupBy } from '@/domain/collections';
import { allNames } from '../catalogue';
import { memoise } from '../memoise';
import { tidy } from '../text';
import { tellingWords } from './words';

interface Alias {
  words: string[];
  /** "LDL/HDL" is not "HDL/LDL". In other names the order of the words is free. */
  isQuotient: boolean;
}

interface Entry {
  biomarker: Biomarker;
  aliases: Alias[];
  /** Every word of every alias. */
  vocabulary: Set<string>;
}

const MAX_NAME_LENGTH = 250;
const QUOTIENT_MARK = /[/:／]/;
/** Round brackets, a spaced dash, or the gap between a Chinese or Hindi name and a Latin one. */
const PART_BREAK = /[()]| [-–] |(?<=[\u0900-\u9fff]) (?=[a-z])|(?<=[a-z%#]) (?=[\u0900-\u9fff])/i;
/** A number in brackets is most often a time after a dose: "Glucose (120 min)". */
const SMALL_NUMBER = /^(?!37$)\d{1,3}$/;
const QUALIFYING_WORDS = new Set(tellingWords(QUALIFIERS.join(' ')));

function toEntry(biomarker: Biomarker): Entry {
  const aliases = allNames(biomarker).map((name) => {
    const isQuotient = name.includes('/');
    const words = tellingWords(name).filter((word) => !isQuotient || word !== 'ratio');
    return { words, isQuotient };
  });
  const vocabulary = new Set(['blood', ...aliases.flatMap(({ words }) => words)]);
  if (aliases.some(({ isQuotient }) => isQuotient)) vocabulary.add('ratio');
  return { biomarker, aliases, vocabulary };
}

let index: Map<string, { entry: Entry }[]> | undefined;

/** The index is built on first use, as only importing needs it. */
function entriesWith(word: string): Entry[] {
  index ??= groupBy(
    BIOMARKERS.map(toEntry).flatMap((entry) =>
      [...entry.vocabulary].map((key) => ({ key, entry })),
    ),
    ({ key }) => key,
  );
  return index.get(word)?.map(({ entry }) => entry) ?? [];
}

function appearInOrder(wanted: string[], words: string[]): boolean {
  return words.reduce((next, word) => next + Number(word === wanted[next]), 0) === wanted.length;
}

/**
 * A name means a biomarker when it holds one of its aliases whole, and no word from outside its
 * aliases. So "SGOT/AST" and "Hémoglobine (Hb)" match, and "Hemoglobin F" does not.
 */
function matchWhole(name: string): Entry[] {
  const words = tellingWords(name);
  const [, afterMark = words.includes('ratio') ? name : ''] = name.split(QUOTIENT_MARK);
  const divisor = tellingWords(afterMark);
  const holds = (alias: Alias): boolean =>
    alias.isQuotient
      ? appearInOrder(alias.words, words) && divisor.includes(alias.words.at(-1) ?? '')
      : alias.words.every((word) => words.includes(word));
  return entriesWith(words[0] ?? '').filter(
    ({ aliases, vocabulary }) => words.every((word) => vocabulary.has(word)) && aliases.some(holds),
  );
}

/** The words that would make a known name another test, such as "free". */
export function qualifiersIn(text: string): string[] {
  return tellingWords(text).filter((word) => QUALIFYING_WORDS.has(word) || SMALL_NUMBER.test(word));
}

/** "ALT (liver enzyme)": one part is known, and nothing in the rest makes it another test. */
function matchPart(name: string, prefix: string): Entry[] {
  const qualifiers = qualifiersIn(name);
  const parts = tidy(name).split(PART_BREAK);
  const matches = parts.map((part) => matchWhole(prefix + part)).find((found) => found.length > 0);
  return (matches ?? []).filter((entry) => qualifiers.every((word) => entry.vocabulary.has(word)));
}

function matchName(name: string, prefix: string): Biomarker[] {
  if (name.length > MAX_NAME_LENGTH) return [];
  const whole = matchWhole(prefix + name);
  return (whole.length > 0 ? whole : matchPart(name, prefix)).map(({ biomarker }) => biomarker);
}

/** The biomarkers that a printed name can mean. The unit decides among them. */
export const biomarkersNamed = memoise((name) => matchName(name, ''));

/** The same for a row that is known to be about urine, where "Glucose" means urine glucose. */
export const urineBiomarkersNamed = memoise((name) => matchName(name, 'urine '));
