import type { IsoDate } from '@/domain/calendar';
import { dateOf } from './draft';
import { reviseRows, type ReviewRow } from './rows';

export const wasUndated = ({ original }: ReviewRow): boolean =>
  original.doubts.includes('missingDate');

/** Until its day order is known, a row has no one date to confirm. */
export const hasGuessedDate = ({ original, edits }: ReviewRow): boolean =>
  original.doubts.includes('guessedDate') && original.collectedOn !== null && !edits.date;

export function setAllDates(rows: ReviewRow[], date: IsoDate): ReviewRow[] {
  return reviseRows(rows, () => ({ date }));
}

export function setMissingDates(rows: ReviewRow[], date: IsoDate): ReviewRow[] {
  return reviseRows(rows, (row) => (wasUndated(row) ? { date } : null));
}

export function confirmGuessedDates(rows: ReviewRow[]): ReviewRow[] {
  return reviseRows(rows, (row) => {
    const date = dateOf(row);
    return date && hasGuessedDate(row) ? { date } : null;
  });
}

/** A document has one day order, so `choice` picks from the `dateChoices` of every row. */
export function chooseDayOrder(rows: ReviewRow[], choice: number): ReviewRow[] {
  return reviseRows(rows, ({ original }) => {
    const date = original.dateChoices[choice];
    return date ? { date } : null;
  });
}
