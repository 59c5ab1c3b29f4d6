/**
 * The one door to the AI. It checks the state, sends, records what was sent, and keeps what the
 * outcome says of the state. The client behind it takes only summaries and confirmed text.
 */
import { findSentPrompt, logSent } from '@/db/ai/sentLog';
import { readAiState, updateAiState } from '@/db/ai/state';
import { recipientOf } from '@/domain/ai/account';
import type { AiJob } from '@/domain/ai/jobs';
import type { Prompt } from '@/domain/ai/requests';
import { AiError, pauseAt, stateAfter, workingState, type AiState } from '@/domain/ai/state';
import type { AiCall, AiClient } from '@/services/ai/types';
import type { Services } from '@/services/types';
import { loadSettings } from '../settings';
import { startJob } from '../surfaces/job';
import { timestamp } from '../time';
import { usableCredentials } from './connection';

/** How a screen follows and stops a request. */
export interface Watcher {
  signal?: AbortSignal;
  onText?: (text: string) => void;
}

interface Errand extends Watcher {
  kind: AiJob['kind'];
  inputIds: string[];
}

/** A slow request says nothing about a newer key, and must not lift a pause that began meanwhile. */
async function keepState(services: Services, connectionId: string, next: AiState): Promise<void> {
  const current = await readAiState(services.db);
  if (current?.id !== connectionId || pauseAt(current, services.clock.now())) return;
  await updateAiState(services.db, next);
}

export async function callAi<Reply>(
  services: Services,
  { kind, inputIds, signal, onText }: Errand,
  request: (client: AiClient, call: AiCall) => Promise<Reply>,
): Promise<Reply> {
  const { db } = services;
  const { account, state } = await usableCredentials(services);
  const { language } = await loadSettings(services);
  const activity = startJob(services, language);
  const entry = { kind, inputIds, model: state.model, recipient: recipientOf(account) };
  let entryId: string | null = null;

  // Deleting a record deletes its log entries. A reply that was on its way must not bring it back.
  async function stopIfInputsDeleted(): Promise<void> {
    if (entryId && !(await findSentPrompt(db, entryId))) throw new AiError('cancelled');
  }

  async function beforeSend(prompt: Prompt): Promise<void> {
    await stopIfInputsDeleted();
    entryId = services.cipher.newId();
    await logSent(db, { ...entry, id: entryId, sentAt: timestamp(services), prompt });
    activity.report('sending');
  }

  let writing = false;
  function showText(text: string): void {
    if (!writing) activity.report('writing');
    writing = true;
    onText?.(text);
  }

  try {
    const call = { account, model: state.model, language, signal, beforeSend, onText: showText };
    const reply = await request(services.ai, call);
    await keepState(services, state.id, workingState(timestamp(services)));
    await stopIfInputsDeleted();
    activity.report('done');
    return reply;
  } catch (error) {
    if (error instanceof AiError) {
      await keepState(services, state.id, stateAfter(error, timestamp(services)));
    }
    throw error;
  } finally {
    activity.end();
  }
}
