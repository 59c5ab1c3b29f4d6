import { memoise } from './memoise';
import { parseNumber } from './numbers';
import { splitRange, writeRange, type RangeParts } from './range';
import { tidy } from './text';
import type { PrintedRow } from './types';
import { isSameUnit, isUnit } from './units/recognise';
import { splitValue, type ValueParts } from './value';

/** A row with each thing in its own place, wherever it was printed. No number is read yet. */
export interface SortedCells {
  row: PrintedRow;
  name: string;
  /** Null for a result in words. */
  value: ValueParts | null;
  unit: string;
  range: RangeParts | null;
  rangeText: string;
}

const FOOTNOTE_MARKS = /^[*★☆△▲▽▼⚠●†‡• ]+|[*†‡¹²³⁰-⁹: ]+$/g;
const PLACEHOLDER = /^(?:[-–—/.]+|n\/?a|null|none)$/i;
const CALCULATED_NOTE = / ?\(calc\.?\)$/i;
/** German reports write "up to 116" as "- 116". */
const OPEN_START = /^[-–] (?=\d)/;
const NAME_THEN_UNIT = [/^(.+?) ?[([]([^()[\]]+)[)\]]$/, /^(.+?),? (?:(?:in|en) )?(\S+)$/];
/** Short units are also abbreviations, as in "Magnesium (Mg)", so a name gives up only these. */
const UNMISTAKABLE_UNIT = /[/%]|^(?:f[lL]|pg|s|sec|mm|mmHg|COI|[µμu]m?[3³])$/;

function cellText(cell = ''): string {
  const text = tidy(cell);
  return PLACEHOLDER.test(text) ? '' : text;
}

/** "Glucose (mg/dL)" is a name and a unit. The unit is empty when the name holds none. */
export const splitName = memoise((printed): { name: string; unit: string } => {
  const whole = tidy(printed).replace(FOOTNOTE_MARKS, '');
  for (const pattern of NAME_THEN_UNIT) {
    const [, name, unit] = pattern.exec(whole) ?? [];
    if (name && unit && UNMISTAKABLE_UNIT.test(unit) && isUnit(unit)) return { name, unit };
  }
  return { name: whole, unit: /^%|%$/.test(whole) ? '%' : '' };
});

function mayBeEqual(inText: string | null, stated = ''): boolean {
  const { value } = parseNumber(stated, 'point') ?? {};
  const readings = [parseNumber(inText ?? '', 'point'), parseNumber(inText ?? '', 'comma')];
  return readings.some((reading) => reading !== null && reading.value === value);
}

/** Bounds given on their own count for more than the text, which can still make them strict. */
function statedRange(row: PrintedRow, inText: RangeParts | null): RangeParts | null {
  const low = row.low ? splitValue(row.low) : null;
  const high = row.high ? splitValue(row.high) : null;
  if (!low && !high) return null;
  return {
    low: low?.number ?? null,
    high: high?.number ?? null,
    lowStrict:
      low?.comparator === '>' || (!!inText?.lowStrict && mayBeEqual(inText.low, low?.number)),
    highStrict:
      high?.comparator === '<' || (!!inText?.highStrict && mayBeEqual(inText.high, high?.number)),
    unit: high?.unit || low?.unit || '',
  };
}

export function sortCells(row: PrintedRow): SortedCells {
  const value = splitValue(row.value);
  const printedRange = cellText(row.range);
  const inText = splitRange(printedRange.replace(OPEN_START, '≤'));
  // Nadilo's export states every bound that it has, so its text is not read for more.
  const range = statedRange(row, inText) ?? (row.biomarkerId === undefined ? inText : null);
  const rangeUnit = range?.unit ?? '';

  const ownUnit = cellText(row.unit) || value?.unit;
  const named = splitName(row.name);
  const unit = (ownUnit || named.unit || rangeUnit).replace(CALCULATED_NOTE, '');
  // A range in another unit can't judge the value. Its text is kept, with that unit.
  const isForeign = isUnit(rangeUnit) && isUnit(unit) && !isSameUnit(rangeUnit, unit);
  const writtenRange = range ? `${writeRange(range)} ${isForeign ? rangeUnit : ''}`.trim() : '';
  return {
    row,
    name: named.name,
    value,
    unit,
    range: isForeign ? null : range,
    rangeText: printedRange || writtenRange,
  };
}
