import { medicationsByIds, saveMedication } from '@/db/medications';
import { savePrepDoc } from '@/db/prepDocs';
import { summariesIn } from '@/domain/ai/context';
import { inputIdsOf, recordsBehind, type MedicationJob, type SummaryJob } from '@/domain/ai/jobs';
import { plainText } from '@/domain/ai/prose';
import type { Writing } from '@/domain/ai/requests';
import type { Language } from '@/domain/language';
import { medicationText } from '@/domain/prepare/medications';
import type { Services } from '@/services/types';
import { timestamp } from '@/workflows/time';
import { callAi, type Watcher } from '../door';

function saveResult(
  services: Services,
  job: SummaryJob | MedicationJob,
  { summary, questions, language }: Writing & { language: Language },
): Promise<void> {
  return savePrepDoc(services.db, {
    ...job.doc,
    id: job.targetId,
    kind: job.kind,
    inputIds: recordsBehind(job),
    output: plainText(summary),
    questions: questions.map(plainText),
    language,
    aiGenerated: true,
    createdAt: timestamp(services),
  });
}

export async function writePrepDoc(
  services: Services,
  job: SummaryJob,
  watcher: Watcher,
): Promise<void> {
  const { kind, text, medications } = job;
  const material = { text, medications, summaries: summariesIn(job.context) };
  const errand = { ...watcher, kind, inputIds: inputIdsOf(job) };
  const reply = await callAi(services, errand, async (client, call) => ({
    ...(await client.write(material, kind, call)),
    language: call.language,
  }));
  await saveResult(services, job, reply);
}

export async function reviewMedications(
  services: Services,
  job: MedicationJob,
  watcher: Watcher,
): Promise<void> {
  const { kind, medications } = job;
  const errand = { ...watcher, kind, inputIds: inputIdsOf(job) };
  const reply = await callAi(services, errand, async (client, call) => ({
    ...(await client.explain({ kind, items: medications.map(({ line }) => line) }, call)),
    language: call.language,
  }));

  const ids = medications.map(({ id }) => id);
  for (const medication of await medicationsByIds(services.db, ids)) {
    const index = ids.indexOf(medication.id);
    if (medicationText(medication) !== medications[index]?.asListed) continue;
    const explanation = reply.explanations[index] ?? null;
    await saveMedication(services.db, { ...medication, explanation });
  }
  await saveResult(services, job, reply);
}
