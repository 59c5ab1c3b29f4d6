import type { LabImport } from '@/db/sourceDocuments';
import type { IsoDate } from '@/domain/calendar';
import type { LabReading } from '@/domain/labs/types';
import { formatRange, formatResult } from '@/locales/labResults';
import type { Wording } from '@/locales/wording';

export const decimalMark = ({ format }: Wording): string => format.number(0.5, 1).charAt(1);

/** "Range 70–99" or "No lab range". */
export function describeRange(reading: LabReading, wording: Wording): string {
  const range = formatRange(reading, wording);
  return range === null ? wording.t('labs.noRange') : wording.t('labs.range', { range });
}

/** As "1020" or "1.02", because "1,020" and "1.020" are the very forms being asked about. */
export function formatUnmistakably(reading: LabReading, wording: Wording): string {
  const number = (value: number): string => String(value).replace('.', decimalMark(wording));
  const plain = { ...wording, format: { ...wording.format, number } };
  const range = formatRange(reading, plain);
  return formatResult(reading, plain) + (range === null ? '' : ` (${range})`);
}

/** One date, or the span of several that are given oldest first. */
export function formatDates(dates: readonly IsoDate[], { t, format }: Wording): string {
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return t('labs.review.noDate');
  return first === last
    ? format.date(first, 'long')
    : `${format.date(first)} – ${format.date(last)}`;
}

export function describeImport({ kind, resultCount }: LabImport, { t }: Wording): string {
  return `${t('labs.reports.values', { count: resultCount })} · ${t(`documents.kinds.${kind}`)}`;
}
