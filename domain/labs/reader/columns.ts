import type { Cell } from '@/domain/documents/types';
import { dateRole, findDates } from '../dates';
import { settleByContents } from './columnContents';
import type { Column, Role, Strip } from './types';
import { headingRole } from './words';

export const AFTER_VALUE: Role[] = ['unit', 'range', 'low', 'high', 'target', 'previous'];

const indexOfRole = (columns: Column[], role: Role): number =>
  columns.findIndex((column) => column.role === role);
const has = (columns: Column[], role: Role): boolean => indexOfRole(columns, role) !== -1;

function toColumn({ text, left, right }: Cell): Column {
  const date = findDates(text)[0]?.text;
  const role = headingRole(text);
  if (date) return { left, right, date, role: role === 'previous' ? role : 'value' };
  return {
    left,
    right,
    role: role === 'date' && dateRole(text) === 'reported' ? 'reportDate' : role,
  };
}

/** Some roles depend on what other columns there are. */
function roleInContext({ role, date }: Column, index: number, columns: Column[]): Role {
  const undated = columns.filter((column) => !column.date);
  if (date && has(undated, 'value')) return 'previous';
  if (
    (role === 'date' || role === 'unknown') &&
    columns[index - 1]?.role === 'previous' &&
    has(columns.slice(0, index), 'value') &&
    !has(columns.slice(index), 'value')
  ) {
    return 'previous';
  }
  if (role === 'target' && !has(columns, 'range')) return 'range';
  // "Low | Normal | High" sorts the values themselves.
  const [low, high] = [indexOfRole(columns, 'low'), indexOfRole(columns, 'high')];
  const sortsValues = low !== -1 && high === low + 2 && !has(columns, 'value');
  return sortsValues && index >= low && index <= high ? 'value' : role;
}

/** Many reports head only the range and the earlier results. The value lies somewhere before them. */
function withValueColumn(columns: Column[]): Column[] {
  const next = columns.find(({ role }) => AFTER_VALUE.includes(role));
  if (!next || has(columns, 'value')) return columns;
  const before = columns.filter((column) => column.left < next.left && column.role !== 'unknown');
  const left = Math.max(before.at(-1)?.right ?? 0, next.left / 2);
  const value: Column = { role: 'value', left, right: (left + next.left) / 2 };
  return [...before, value, ...columns.slice(columns.indexOf(next))];
}

/** The names may have no heading, or the panel's title for one. */
function withNameColumn(columns: Column[]): Column[] {
  const [first, ...rest] = columns;
  if (!first || has(columns, 'name')) return columns;
  if (first.role === 'unknown') return [{ ...first, role: 'name' }, ...rest];
  return [{ role: 'name', left: 0, right: first.left / 2 }, ...columns];
}

export function toColumns(headings: Cell[], body: Strip[]): Column[] {
  const columns = headings.map(toColumn);
  const settled = columns.map((column, index) => ({
    ...column,
    role: roleInContext(column, index, columns),
  }));
  return withNameColumn(withValueColumn(settleByContents(settled, body)));
}
