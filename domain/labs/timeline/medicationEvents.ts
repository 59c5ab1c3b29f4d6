import type { IsoDate } from '@/domain/calendar';
import type { Medication } from '@/domain/prepare/types';

interface MedicationEvent {
  date: IsoDate;
  name: string;
  kind: 'started' | 'stopped';
}

/** The starts and stops between the first point and the last, oldest first like the points. */
export function medicationEvents(
  medications: readonly Medication[],
  points: readonly { date: IsoDate }[],
): MedicationEvent[] {
  const [from = '', to = ''] = [points[0]?.date, points.at(-1)?.date];
  const isShown = (date: IsoDate | null): date is IsoDate =>
    date !== null && date >= from && date <= to;

  const events: MedicationEvent[] = [];
  for (const { name, startedOn, stoppedOn } of medications) {
    if (isShown(startedOn)) events.push({ date: startedOn, name, kind: 'started' });
    if (isShown(stoppedOn)) events.push({ date: stoppedOn, name, kind: 'stopped' });
  }
  return events.sort((a, b) => a.date.localeCompare(b.date));
}
