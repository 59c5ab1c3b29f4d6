import { allRecordsExist } from '@/db/ai/records';
import { recordsBehind, type AiJob } from '@/domain/ai/jobs';
import { AiError } from '@/domain/ai/state';
import type { Services } from '@/services/types';
import type { Watcher } from '../door';
import { answerQuestion, explainLabs } from './conversation';
import { reviewMedications, writePrepDoc } from './prepare';
import { writeRead } from './read';

/** Sends a job and saves its result. A tap and the queue both come here, so both save alike. */
export async function runJob(services: Services, job: AiJob, watcher: Watcher = {}): Promise<void> {
  // A job that is being retried was approved a while ago.
  if (!(await allRecordsExist(services.db, recordsBehind(job)))) throw new AiError('cancelled');

  switch (job.kind) {
    case 'chat':
      return answerQuestion(services, job, watcher);
    case 'labs':
      return explainLabs(services, job, watcher);
    case 'read':
      return writeRead(services, job, watcher);
    case 'visit':
    case 'document':
      return writePrepDoc(services, job, watcher);
    case 'medication':
      return reviewMedications(services, job, watcher);
  }
}
