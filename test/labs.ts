import { randomUUID } from 'node:crypto';
import { insertResults, toStoredResult } from '@/db/saveLabResults';
import { writeAll } from '@/db/writes';
import { typedCandidate } from '@/domain/labs/candidates';
import type { Services } from '@/services/types';

/** A result as a laboratory would print it. */
export interface Printed {
  name: string;
  value: string;
  unit?: string;
  range?: string;
  on?: string;
  sourceDocId?: string;
  confirmed?: boolean;
}

export function labResult({ on = '2026-12-14', sourceDocId, confirmed = true, ...cells }: Printed) {
  const { dateChoices, readingChoices, doubts, sourceLine, page, ...read } = typedCandidate({
    ...cells,
    dates: [on],
  })!;
  return toStoredResult({
    ...read,
    id: randomUUID(),
    collectedOn: on,
    sourceDocId: sourceDocId ?? null,
    confirmed,
    review: confirmed ? null : { doubts, sourceLine, page },
  });
}

/** Gives the results back as they are stored, with their ids. */
export async function storeLabs({ db }: Pick<Services, 'db'>, ...printed: Printed[]) {
  const results = printed.map(labResult);
  await writeAll(db, insertResults(db, results));
  return results;
}
