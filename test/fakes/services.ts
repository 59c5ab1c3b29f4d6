import { createDatabase } from '@/db/database';
import { saveSettings } from '@/db/settings';
import type { Settings } from '@/domain/settings';
import { openDatabase } from '@/workflows/openDatabase';
import { timestamp } from '@/workflows/time';
import { createNodeCipher } from './cipher';
import { createFakeClock } from './clock';
import { createFakeDevice } from './device';
import { createMemoryFiles } from './files';
import { createFakeNetwork } from './network';
import { createMemorySecrets } from './secrets';
import { createFakeSharing } from './sharing';
import { createMemoryDriver } from './sqlite';

/** A phone on which the app has never run. Each fake keeps its controls, for a test to use. */
export function createFakeServices() {
  const sqlite = createMemoryDriver();
  return {
    ...createDatabase(sqlite),
    sqlite,
    clock: createFakeClock(),
    device: createFakeDevice(),
    network: createFakeNetwork(),
    cipher: createNodeCipher(),
    secrets: createMemorySecrets(),
    files: createMemoryFiles('files'),
    cache: createMemoryFiles('cache'),
    sharing: createFakeSharing(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** A phone whose owner has been through onboarding, with its database open. */
export async function createOnboardedServices(settings: Partial<Settings> = {}) {
  const services = createFakeServices();
  await openDatabase(services);
  const now = timestamp(services);
  await saveSettings(services.db, { disclaimerAcceptedAt: now, onboardedAt: now, ...settings });
  return services;
}
