import { gapBetween } from '@/domain/documents/spans';
import type { Column, Field, Kind, PlacedField, Role, Strip } from './types';

/**
 * Headings may be centred over figures that are not, so the nearest one can be the wrong one.
 * These costs weigh against distance, and like it are in text heights.
 */
const UNEXPECTED_KIND = 12;
const LONE_BOUND = 3;
const SHARED_COLUMN = 5;
const SIDE_COLUMN = 2;

const EXPECTED_KINDS: Record<Role, Kind[]> = {
  name: ['text', 'unit', 'mark'],
  code: ['text', 'number', 'range', 'unit', 'mark'],
  value: ['number', 'limit', 'finding', 'unit', 'mark', 'text'],
  previous: ['number', 'limit', 'finding', 'unit', 'mark', 'text', 'date'],
  unit: ['unit', 'text'],
  range: ['range', 'limit', 'finding', 'unit', 'mark', 'text'],
  target: ['range', 'limit', 'unit', 'text'],
  low: ['number', 'limit', 'mark'],
  high: ['number', 'limit', 'mark'],
  flag: ['mark', 'text'],
  date: ['date', 'text'],
  reportDate: ['date', 'text'],
  method: ['text'],
  specimen: ['text'],
  other: ['text', 'number', 'mark'],
  unknown: ['text', 'number', 'range', 'limit', 'unit', 'mark', 'date'],
};
const SIDE_ROLES: Role[] = ['previous', 'target', 'code', 'other', 'unknown'];

/** A way to place the fields so far, with the last of them in `column`. */
interface Placing {
  cost: number;
  column: Column;
  before?: Placing;
}

function costOf(field: Field, column: Column, textHeight: number): number {
  const distance = Math.max(0, gapBetween(field, column)) / textHeight;
  // Right under the range's heading, a plain number is one of its bounds.
  if (field.kind === 'number' && column.role === 'range' && distance === 0) return LONE_BOUND;
  if (!EXPECTED_KINDS[column.role].includes(field.kind)) return distance + UNEXPECTED_KIND;
  return distance > 0 && SIDE_ROLES.includes(column.role) ? distance + SIDE_COLUMN : distance;
}

/** A unit, a mark or a label goes with the figure beside it. Other fields usually have a column each. */
function goTogether(first: Field, second: Field): boolean {
  const isLabel =
    first.kind === 'text' && first.partOf !== undefined && first.partOf === second.partOf;
  return isLabel || isAside(first) || isAside(second);
}

const isAside = ({ kind }: Field): boolean => kind === 'unit' || kind === 'mark';

/** Gives each field a column, keeping their order, at the least total cost. */
function cheapestColumns({ fields, line }: Strip, columns: Column[]): Column[] {
  let placings: Placing[] = [];
  fields.forEach((field, position) => {
    const previous = fields[position - 1];
    const sharing = previous && !goTogether(previous, field) ? SHARED_COLUMN : 0;
    let cheapestToLeft: Placing | undefined;
    placings = columns.map((column, index) => {
      const own = costOf(field, column, line.height);
      const [same, toLeft] = [placings[index], cheapestToLeft];
      if (!same) return { cost: own, column };
      if (!toLeft || same.cost < toLeft.cost) cheapestToLeft = same;
      return toLeft && toLeft.cost <= same.cost + sharing
        ? { cost: toLeft.cost + own, column, before: toLeft }
        : { cost: same.cost + sharing + own, column, before: same };
    });
  });

  const chosen: Column[] = [];
  let placing = placings.sort((a, b) => a.cost - b.cost)[0];
  for (; placing; placing = placing.before) chosen.unshift(placing.column);
  return chosen;
}

/** Whether each column has one field: right under it, or between bars, which need not line up. */
function fillsEachColumn({ fields, line }: Strip, columns: Column[]): boolean {
  if (fields.length !== columns.length) return false;
  if (line.cells[0]?.text.includes('|')) return true;
  return fields.every(
    (field, index) => columns[index] && costOf(field, columns[index], line.height) === 0,
  );
}

export function placeUnderHeadings(strip: Strip, columns: Column[]): PlacedField[] {
  const chosen = fillsEachColumn(strip, columns) ? columns : cheapestColumns(strip, columns);
  return strip.fields.map((field, index) => ({
    role: chosen[index]?.role ?? 'unknown',
    column: chosen[index],
    date: chosen[index]?.date,
    ...field,
  }));
}
