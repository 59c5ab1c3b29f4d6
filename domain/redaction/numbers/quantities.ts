/** Tells a number that means something medically from one that identifies. */
import { DOSE_UNITS, MEASURES, OTHER_UNITS } from '@/data/redaction/numbers';
import { anyOf, followedBy, LETTERS, precededBy } from '../text/patterns';
import type { Range } from '../types';

export const UNIT = ` ?(?:%|/?${anyOf(DOSE_UNITS, OTHER_UNITS)}|[gu]/|g(?![${LETTERS}.]))`;
const LINKING_WORDS = `is was are were of at count level about est à de ist war bei von es en hai tha है
  था 是 为 计数`;

export const hasUnitAt = followedBy(UNIT);
export const hasDoseAt = followedBy(` \\(?\\d[\\d.,/]{0,8} ?${anyOf(DOSE_UNITS)}`);
const hasMeasureAt = precededBy(`${anyOf(MEASURES)}(?:[ \\t:=(]|${anyOf(LINKING_WORDS)}){0,6}`);

export function isQuantity(text: string, { start, end }: Range): boolean {
  return hasUnitAt(text, end) || hasMeasureAt(text, start);
}

export function digitCount(value: string): number {
  return value.replace(/\D/g, '').length;
}

/** Keep a pattern from starting or ending inside a longer number. */
export const NUMBER_START = '(?<!\\d|\\d[./])';
export const NUMBER_END = '(?!\\d|[./:]\\d)';
