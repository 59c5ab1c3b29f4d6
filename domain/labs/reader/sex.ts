import { FEMALE_WORDS, MALE_WORDS, SEX_LABELS } from '@/data/labs/reportWords';
import { lineText } from '@/domain/documents/page';
import type { Line } from '@/domain/documents/types';
import { execAll } from '@/domain/execAll';
import { splitRange } from '../range';
import { anyWord, fold, wholeText, wordsOf } from '../text';

export type Sex = 'male' | 'female';

const SEX_LABEL = anyWord(SEX_LABELS);
const MALE = wholeText(MALE_WORDS);
const FEMALE = wholeText(FEMALE_WORDS);

/** "Age / Sex: 42 Years / F" has a few words between the label and its answer. */
const MAX_WORDS_TO_ANSWER = 8;
/** A word that starts a band. After a slash or a number, "m" belongs to a unit. */
const LABEL_WORD = /(?<![/\p{L}\p{M}])(?:[男女]性?|[\p{L}\p{M}]+(?![/\d²³\p{L}\p{M}]))/gu;

function sexNamed(word: string): Sex | null {
  if (MALE.test(word)) return 'male';
  return FEMALE.test(word) ? 'female' : null;
}

/** The patient's sex, when the report states it under a label. */
export function patientSex(lines: Line[]): Sex | null {
  for (const line of lines) {
    const [, answer] = fold(lineText(line)).split(SEX_LABEL);
    // In an age such as "42 Y 3 M", the M is for months.
    const words = wordsOf(answer?.replace(/y\D{0,5}\d+ ?m/, '') ?? '').slice(
      0,
      MAX_WORDS_TO_ANSWER,
    );
    const sex = words.map(sexNamed).find((named) => named !== null);
    if (sex) return sex;
  }
  return null;
}

/** Of "Men: 13-17 Women: 12-15", the part for one sex. Any other text comes back whole. */
export function partForSex(range: string, sex: Sex): string {
  const words = execAll(LABEL_WORD, range).map(({ 0: word, index }) => ({
    word: fold(word),
    index,
  }));
  // Beside H for "hombres", M is for "mujeres".
  const hasH = words.some(({ word }) => word === 'h');
  const initials: Record<string, Sex> = hasH ? { h: 'male', m: 'female' } : {};
  const labels = words
    .map(({ word, index }) => ({ index, sex: initials[word] ?? sexNamed(word) }))
    .filter((label) => label.sex !== null);
  const [first, second] = labels;
  if (!first || !second || labels.length > 2 || first.sex === second.sex) return range;
  if (/\d/.test(range.slice(0, first.index))) return range;
  const lastPart = range.slice(second.index);
  if (second.sex === sex) return lastPart;
  // A unit at the very end is for both.
  const firstPart = range.slice(first.index, second.index).replace(/[\s;,/]+$/, '');
  const sharedUnit = splitRange(firstPart)?.unit === '' ? splitRange(lastPart)?.unit : '';
  return sharedUnit ? `${firstPart} ${sharedUnit}` : firstPart;
}
