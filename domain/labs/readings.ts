import type { SortedCells } from './cells';
import { decimalsOf, inferNumberStyle, isAmbiguousNumber, parseNumber } from './numbers';
import { NO_BOUNDS, numbersOf, readBounds } from './range';
import { tidy } from './text';
import type { LabReading, NumberStyle } from './types';
import { isSameUnit } from './units/recognise';

/** More decimals than any instrument gives are a computer's, and only a few are worth showing. */
const MAX_PRINTED_DECIMALS = 8;
const SHOWN_DIGITS = 4;

export function numbersIn({ value, range }: SortedCells): string[] {
  return [...(value ? [value.number] : []), ...(range ? numbersOf(range) : [])];
}

function shownDecimals(value: number, decimals: number): number {
  if (decimals <= MAX_PRINTED_DECIMALS) return decimals;
  return Math.min(decimalsOf(Number(value.toPrecision(SHOWN_DIGITS))), MAX_PRINTED_DECIMALS);
}

function readInStyle(cells: SortedCells, style: NumberStyle): LabReading {
  const number = cells.value && parseNumber(cells.value.number, style);
  return {
    value: number?.value ?? null,
    decimals: number ? shownDecimals(number.value, number.decimals) : 0,
    comparator: cells.value?.comparator ?? null,
    textValue: number ? null : tidy(cells.row.value),
    unit: cells.unit,
    rangeText: cells.rangeText || null,
    ...((cells.range && readBounds(cells.range, style)) ?? NO_BOUNDS),
  };
}

/** Cells in a microlitre are counted whole, so the mark in "6,100 /cumm" groups thousands. */
function styleOfCount(number: string, unit: string): NumberStyle | null {
  if (!isSameUnit(unit, '/µL')) return null;
  return number.includes(',') ? 'point' : 'comma';
}

/** One reading, or one in each style when neither the row nor its document settles a number. */
export function possibleReadings(
  cells: SortedCells,
  documentStyle: NumberStyle | null,
): [LabReading, ...LabReading[]] {
  const numbers = numbersIn(cells);
  const ambiguous = numbers.find(isAmbiguousNumber);
  if (!ambiguous) return [readInStyle(cells, 'point')];
  const style =
    cells.row.numberStyle ??
    styleOfCount(ambiguous, cells.unit) ??
    inferNumberStyle(numbers) ??
    documentStyle;
  if (style) return [readInStyle(cells, style)];
  return [readInStyle(cells, 'point'), readInStyle(cells, 'comma')];
}
