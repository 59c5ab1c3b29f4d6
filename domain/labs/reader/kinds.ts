import { findDates } from '../dates';
import { memoise } from '../memoise';
import { looksLikeRange } from '../range';
import { isUnit } from '../units/recognise';
import { isFlagMark, isTextResult, splitValue } from '../value';
import type { Field, Kind } from './types';

export const DIGIT = /[\d०-९]/;

export const PLAIN_NUMBER = /^\d+(?:[.,]\d+)?$/;
const PLAIN_RANGE = /^\d+(?:[.,]\d+)? ?[-–~] ?\d+(?:[.,]\d+)?$/;
const TIME_OF_DAY = /^[\s,()à@-]*(?:\d\d?[:h]\d\d(?::\d\d)? ?(?:[ap]m)?(?: ?[a-z]{1,4}\.?)?)?\)?$/i;
/** "2 hours" and "24 h" tell how a sample was taken. No result is given in hours. */
export const HOURS =
  /\b(?:[1-3]|12|24) ?(?:h|[hH](?:rs?|ours?|eures?|oras?|RS?|OURS?|ORAS?)|Std)\b/;
const MAX_WORDS_LENGTH = 30;
const MAX_FIGURES_LENGTH = 70;

const unbracketed = (text: string): string => text.replace(/^\((.*)\)$/, '$1');

export function unitInside(value: string): string {
  return PLAIN_NUMBER.test(value) ? '' : (splitValue(unbracketed(value))?.unit ?? '');
}

function isDate(text: string): boolean {
  const [date] = findDates(text);
  return date !== undefined && date.start <= 1 && TIME_OF_DAY.test(text.slice(date.end));
}

function kindOfWords(text: string): Kind {
  if (text.length > MAX_WORDS_LENGTH) return 'text';
  if (isFlagMark(text)) return 'mark';
  if (isTextResult(text)) return 'finding';
  return isUnit(text) ? 'unit' : 'text';
}

function kindOfFigures(text: string): Kind {
  if (text.length > MAX_FIGURES_LENGTH || HOURS.exec(text)?.[0] === unbracketed(text))
    return 'text';
  if (PLAIN_RANGE.test(text)) return 'range';
  if (isUnit(text)) return 'unit';
  const value = splitValue(unbracketed(text));
  if (value && (value.unit === '' || isUnit(value.unit)))
    return value.comparator ? 'limit' : 'number';
  if (isDate(text)) return 'date';
  if (looksLikeRange(text)) return 'range';
  if (value) return value.comparator ? 'limit' : 'number';
  return isTextResult(text) ? 'finding' : 'text';
}

const kindOfText = memoise((text) => (DIGIT.test(text) ? kindOfFigures(text) : kindOfWords(text)));

export function kindOf(text: string): Kind {
  return PLAIN_NUMBER.test(text) ? 'number' : kindOfText(text);
}

type OfKind = Pick<Field, 'kind'>;

export const couldBeValue = ({ kind }: OfKind): boolean =>
  kind === 'number' || kind === 'limit' || kind === 'finding';

export const couldBeRange = ({ kind }: OfKind): boolean =>
  kind === 'range' || kind === 'limit' || kind === 'finding';

export const isFigure = (field: OfKind): boolean => field.kind === 'range' || couldBeValue(field);
