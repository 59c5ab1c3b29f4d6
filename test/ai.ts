import { listMessages } from '@/db/ai/conversations';
import type { AiAccount } from '@/domain/ai/account';
import { acceptOffers } from '@/domain/ai/context';
import type { Proposal } from '@/domain/ai/jobs';
import type { ConfirmedText } from '@/domain/redaction/confirmedText';
import type { Settings } from '@/domain/settings';
import type { Services } from '@/services/types';
import { saveAccount } from '@/workflows/ai/connection';
import type { Watcher } from '@/workflows/ai/door';
import { runJob } from '@/workflows/ai/jobs/runJob';
import { proposeExplanation, proposeQuestion, type ExplainSubject } from '@/workflows/ai/proposals';
import { wordingFor } from '@/workflows/wording';
import { createOnboardedServices } from './fakes/services';

export const CHAT_ID = 'chat';

export const TEST_ACCOUNT: AiAccount = {
  provider: 'anthropic',
  address: 'https://ai.invalid/v1',
  key: 'sk-ant-test-key',
};

export const connectAi = (services: Services) =>
  saveAccount(services, TEST_ACCOUNT, 'claude-sonnet-5');

/** An onboarded phone with an AI account connected. */
export async function createConnectedServices(settings: Partial<Settings> = {}) {
  const services = await createOnboardedServices(settings);
  await connectAi(services);
  return services;
}

/** The job of a user who confirms a preview as it stands. By default nothing needed hiding. */
export function approve({ texts, offers, toJob }: Proposal, redact = (text: string) => text) {
  const confirm = (text = '') => redact(text) as ConfirmedText;
  const names = new Map(offers.map((offer) => [offer, confirm(offer.label)]));
  return toJob(acceptOffers(offers, names), (index) => confirm(texts[index]?.text));
}

export async function questionJob(services: Services, question: string) {
  return approve(await proposeQuestion(services, wordingFor(services, 'en'), CHAT_ID, question));
}

export async function ask(services: Services, question: string, watcher?: Watcher) {
  await runJob(services, await questionJob(services, question), watcher);
}

/** Resolves to the id of the new conversation. */
export async function explain(services: Services, subject: ExplainSubject) {
  const job = approve(await proposeExplanation(services, wordingFor(services, 'en'), subject));
  await runJob(services, job);
  return job.targetId;
}

/** Oldest first. */
export async function savedMessages({ db }: Services, conversationId = CHAT_ID) {
  return (await listMessages(db, conversationId, 100)).reverse();
}
