/** What the words around a date say of it. */
import * as words from '@/data/redaction/dates';
import { anyOf, followedBy, matchesOf, precededBy } from '../text/patterns';
import type { Range } from '../types';
import type { Direction } from './offset';

const REACH = 60;
const CLAUSE_BREAK = new RegExp(
  `[!?;\\n。।]|(?<!\\b(?:dr|dra|mr|mrs|prof))\\.\\s|${anyOf('but mais aber pero lekin लेकिन 但')}`,
);
const TENSE = new RegExp(`(?<ahead>${anyOf(words.FUTURE_WORDS)})|${anyOf(words.PAST_WORDS)}`, 'g');
const PLAN = new RegExp(anyOf(words.PLANS));

const LINKING_WORDS = 'on in is the date le en est am im ist der el es fue hai है 是 于 为';
const hasBirthBefore = precededBy(
  `(?:${anyOf(words.BEFORE_A_BIRTH_DATE)}(?:[\\s.:,()-]|${anyOf(LINKING_WORDS)}){0,7}|[^\\n*]\\* ?)`,
);
const hasBirthAfter = followedBy(` ?${anyOf(words.AFTER_A_BIRTH_DATE)}`);

export function isBirthDate(text: string, { start, end }: Range): boolean {
  return hasBirthBefore(text, start) || hasBirthAfter(text, end);
}

/** The nearest word with a tense decides, first before the date and then after it. */
export function directionOf(text: string, { start, end }: Range): Direction {
  const before =
    text
      .slice(Math.max(0, start - REACH), start)
      .split(CLAUSE_BREAK)
      .at(-1) ?? '';
  const after =
    text
      .slice(end, end + REACH)
      .split(CLAUSE_BREAK)[0]
      ?.split(',')[0] ?? '';
  const tense = matchesOf(TENSE, before).at(-1) ?? matchesOf(TENSE, after)[0];
  if (tense) return tense.groups.ahead ? 'ahead' : 'past';
  return PLAN.test(before) || PLAN.test(after) ? 'ahead' : 'past';
}
