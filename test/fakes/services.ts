import { createDatabase } from '@/db/database';
import { saveSettings } from '@/db/settings';
import type { Settings } from '@/domain/settings';
import { openDatabase } from '@/workflows/openDatabase';
import { timestamp } from '@/workflows/time';
import { createFakeAi } from './ai';
import { createNodeCipher } from './cipher';
import { createFakeClock } from './clock';
import { createFakeDevice } from './device';
import { createFakeDocuments } from './documents';
import { createMemoryFiles } from './files';
import { createFakeHealth } from './health';
import { createFakeIncomingLinks } from './incomingLinks';
import { createFakeJobActivity } from './jobActivity';
import { createFakeLinks } from './links';
import { createFakeNetwork } from './network';
import { createFakeOnDeviceModel } from './onDeviceModel';
import { createFakePicker } from './picker';
import { createFakePrinter } from './printer';
import { createFakeScreenLock } from './screenLock';
import { createMemorySecrets } from './secrets';
import { createFakeSharing } from './sharing';
import { createMemoryDriver } from './sqlite';
import { createFakeSurface } from './surface';

/** A phone on which the app has never run. Each fake keeps its controls, for a test to use. */
export function createFakeServices() {
  const sqlite = createMemoryDriver();
  const clock = createFakeClock();
  const cache = createMemoryFiles('cache');
  return {
    ...createDatabase(sqlite),
    sqlite,
    clock,
    device: createFakeDevice(),
    network: createFakeNetwork(),
    cipher: createNodeCipher(),
    secrets: createMemorySecrets(),
    files: createMemoryFiles('files'),
    cache,
    sharing: createFakeSharing(),
    picker: createFakePicker(cache),
    documents: createFakeDocuments(),
    printer: createFakePrinter(),
    links: createFakeLinks(clock),
    surfaces: [createFakeSurface()],
    jobActivity: createFakeJobActivity(),
    onDeviceModel: createFakeOnDeviceModel(),
    incomingLinks: createFakeIncomingLinks(),
    health: createFakeHealth(),
    ai: createFakeAi(),
    screenLock: createFakeScreenLock(),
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
