import { findConversation, hasMessage } from '@/db/ai/conversations';
import {
  addToQueue,
  listQueue,
  removeFromQueue,
  updateQueued,
  type QueuedJob,
} from '@/db/ai/queue';
import { inputIdsOf, type AiJob } from '@/domain/ai/jobs';
import { AiError, failureOf, isRequestFailure } from '@/domain/ai/state';
import type { Services } from '@/services/types';
import { timestamp } from '../time';
import { loadConnection } from './connection';
import { keepDraft } from './jobs/conversation';
import { runJob } from './jobs/runJob';

async function currentRecipient(services: Services): Promise<string> {
  const connection = await loadConnection(services);
  if (!connection) throw new AiError('noKey');
  return connection.recipient;
}

/** Only for a job that the user approved with "Send when online". */
export async function queueJob(services: Services, job: AiJob): Promise<void> {
  await addToQueue(services.db, {
    id: services.cipher.newId(),
    approvedAt: timestamp(services),
    recipient: await currentRecipient(services),
    inputIds: inputIdsOf(job),
    job,
  });
}

/** The user's word that a held job may go, to whoever is connected now. */
export async function releaseJob(services: Services, id: string): Promise<void> {
  await updateQueued(services.db, id, {
    heldBy: null,
    recipient: await currentRecipient(services),
  });
}

/** A cancelled question goes back into its conversation's field. */
export async function cancelQueued(services: Services, { id, job }: QueuedJob): Promise<void> {
  await removeFromQueue(services.db, id);
  if (job.kind !== 'chat') return;
  const earlier = (await findConversation(services.db, job.targetId))?.draft;
  await keepDraft(services, job, earlier ? `${earlier}\n${job.question.text}` : job.question.text);
}

export const nextToSend = (queue: QueuedJob[]): QueuedJob | undefined =>
  queue.find(({ heldBy }) => heldBy === null);

/** True when the app was closed between saving a reply and taking its job off the queue. */
async function wasAnswered({ db }: Services, job: AiJob): Promise<boolean> {
  return 'question' in job && hasMessage(db, job.question.id);
}

/**
 * Sends the job that has waited longest. It leaves the queue once its result is saved, and is held
 * for the user if the fault is its own. While the AI can't be used, it just stays.
 */
export async function sendNextQueued(services: Services): Promise<void> {
  const { db } = services;
  const next = nextToSend(await listQueue(db));
  const connection = await loadConnection(services);
  if (!next || !connection) return;
  const { id, job, recipient } = next;
  if (recipient !== connection.recipient) return updateQueued(db, id, { heldBy: 'otherRecipient' });

  try {
    if (!(await wasAnswered(services, job))) await runJob(services, job);
    await removeFromQueue(db, id);
  } catch (error) {
    const failure = failureOf(error);
    if (failure === 'cancelled') await removeFromQueue(db, id);
    if (isRequestFailure(failure)) await updateQueued(db, id, { heldBy: failure });
  }
}
