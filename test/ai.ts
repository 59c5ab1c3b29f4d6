import type { AiAccount } from '@/domain/ai/account';
import { acceptOffers } from '@/domain/ai/context';
import type { Proposal } from '@/domain/ai/jobs';
import type { Settings } from '@/domain/settings';
import type { Services } from '@/services/types';
import { saveAccount } from '@/workflows/ai/connection';
import { createOnboardedServices } from './fakes/services';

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

/** The job of a user who confirms a preview in which nothing needed hiding. */
export function approve({ texts, offers, toJob }: Proposal) {
  return toJob(acceptOffers(offers), (index) => texts[index].text);
}
