import { readLatestResults } from '@/db/labResults';
import { saveMedication } from '@/db/medications';
import { savePrepDoc } from '@/db/prepDocs';
import { addDays } from '@/domain/calendar';
import type { Services } from '@/services/types';
import { timestamp, today } from '@/workflows/time';

export const SAMPLE_VISIT_REASON = 'Tired most afternoons since the autumn';

const MEDICATIONS = [
  { name: 'Atorvastatin', dose: '20 mg', frequency: 'Every evening', from: -620, until: null },
  { name: 'Vitamin D3', dose: '1,000 IU', frequency: 'With breakfast', from: -400, until: null },
  { name: 'Omeprazole', dose: '20 mg', frequency: 'Once a day', from: -300, until: -240 },
];

export async function fillMedications(services: Services): Promise<void> {
  const date = today(services);
  for (const { from, until, ...medication } of MEDICATIONS) {
    await saveMedication(services.db, {
      ...medication,
      id: services.cipher.newId(),
      startedOn: addDays(date, from),
      stoppedOn: until === null ? null : addDays(date, until),
      explanation: null,
    });
  }
}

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
