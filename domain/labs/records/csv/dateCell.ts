import { addDays, type IsoDate } from '@/domain/calendar';
import { readDate } from '@/domain/labs/dates';
import type { DayOrder } from '@/domain/labs/types';
import { dayOfTimestamp } from '../fields';

/** A spreadsheet counts days from here, and saves that count when a cell has lost its format. */
const SPREADSHEET_EPOCH = '1899-12-30';
const DAY_COUNT = /^[3-5]\d{4}(?:[.,]\d+)?$/;

/** A cell that should hold a date may also spell it as digits alone. */
export function readDateCell(cell: string, order: DayOrder | null): IsoDate[] {
  if (DAY_COUNT.test(cell)) return [addDays(SPREADSHEET_EPOCH, parseInt(cell, 10))];
  const day = dayOfTimestamp(cell);
  return day ? [day] : readDate(cell, order);
}
