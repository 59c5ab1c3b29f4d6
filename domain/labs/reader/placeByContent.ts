import { looksLikeUnit } from '../units/recognise';
import { couldBeRange, couldBeValue, isFigure } from './kinds';
import type { Field, PlacedField, Role } from './types';
import { hasLetter, isKnown } from './words';

const MAX_UNIT_LENGTH = 12;
const ROW_NUMBER = /^\d\d?$/;

/** "Mg" and "pH" have the form of units. */
const isWords = ({ kind, text }: Field): boolean =>
  kind === 'text' ? hasLetter(text) : (kind === 'unit' || kind === 'mark') && isKnown(text);

/** A row number or a test's code can come before the name. */
function nameStart(fields: Field[]): number {
  const start = fields.findIndex(isWords);
  // A name that wraps around its line leaves the row's number next to the value.
  const [first, second, third] = fields;
  if (ROW_NUMBER.test(first?.text ?? '') && second?.kind === 'number' && third) return 1;
  return start > 0 &&
    fields.slice(start).some(couldBeValue) &&
    /^[\d.)-]+$/.test(fields[0]?.text ?? '')
    ? start
    : 0;
}

/** A limit is the value only when no plain number is, or when a range comes before that number. */
function valueIn(figures: Field[]): Field | undefined {
  const number = figures.findIndex(({ kind }) => kind === 'number');
  return number === 0 || number === 1 ? figures[number] : figures.find(couldBeValue);
}

/** Whatever stands between a name and its unit, or with digits before its range, was meant as the value. */
function illegibleValueIn(fields: Field[]): Field | undefined {
  const [name, value, next] = fields;
  if (name?.kind !== 'text' || value?.kind !== 'text' || isKnown(value.text)) return undefined;
  const isInPlace = next?.kind === 'unit' || (next?.kind === 'range' && /^\d/.test(value.text));
  return isInPlace ? value : undefined;
}

/** Without headings, a line reads as a name, then its value, then the rest by their forms. */
export function placeByContent(fields: Field[]): PlacedField[] {
  const start = nameStart(fields);
  const figures = fields.slice(start).filter(isFigure);
  const value = valueIn(figures) ?? illegibleValueIn(fields.slice(start));
  const firstFigure = figures[0] ? fields.indexOf(figures[0]) : fields.length;

  const isOddUnit = ({ text }: Field, index: number): boolean =>
    looksLikeUnit(text) ||
    (fields[index - 1] === value && text.length <= MAX_UNIT_LENGTH && text.includes('/'));

  const roleOf = (field: Field, index: number): Role => {
    if (index < start) return 'other';
    if (field === value || field.kind === 'number') return 'value';
    if (couldBeRange(field)) return 'range';
    if (index < firstFigure)
      return field.kind === 'text' || (index === start && isWords(field)) ? 'name' : 'unknown';
    return isOddUnit(field, index) ? 'unit' : 'unknown';
  };
  return fields.map((field, index) => ({ ...field, role: roleOf(field, index) }));
}
