import { readLatestResults, readPreviousResults, readResultsByIds } from '@/db/labResults';
import { listMedications } from '@/db/medications';
import { addDays, eachDay, type IsoDate } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import type { SectionName } from '@/domain/handout/types';
import type { LabResult } from '@/domain/labs/types';
import { isCurrent } from '@/domain/prepare/medications';
import type { Medication, PrepDoc } from '@/domain/prepare/types';
import { BASELINE_WINDOW_DAYS } from '@/domain/reads/baseline';
import type { Trend } from '@/domain/reads/trends';
import type { Services } from '@/services/types';
import { loadTrends } from '../reads/ninetyDayLook';

export interface LabWithPrevious {
  result: LabResult;
  previous: LabResult | undefined;
}

/** All that a handout shows. Notes and the cycle are not among it. */
export interface HandoutRecords {
  doc: PrepDoc;
  date: IsoDate;
  labs: LabWithPrevious[];
  medications: Medication[];
  trends: Trend[];
  trendDays: IsoDate[];
}

/** The newest day first, and each day's results as its report lists them, which keeps panels together. */
function inReportOrder(newestFirst: LabResult[]): LabResult[] {
  const days = groupBy(newestFirst, ({ collectedOn }) => collectedOn);
  return [...days.values()].flatMap((results) => results.reverse());
}

/** The results that the saved result was made from, or else the latest of each biomarker. */
async function loadLabs({ db }: Services, doc: PrepDoc): Promise<LabWithPrevious[]> {
  const chosen = await readResultsByIds(db, doc.inputIds);
  const results = inReportOrder(chosen.length > 0 ? chosen : await readLatestResults(db));
  const ids = results.map(({ id }) => id);
  const previous = await readPreviousResults(db, ids);
  return results.map((result) => ({ result, previous: previous.get(result.id) }));
}

/** All that is taken now, since part of the list would mislead, and any others that were reviewed. */
async function loadMedications(
  { db }: Services,
  doc: PrepDoc,
  date: IsoDate,
): Promise<Medication[]> {
  return (await listMedications(db)).filter(
    (medication) => isCurrent(medication, date) || doc.inputIds.includes(medication.id),
  );
}

export async function loadRecords(
  services: Services,
  date: IsoDate,
  doc: PrepDoc,
  sections: SectionName[],
): Promise<HandoutRecords> {
  const [from, to] = [addDays(date, -2 * BASELINE_WINDOW_DAYS), addDays(date, -1)];
  return {
    doc,
    date,
    labs: sections.includes('labs') ? await loadLabs(services, doc) : [],
    medications: sections.includes('medications') ? await loadMedications(services, doc, date) : [],
    trends: sections.includes('trends') ? await loadTrends(services, from, to) : [],
    trendDays: eachDay(from, to),
  };
}

export function idsOf({ doc, labs, medications }: HandoutRecords): string[] {
  const results = labs.flatMap(({ result, previous }) =>
    previous ? [result, previous] : [result],
  );
  return [doc, ...results, ...medications].map(({ id }) => id);
}
