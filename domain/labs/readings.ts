import type { SortedCells } from './cells';
import { decimalsOf, inferNumberStyle, isAmbiguousNumber, parseNumber } from './numbers';
import { NO_BOUNDS, numbersOf, readBounds } from './range';
import { tidy } from './text';
import type { LabReading, NumberStyle } from './types';
import { isSameUnit } from './units/recognise';

/** A spreadsheet rewrites values in its own style and leaves ranges as typed, so these can differ. */
export interface Styles {
  values: NumberStyle | null;
  ranges: NumberStyle | null;
}

/** More decimals than any instrument gives are a computer's, and only a few are worth showing. */
const MAX_PRINTED_DECIMALS = 8;
const SHOWN_DIGITS = 4;
const SUSPICIOUS_TIMES_RANGE = 50;

const rangeNumbers = ({ range }: SortedCells): string[] => (range ? numbersOf(range) : []);

export function inferStyles(rows: SortedCells[]): Styles {
  return {
    values: inferNumberStyle(rows.flatMap(({ value }) => value?.number ?? [])),
    ranges: inferNumberStyle(rows.flatMap(rangeNumbers)),
  };
}

function shownDecimals(value: number, decimals: number): number {
  if (decimals <= MAX_PRINTED_DECIMALS) return decimals;
  return Math.min(decimalsOf(Number(value.toPrecision(SHOWN_DIGITS))), MAX_PRINTED_DECIMALS);
}

function read(cells: SortedCells, valueStyle: NumberStyle, rangeStyle: NumberStyle): LabReading {
  const number = cells.value && parseNumber(cells.value.number, valueStyle);
  return {
    value: number?.value ?? null,
    decimals: number ? shownDecimals(number.value, number.decimals) : 0,
    comparator: cells.value?.comparator ?? null,
    textValue: number ? null : tidy(cells.row.value),
    unit: cells.unit,
    rangeText: cells.rangeText || null,
    ...((cells.range && readBounds(cells.range, rangeStyle)) ?? NO_BOUNDS),
  };
}

/** Cells in a microlitre are counted whole, so the mark in "6,100 /cumm" groups thousands. */
function styleOfCount(number: string | undefined, unit: string): NumberStyle | null {
  if (!number || !isSameUnit(unit, '/µL')) return null;
  return number.includes(',') ? 'point' : 'comma';
}

const isFarAboveRange = ({ value, rangeHigh }: LabReading): boolean =>
  value !== null && rangeHigh !== null && value > rangeHigh * SUSPICIOUS_TIMES_RANGE;

/** One reading, or one in each style when neither the row nor its document settles a number. */
export function possibleReadings(
  cells: SortedCells,
  styles: Styles,
): [LabReading, ...LabReading[]] {
  const { row, value, unit } = cells;
  const bounds = rangeNumbers(cells);
  const unsureValue = value && isAmbiguousNumber(value.number) ? value.number : undefined;
  const unsureBound = bounds.find(isAmbiguousNumber);
  if (!unsureValue && !unsureBound) return [read(cells, 'point', 'point')];

  const ofValue = row.numberStyle ?? styleOfCount(unsureValue, unit) ?? styles.values;
  const ofRange =
    styleOfCount(unsureBound, unit) ?? inferNumberStyle(bounds) ?? row.numberStyle ?? styles.ranges;
  const readIn = (style: NumberStyle): LabReading => read(cells, style, ofRange ?? style);
  if (ofValue) return [readIn(ofValue)];
  if (ofRange && !(unsureValue && isFarAboveRange(readIn(ofRange)))) return [readIn(ofRange)];
  return [readIn('point'), readIn('comma')];
}
