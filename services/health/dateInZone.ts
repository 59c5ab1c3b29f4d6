import { dateFromParts, type IsoDate } from '@/domain/calendar';

/** Making a format is slow on a phone, and a night has dozens of samples. */
const formats = new Map<string, Intl.DateTimeFormat | null>();

function makeFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
    });
  } catch {
    return null;
  }
}

/** The date at an instant in a zone such as `Asia/Kolkata`. Undefined for an unknown zone. */
export function dateInZone(epochMs: number, zoneName: string): IsoDate | undefined {
  if (!formats.has(zoneName)) formats.set(zoneName, makeFormat(zoneName));
  const [month, day, year] = formats.get(zoneName)?.format(epochMs).split('/').map(Number) ?? [];
  return month && day && year ? (dateFromParts(year, month, day) ?? undefined) : undefined;
}
