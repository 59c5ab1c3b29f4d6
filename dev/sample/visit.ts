import { readLatestResults } from '@/db/labResults';
import { savePrepDoc } from '@/db/prepDocs';
import { addDays } from '@/domain/calendar';
import type { Services } from '@/services/types';
import { timestamp, today } from '@/workflows/time';

export const SAMPLE_VISIT_REASON = 'Tired most afternoons since the autumn';

/** A saved Visit Prep to make a handout from. It draws on the labs, so those come first. */
export async function fillVisit(services: Services): Promise<void> {
  const labs = await readLatestResults(services.db);
  await savePrepDoc(services.db, {
    id: services.cipher.newId(),
    kind: 'visit',
    inputIds: labs.map(({ id }) => id),
    visitOn: addDays(today(services), 5),
    subject: SAMPLE_VISIT_REASON,
    output:
      'Tiredness has come on most afternoons for a few months. A few of the latest results are outside their lab range, and the rest are inside it.',
    questions: [
      'Could any of these results explain the tiredness?',
      'Which tests should be repeated, and when?',
      'Is there anything that I should watch for in the meantime?',
    ],
    language: 'en',
    aiGenerated: true,
    createdAt: timestamp(services),
  });
}
