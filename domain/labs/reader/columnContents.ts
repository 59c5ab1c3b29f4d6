import { gapBetween } from '@/domain/documents/spans';
import { splitName } from '../cells';
import { couldBeValue } from './kinds';
import { placeUnderHeadings } from './placeUnderHeadings';
import type { Column, Field, Strip } from './types';
import { isKnown } from './words';

/** A few lines show what a column holds. Later ones may belong to something else. */
const SAMPLE_LINES = 8;

const isName = ({ text }: Field): boolean => isKnown(splitName(text).name);

/** "1, 2, 3" down a column numbers the rows. */
const countsUp = (fields: Field[]): boolean =>
  fields.length > 1 &&
  fields.every(({ text }, index) => Number(text) === Number(fields[0]?.text) + index);

function holdsValues(fields: Field[]): boolean {
  const numbers = fields.filter(({ kind }) => kind === 'number');
  return numbers.length * 2 > fields.length && !countsUp(numbers);
}

function sampleOf(strips: Strip[]): Strip[] {
  return strips
    .slice(0, SAMPLE_LINES * 2)
    .filter(({ line, fields }) => line.cells.length > 1 && fields.some(couldBeValue))
    .slice(0, SAMPLE_LINES);
}

function contentsOf(columns: Column[], strips: Strip[]): Field[][] {
  const sample = sampleOf(strips).flatMap(({ fields }) => fields);
  const nearest = sample.map((field) => {
    const gaps = columns.map((column) => gapBetween(field, column));
    return gaps.indexOf(Math.min(...gaps));
  });
  return columns.map((_, index) => sample.filter((_field, at) => nearest[at] === index));
}

/** Whether the names before a column have a value column of their own. */
function isServed(columns: Column[], index: number): boolean {
  const start = columns.findLastIndex(({ role }, at) => at < index && role === 'name');
  const end = columns.findIndex(({ role }, at) => at > index && role === 'name');
  const own = columns.slice(start + 1, end === -1 ? undefined : end);
  return own.some(({ role }) => role === 'value');
}

/** Where a heading is unfamiliar, or misleads as "Observation" can, the cells under it decide. */
export function settleByContents(columns: Column[], strips: Strip[]): Column[] {
  const open = columns.filter(({ role }) => role === 'unknown' || role === 'name');
  if (open.length === 1 && open[0]?.role === 'name') return columns;

  const contents = contentsOf(columns, strips);
  const named = columns.map((column, index): Column => {
    const fields = contents[index] ?? [];
    if (!open.includes(column)) return column;
    if (holdsValues(fields)) return { ...column, role: 'unknown' };
    return fields.filter(isName).length * 2 > fields.length ? { ...column, role: 'name' } : column;
  });
  return named.map((column, index): Column => {
    const isValue =
      index > 0 &&
      column.role === 'unknown' &&
      holdsValues(contents[index] ?? []) &&
      !isServed(named, index);
    return isValue ? { ...column, role: 'value' } : column;
  });
}

/** Headings may be centred over cells that are not. A column reaches to where most of its cells lie. */
export function widenToContents(columns: Column[], strips: Strip[]): Column[] {
  if (columns.length === 0) return columns;
  const placed = sampleOf(strips).flatMap((strip) => placeUnderHeadings(strip, columns));
  return columns.map((column) => {
    const own = placed.filter((field) => field.column === column).sort((a, b) => a.left - b.left);
    const usual = own[Math.floor(own.length / 2)];
    if (!usual || own.length < 2) return column;
    const [left, right] = [Math.min(column.left, usual.left), Math.max(column.right, usual.right)];
    return { ...column, left, right };
  });
}
