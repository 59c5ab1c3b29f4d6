import { saveReadProse } from '@/db/ai/readProse';
import { sourcesIn, summariesIn } from '@/domain/ai/context';
import { inputIdsOf, type ReadJob } from '@/domain/ai/jobs';
import type { Services } from '@/services/types';
import { callAi, type Watcher } from '../door';

export async function writeRead(services: Services, job: ReadJob, watcher: Watcher): Promise<void> {
  const errand = { ...watcher, kind: job.kind, inputIds: inputIdsOf(job) };
  const { summary } = await callAi(services, errand, (client, call) =>
    client.write({ summaries: summariesIn(job.context) }, job.readKind, call),
  );
  await saveReadProse(services.db, {
    readId: job.targetId,
    fingerprint: job.fingerprint,
    text: summary,
    writer: 'cloud',
    sources: sourcesIn(job.context),
  });
}
