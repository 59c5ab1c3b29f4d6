import { isValidPhoneNumber, type CountryCode } from 'libphonenumber-js/max';
import { NUMBER_WORDS, PHONE_LABELS } from '@/data/redaction/numbers';
import { anyOf, matchesOf, precededBy, spanOf, type Match } from '../text/patterns';
import type { Span } from '../types';
import { digitCount, isQuantity, NUMBER_START, UNIT } from './quantities';

const LEAST_DIGITS = 8;
const LEAST_DIGITS_AFTER_A_LABEL = 5;

/** The other countries' numbers start with a zero, which gives them away. */
const WITHOUT_TRUNK_ZERO: Record<number, CountryCode[]> = {
  9: ['ES'],
  10: ['US', 'IN', 'MX'],
  11: ['CN'],
};

const GROUP = `(?:[ ./-]|\\)[ -]?| ?\\(| [/-] |[/-] )\\d{1,12}(?![\\d:]|${UNIT})`;
const EXTENSION = '(?: ?(?:x|ext\\.? ?)\\d{1,5})?';
const CANDIDATE = new RegExp(
  `(?:\\(?\\+ ?\\(?|\\((?=\\d{2,5}\\))|${NUMBER_START}(?:(?<![a-z])|(?=0\\d\\D)))\\d{1,15}(?!\\d)(?:${GROUP}){0,7}${EXTENSION}`,
  'g',
);

const DIALLING_PREFIX = /^\(?(?:\+ ?\(?[1-9](?!\.\d\D)|0\d)|^\(\d{2,5}\)[ -]?\d{3}/;
const THREE_THREE_FOUR = /^(?:1[ .-])?\d{3}[ .-]\d{3}[ .-]\d{4}(?!\d)/;
/** A decimal, or a range between round numbers. */
const MEASUREMENT = /\.\d(?![\d.])|^[1-9]\d*00-\d+00$/;
const LINKING_WORDS = 'is at on me est au ist lautet unter es al hai है 是 为';
const hasLabelAt = precededBy(
  `${anyOf(PHONE_LABELS)}(?:[\\s.:#-]|${anyOf(NUMBER_WORDS, LINKING_WORDS)}){0,8}`,
);

function isPhone(text: string, match: Match): boolean {
  const { value, start } = match;
  if (value.length < LEAST_DIGITS_AFTER_A_LABEL) return false;
  const digits = digitCount(value);
  if (hasLabelAt(text, start))
    return digits >= LEAST_DIGITS_AFTER_A_LABEL && !MEASUREMENT.test(value);
  if (digits < LEAST_DIGITS || isQuantity(text, match)) return false;
  if (DIALLING_PREFIX.test(value) || THREE_THREE_FOUR.test(value)) return true;
  if (value.includes('/') || MEASUREMENT.test(value)) return false;
  return (WITHOUT_TRUNK_ZERO[digits] ?? []).some((country) => isValidPhoneNumber(value, country));
}

export function findPhones(text: string): Span[] {
  return matchesOf(CANDIDATE, text)
    .filter((match) => isPhone(text, match))
    .map((match) => spanOf('phone', match));
}
