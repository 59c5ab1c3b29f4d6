import { overlaps, spacing } from '@/domain/documents/spans';
import type { Cell } from '@/domain/documents/types';
import { dateRole, findDates } from '../dates';
import type { Column, Field, Role, Strip } from './types';
import { headingRole, isKnown } from './words';

/** The lines of one heading are at most this many text heights apart. */
const MAX_SPACING = 2.2;

const MAIN_ROLES: Role[] = ['name', 'value', 'unit', 'range', 'high', 'target', 'previous'];
const AFTER_VALUE: Role[] = ['unit', 'range', 'low', 'high', 'target', 'previous'];

const isHeadingField = ({ kind, text }: Field): boolean =>
  kind === 'date' || headingRole(text) !== 'unknown';

/** In "Collected | 04/01/2026" the date is the answer to a label, and heads no column. */
function isAnswer(field: Field, before?: Field): boolean {
  if (field.kind !== 'date' || before?.kind !== 'text') return false;
  return headingRole(before.text) === 'date' || dateRole(before.text) !== null;
}

function couldBeHeading({ fields }: Strip): boolean {
  if (fields.some(({ kind }) => kind === 'number' || kind === 'limit' || kind === 'range'))
    return false;
  if (fields.filter(isHeadingField).length * 2 < Math.max(1, fields.length)) return false;
  return !fields.some((field, index) => isAnswer(field, fields[index - 1]) || isKnown(field.text));
}

/** Puts the words of an upper line before those that stand under them. */
function stack(upper: Cell[], lower: Cell[]): Cell[] {
  const stacked = lower.map((cell) => {
    const above = upper.filter((other) => overlaps(cell, other));
    const widest = above.find((other) =>
      lower.every((rival) => rival === cell || !overlaps(rival, other)),
    );
    return {
      ...cell,
      text: [...above, cell].map(({ text }) => text).join(' '),
      left: Math.min(cell.left, widest?.left ?? Infinity),
      right: Math.max(cell.right, widest?.right ?? -Infinity),
    };
  });
  const alone = upper.filter((cell) => !lower.some((other) => overlaps(cell, other)));
  return [...alone, ...stacked].sort((a, b) => a.left - b.left);
}

function toColumn({ text, left, right }: Cell): Column {
  const date = findDates(text)[0]?.text;
  const role = headingRole(text);
  return { left, right, date, role: date && role !== 'previous' ? 'value' : role };
}

/** Settles the roles that depend on what other columns there are. */
function inContext(column: Column, columns: Column[]): Column {
  const has = (role: Role): boolean => columns.some((other) => other.role === role && !other.date);
  if (column.role === 'value' && column.date && has('value'))
    return { ...column, role: 'previous' };
  if (column.role === 'target' && !has('range')) return { ...column, role: 'range' };
  // "Low | Normal | High" with no other place for the value sorts the values themselves.
  const sortsValues =
    has('low') && has('high') && has('range') && !columns.some(({ role }) => role === 'value');
  return sortsValues && /low|high/.test(column.role) ? { ...column, role: 'value' } : column;
}

/** Many reports head only the range and the earlier results. The value lies somewhere before them. */
function withValueColumn(columns: Column[]): Column[] {
  const next = columns.find(({ role }) => AFTER_VALUE.includes(role));
  if (!next || columns.some(({ role }) => role === 'value')) return columns;
  const before = columns.filter((column) => column.left < next.left && column.role !== 'unknown');
  const left = Math.max(before.at(-1)?.right ?? 0, next.left / 2);
  const value: Column = { role: 'value', left, right: left + (next.left - left) * 0.9 };
  return [...before, value, ...columns.slice(columns.indexOf(next))];
}

/** The names may have no heading, or the panel's title for one. */
function withNameColumn(columns: Column[]): Column[] {
  const [first, ...rest] = columns;
  if (!first || columns.some(({ role }) => role === 'name')) return columns;
  if (first.role === 'unknown') return [{ ...first, role: 'name' }, ...rest];
  return [{ role: 'name', left: 0, right: first.left / 2 }, ...columns];
}

/** The heading that starts at a line, and how many lines it takes. Null when none does. */
export function headingAt(
  strips: Strip[],
  start: number,
): { columns: Column[]; length: number } | null {
  let cells: Cell[] = [];
  let end = start;
  for (let strip = strips[end]; strip && couldBeHeading(strip); strip = strips[end]) {
    const above = end > start && strips[end - 1];
    if (above && (spacing(above.line, strip.line) > MAX_SPACING || end - start > 3)) break;
    cells = stack(cells, strip.fields);
    end += 1;
  }
  const columns = cells.map(toColumn);
  const mainRoles = MAIN_ROLES.filter((role) => columns.some((column) => column.role === role));
  if (mainRoles.length < 2 || isTitle(strips, start, end)) return null;
  const settled = columns.map((column) => inContext(column, columns));
  return { columns: withNameColumn(withValueColumn(settled)), length: end - start };
}

/** "Test results" above a heading is no part of it. A wrapped "Previous" or "Reference" is. */
function isTitle(strips: Strip[], start: number, end: number): boolean {
  const [first, second] = strips.slice(start, end);
  if (!first || !second || spacing(first.line, second.line) < 1) return false;
  const roles = first.fields.map(({ text }) => headingRole(text));
  if (roles.length === 1) return !roles.some((role) => AFTER_VALUE.includes(role));
  return first.line.cells.some(({ text }) => text.includes(':'));
}
