/** The names that could start at a character, each with what it costs to read it as one. */
import * as chinese from '@/data/redaction/chinese';
import { followedBy, HAN, oneOf, precededBy, termsOf } from '../text/patterns';
import { costsOf, type Segment } from './segment';

/** What each form of name costs before its characters do. */
const BASE_COST = {
  twoCharacters: 6,
  threeCharacters: 5,
  titled: 11,
  givenOnly: 9,
  familiar: 9,
  pet: 12,
  foreign: 7,
};
const RARE_SURNAME_COST = 9;
const DOUBLE_SURNAME_COST = 4;
const RARE_GIVEN_CHARACTER_COST = 12;
const MODERN_GIVEN_CHARACTER_COST = 5;
/** Taken off for each side on which a word such as "my daughter" or "says" stands. */
const CUE_DISCOUNT = 3;
/** Taken off in 我叫高峰, where even a common word is a name. */
const INTRODUCTION_DISCOUNT = 10;
const LONGEST_FOREIGN_NAME = 8;

const SURNAMES = new Set(chinese.SURNAMES.replace(/\s/g, ''));
const DOUBLE_SURNAMES = new Set(termsOf(chinese.DOUBLE_SURNAMES));
const TITLE = new RegExp(oneOf(termsOf(chinese.TITLES_AFTER)), 'y');
const hasCueBefore = precededBy(oneOf(termsOf(chinese.BEFORE_A_NAME)));
const hasCueAfter = followedBy(oneOf(termsOf(chinese.AFTER_A_NAME, chinese.TITLES_AFTER)));
const isIntroduced = precededBy(oneOf(termsOf(chinese.INTRODUCTIONS)));
const opensClause = precededBy(`^|[^${HAN}]|[和跟给]`);
const endsClause = followedBy(`(?![${HAN}])|今年`);

function name(text: string, start: number, end: number, cost: number): Segment {
  const cues = Number(hasCueBefore(text, start)) + Number(hasCueAfter(text, end));
  const discount =
    isIntroduced(text, start) && endsClause(text, end)
      ? INTRODUCTION_DISCOUNT
      : cues * CUE_DISCOUNT;
  return { start, end, nameEnd: end, cost: cost - discount };
}

function givenCost(character: string): number {
  if (chinese.NOT_IN_NAMES.includes(character)) return Infinity;
  const cost = costsOf('givenCharacters').get(character) ?? RARE_GIVEN_CHARACTER_COST;
  return chinese.MODERN_GIVEN_CHARACTERS.includes(character)
    ? Math.min(cost, MODERN_GIVEN_CHARACTER_COST)
    : cost;
}

export function surnameAt(text: string, start: number): { end: number; cost: number } | undefined {
  if (DOUBLE_SURNAMES.has(text.slice(start, start + 2))) {
    return { end: start + 2, cost: DOUBLE_SURNAME_COST };
  }
  const character = text.charAt(start);
  if (!SURNAMES.has(character)) return undefined;
  return { end: start + 1, cost: costsOf('surnames').get(character) ?? RARE_SURNAME_COST };
}

/** 王伟, 王建国, 王医生. */
function nativeNames(text: string, start: number): Segment[] {
  const surname = surnameAt(text, start);
  if (!surname) return [];
  const { end, cost } = surname;
  const withOne = cost + givenCost(text.charAt(end));
  const withTwo = withOne + givenCost(text.charAt(end + 1));
  const names = [
    name(text, start, end + 1, BASE_COST.twoCharacters + withOne),
    name(text, start, end + 2, BASE_COST.threeCharacters + withTwo),
  ];
  TITLE.lastIndex = end;
  if (!TITLE.test(text)) return names;
  return [...names, { start, end: TITLE.lastIndex, nameEnd: end, cost: BASE_COST.titled + cost }];
}

/** 老王, 小明, 婷婷, 建国. */
function nicknames(text: string, start: number): Segment[] {
  const first = text.charAt(start);
  const second = text.charAt(start + 1);
  const surname = '老小'.includes(first) ? surnameAt(text, start + 1) : undefined;
  if (surname) return [name(text, start, surname.end, BASE_COST.familiar + surname.cost)];
  if (first === second || '小阿'.includes(first)) {
    return [name(text, start, start + 2, BASE_COST.pet + givenCost(second))];
  }
  if (!opensClause(text, start) && !hasCueBefore(text, start) && !hasCueAfter(text, start + 2))
    return [];
  return [name(text, start, start + 2, BASE_COST.givenOnly + givenCost(first) + givenCost(second))];
}

/** 阿曼达: a few hundred characters do nearly all the spelling of foreign names. */
function foreignNames(text: string, start: number): Segment[] {
  const names: Segment[] = [];
  let cost = BASE_COST.foreign;
  for (let end = start + 1; end <= start + LONGEST_FOREIGN_NAME; end += 1) {
    const characterCost = costsOf('foreignCharacters').get(text.charAt(end - 1));
    if (characterCost === undefined) break;
    cost += characterCost;
    if (end > start + 1) names.push(name(text, start, end, cost));
  }
  return names;
}

export function nameCandidatesAt(text: string, start: number): Segment[] {
  return nativeNames(text, start).concat(nicknames(text, start), foreignNames(text, start));
}
