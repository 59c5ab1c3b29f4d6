import type { IsoDate } from '@/domain/calendar';
import type { PrintedDate } from './printedDates';
import type { Result } from './results';

/** A result's own line says most about its date, then its column's heading, then the page. */
export function dateOfResult(
  { row, value }: Result,
  onPage?: PrintedDate,
): PrintedDate | undefined {
  const { date: onLine, columnDates } = row.main;
  if (onLine?.role === 'collected') return onLine;
  // The only date in a heading may be that of the analysis.
  if (onPage?.role === 'collected' && columnDates.length < 2) return onPage;
  return value.date ? { text: value.date, role: 'collected' } : (onLine ?? onPage);
}

/** Beside the column of the report's own collection date, other dated columns hold earlier results. */
export function isEarlierResult(
  { row, value }: Result,
  onPage: PrintedDate | undefined,
  daysOf: (text: string) => IsoDate[],
): boolean {
  if (!value.date || onPage?.role !== 'collected') return false;
  const isCurrent = (date: string): boolean => daysOf(date)[0] === daysOf(onPage.text)[0];
  return !isCurrent(value.date) && row.main.columnDates.some(isCurrent);
}
