import { dateFromParts, type IsoDate } from '@/domain/calendar';
import { specimenIn } from '../specimen';
import type { PrintedRow } from '../types';
import { isUnit } from '../units/recognise';

export type ValueCells = Pick<PrintedRow, 'value' | 'unit' | 'numberStyle'>;
export type RangeCells = Pick<PrintedRow, 'range' | 'low' | 'high'>;
export type DateCells = Pick<PrintedRow, 'dates' | 'doubts'>;

/** The day as the laboratory wrote it. Moving it to another zone could make it another day. */
export function dayOfTimestamp(timestamp = ''): IsoDate | null {
  const [, year, month, day] = /^\s*((?:19|20)\d\d)-?(\d\d)-?(\d\d)/.exec(timestamp) ?? [];
  return year ? dateFromParts(Number(year), Number(month), Number(day)) : null;
}

/** The first collection time that is a date. Failing that, a time of reporting, as a guess. */
export function dateCells(
  collected: (string | undefined)[],
  reported: (string | undefined)[],
): DateCells {
  const certain = dayOfTimestamp(collected.find((time) => dayOfTimestamp(time)));
  if (certain) return { dates: [certain] };
  const guess = dayOfTimestamp(reported.find((time) => dayOfTimestamp(time)));
  return guess ? { dates: [guess], doubts: ['guessedDate'] } : { dates: [] };
}

/** A record's own numbers have a decimal point, and UCUM writes "1" for no unit. */
export function quantityCells(value: string, unit = ''): ValueCells {
  return { value, unit: unit === '1' ? '' : unit, numberStyle: 'point' };
}

/** A bound keeps its unit, so that a range in another unit than the value's is noticed. */
export function boundCell(value: string | undefined, unit = ''): string | undefined {
  return value && isUnit(unit) ? `${value} ${unit}` : value;
}

const rangeAsText = ({ range, low, high }: RangeCells): string =>
  range || (low && high ? `${low} – ${high}` : `${low ? '≥' : '≤'}${low || high}`);

/** The only range, or the only one coded as normal. Several others are kept as text alone. */
export function rangeCells(ranges: (RangeCells & { isNormal: boolean })[]): RangeCells {
  const given = ranges.filter(({ range, low, high }) => range || low || high);
  const normal = given.filter(({ isNormal }) => isNormal);
  const [first, ...rivals] = normal.length > 0 ? normal : given;
  if (!first) return {};
  const texts = new Set([first, ...rivals].map(rangeAsText));
  if (texts.size > 1) return { range: [...texts].join('; ') };
  const { range, low, high } = first;
  return { range, low, high };
}

/** The first of the texts that names a specimen. */
export function specimenCell(texts: (string | undefined)[]): string | undefined {
  return texts.find((text) => text && specimenIn(text));
}
