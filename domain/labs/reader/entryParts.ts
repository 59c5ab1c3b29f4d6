import { isUnit, looksLikeUnit } from '../units/recognise';
import { isTextResult } from '../value';
import { couldBeRange, couldBeValue, DIGIT, isFigure, unitInside } from './kinds';
import type { PrintedDate } from './printedDates';
import type { Band, PlacedField, Role, Value } from './types';
import { hasLetter, headingRole, isRangeLabel } from './words';

/** A range under one of these has only strayed from its own column. */
const BESIDE_RANGE: Role[] = ['value', 'unit', 'flag'];
const WITHOUT_MARKS: Role[] = ['code', 'other', 'specimen', 'method'];

export function unitIn(fields: PlacedField[]): string {
  const start = fields.findIndex(({ role }) => role === 'unit');
  const end = fields.findIndex(({ role }, index) => index > start && role !== 'unit');
  const inColumn = fields
    .slice(0, end === -1 ? undefined : end)
    .filter(({ role, kind }) => role === 'unit' && kind !== 'mark');
  const whole = inColumn.map(({ text }) => text).join(' ');
  if (isUnit(whole)) return whole;
  // The label "Units" has the form of a unit itself.
  const units = fields.filter(({ kind }) => kind === 'unit');
  return (units.find(({ text }) => headingRole(text) !== 'unit') ?? units[0])?.text ?? whole;
}

/** With no figure under "Result", whatever stands there is the value: "2-4", "Normal", "O Rh+". */
export function valueFieldsIn(fields: PlacedField[]): PlacedField[] {
  const inColumn = fields.filter(({ role }) => role === 'value');
  const figures = inColumn.filter(couldBeValue);
  if (figures.length > 0) return figures;
  const isWorded = ({ kind, text }: PlacedField): boolean =>
    kind === 'text' || kind === 'range' || isTextResult(text);
  return inColumn.filter((field) => field !== fields[0] && isWorded(field)).slice(0, 1);
}

export function withUnit(field: PlacedField, fields: PlacedField[]): Value {
  const next = fields.find(({ left, kind }) => left > field.left && kind !== 'mark');
  const isBeside = next?.kind === 'unit' || (next?.kind === 'text' && looksLikeUnit(next.text));
  return { ...field, unit: unitInside(field.text) || (isBeside ? next.text : '') };
}

function isBand(field: PlacedField): boolean {
  const { role, kind, text } = field;
  // A range that can't be read is kept too, so that its row gets marked.
  if (role === 'range')
    return couldBeRange(field) || (kind !== 'unit' && kind !== 'date' && DIGIT.test(text));
  if (role === 'unknown') return couldBeRange(field);
  return kind === 'range' && (BESIDE_RANGE.includes(role) || hasLetter(text));
}

const isLabel = (field: PlacedField): boolean =>
  (field.role === 'range' && field.kind === 'text') ||
  (!isFigure(field) && field.kind !== 'unit' && isRangeLabel(field.text));

export function bandsIn(fields: PlacedField[], hasValue: boolean): Band[] {
  const all = fields.filter(isBand);
  const inColumn = all.filter(({ role }) => role === 'range');
  return (inColumn.length > 0 ? inColumn : all).map((field) => {
    const before = fields[fields.indexOf(field) - 1];
    const isOpen = field.kind === 'number' && before?.text === '-' && before.role === 'range';
    const text = isOpen ? `- ${field.text}` : field.text;
    // "High" between a value and its range is the value's mark.
    const isMark = hasValue && before?.kind === 'mark' && !before.partOf;
    return { ...field, text, label: before && !isMark && isLabel(before) ? before.text : '' };
  });
}

export function markIn(fields: PlacedField[]): string | undefined {
  return fields.find(({ kind, role }) => kind === 'mark' && !WITHOUT_MARKS.includes(role))?.text;
}

/** A date after the figures, with no heading, may be an earlier result's or the day of the analysis. */
export function dateIn(fields: PlacedField[]): PrintedDate | undefined {
  const date = fields.find(({ kind }) => kind === 'date');
  if (!date) return undefined;
  const isCollection = date.role === 'date' || (date.role !== 'reportDate' && date === fields[0]);
  return { text: date.text, role: isCollection ? 'collected' : 'plain' };
}
