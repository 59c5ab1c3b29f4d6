import { execAll } from '../execAll';
import { LEADING_COMPARATOR, readComparator, TRAILING_COMPARATOR } from './comparators';
import { memoise } from './memoise';
import { detachPowerOfTen, isNumber, NUMBER, parseNumber } from './numbers';
import { isAbnormalLabel, isNeutralLabel, isNormalLabel } from './rangeLabels';
import { tidy } from './text';
import type { Bounds, NumberStyle } from './types';
import { isUnit, looksLikeUnit } from './units/recognise';

/** A range taken apart. Its numbers are still as printed. */
export interface RangeParts {
  low: string | null;
  high: string | null;
  lowStrict: boolean;
  highStrict: boolean;
  unit: string;
}

/** One of the ranges in a text, with the words on either side of it. */
interface Band {
  parts: RangeParts;
  before: string;
  after: string;
}

export const NO_BOUNDS: Bounds = {
  rangeLow: null,
  rangeHigh: null,
  rangeLowStrict: false,
  rangeHighStrict: false,
};

const MAX_RANGE_LENGTH = 400;
const DASH = '[-‐‑‒–—―−~〜_]';
const JOINER = `${DASH}|\\.{2,3}|to|and|à|a|et|bis|y|hasta|से|至|到`;
const REPEATED_UNIT = '%|[a-zµμ]*/[a-zµμ]+3?';
const INTERVAL = `(?:(>=?|≥) ?)?(${NUMBER}) ?(?:${REPEATED_UNIT})? ?(?:——|${JOINER}) ?(<=?|≤)? ?(${NUMBER})`;
const LIMIT = `(?:(?<![a-z])|(?![a-z]))(${LEADING_COMPARATOR}) ?(${NUMBER})`;
const LIMIT_IN_WORDS_AFTER = `(${NUMBER}) ?(${TRAILING_COMPARATOR})`;
const BAND = new RegExp(`(?<!\\d)(?:${INTERVAL}|${LIMIT}|${LIMIT_IN_WORDS_AFTER})`, 'gi');
/** Portals print a limit twice over: "above >60". */
const WORD_BEFORE_SIGN = /above (?=[>≥])|below (?=[<≤])/i;

const isNegative = (number: string): boolean => /^[-−]/.test(number);

function partsOf(match: RegExpMatchArray): RangeParts {
  const [, above, low, below, high, leading, afterLeading, beforeTrailing, trailing] = match;
  if (low && high) {
    // "3.5--9.5" has a doubled dash, but "-5--2" ends below zero.
    const end = isNegative(high) && !isNegative(low) ? high.slice(1) : high;
    return { low, high: end, lowStrict: above === '>', highStrict: below === '<', unit: '' };
  }
  const comparator = readComparator(leading ?? trailing);
  const limit = afterLeading ?? beforeTrailing ?? null;
  const isUpper = comparator === '<' || comparator === '<=';
  return {
    low: isUpper ? null : limit,
    high: isUpper ? limit : null,
    lowStrict: comparator === '>',
    highStrict: comparator === '<',
    unit: '',
  };
}

const trimPunctuation = (text: string): string =>
  text.replace(/^[\s()[\]:;,.=*]+|[\s([\]:;,.=*]+$/g, '').replace(/^([^(]*)\)$/, '$1');

/** The unit is all that follows the numbers, or only its first word when a label comes next. */
function leadingUnit(text: string): string {
  if (looksLikeUnit(text)) return text;
  const firstWord = trimPunctuation(text.split(' ')[0] ?? '');
  return isUnit(firstWord) ? firstWord : '';
}

function findBands(text: string): Band[] {
  const matches = execAll(BAND, text);
  const ends = matches.map((match) => match.index + match[0].length);
  return matches.map((match, index) => {
    const following = trimPunctuation(text.slice(ends[index], matches[index + 1]?.index));
    const unit = leadingUnit(following);
    return {
      parts: { ...partsOf(match), unit },
      before: trimPunctuation(text.slice(ends[index - 1] ?? 0, match.index)),
      after: trimPunctuation(following.slice(unit.length)),
    };
  });
}

/** A lone band is the range, unless it is labelled as abnormal or other numbers surround it. */
function standsAlone({ before, after }: Band): boolean {
  const label = `${before} ${after}`;
  return !/\d/.test(label) && !isAbnormalLabel(label);
}

/** Of several bands, only one that is labelled as normal is certain. Sex and age are not known. */
function normalBands(bands: Band[]): Band[] {
  const labelsFollow = bands[0]?.before === '';
  return bands.filter((band) => isNormalLabel(labelsFollow ? band.after : band.before));
}

const referenceBand = memoise((printed): Band | null => {
  if (printed.length > MAX_RANGE_LENGTH) return null;
  const bands = findBands(detachPowerOfTen(tidy(printed)).replace(WORD_BEFORE_SIGN, ''));
  const [band, rival] = bands.length > 1 ? normalBands(bands) : bands.filter(standsAlone);
  return band && !rival && numbersOf(band.parts).every(isNumber) ? band : null;
});

export function numbersOf({ low, high }: RangeParts): string[] {
  return [low, high].filter((number) => number !== null);
}

/** Null when the text gives no one certain range. */
export function splitRange(text: string): RangeParts | null {
  return referenceBand(text)?.parts ?? null;
}

/** Null when a number needs a style that is not given, or the bounds are the wrong way round. */
export function readBounds(parts: RangeParts, style: NumberStyle | null): Bounds | null {
  const rangeLow = parts.low === null ? null : parseNumber(parts.low, style)?.value;
  const rangeHigh = parts.high === null ? null : parseNumber(parts.high, style)?.value;
  if (rangeLow === undefined || rangeHigh === undefined) return null;
  if (rangeLow !== null && rangeHigh !== null && rangeLow > rangeHigh) return null;
  return {
    rangeLow,
    rangeHigh,
    rangeLowStrict: parts.lowStrict,
    rangeHighStrict: parts.highStrict,
  };
}

export function parseRange(text: string, style: NumberStyle | null): Bounds | null {
  const parts = splitRange(text);
  return parts && readBounds(parts, style);
}

/** Whether the cell is a range and little else. A sentence that mentions one is not. */
export function looksLikeRange(cell: string): boolean {
  const band = referenceBand(cell);
  if (!band || !(parseRange(cell, 'point') ?? parseRange(cell, 'comma'))) return false;
  const labels = [band.before, band.after];
  return labels.every(isNeutralLabel) || labels.some(isNormalLabel);
}

/** The text for bounds that came without one. */
export function writeRange({ low, high, lowStrict, highStrict }: Omit<RangeParts, 'unit'>): string {
  if (low === null) return high === null ? '' : `${highStrict ? '<' : '≤'}${high}`;
  if (high === null) return `${lowStrict ? '>' : '≥'}${low}`;
  return `${lowStrict ? '>' : ''}${low}–${highStrict ? '<' : ''}${high}`;
}
