import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createDatabase } from '@/db/database';
import { expoCipher } from '@/services/cipher/expoCipher';
import { createExpoDevice } from '@/services/device/expoDevice';
import { createExpoFiles } from '@/services/files/expoFiles';
import { createKeychain } from '@/services/secrets/keychain';
import { systemSharing } from '@/services/sharing/systemSharing';
import { createExpoSqliteDriver } from '@/services/sqlite/expoSqliteDriver';
import type { Services } from '@/services/types';
import { createFakeScreenLock } from '@/test/fakes/screenLock';
import { scenario } from './scenario';
import { createScenarioAi } from './standIns/ai';
import {
  browserSecrets,
  browserSharing,
  browserSqlite,
  openBrowserFiles,
} from './standIns/browserStorage';
import { createScenarioClock } from './standIns/clock';
import { hostDocuments } from './standIns/documents';
import { devLinks, devPrinter } from './standIns/handouts';
import { createScenarioHealth } from './standIns/health';
import { createScenarioPicker } from './standIns/picker';
import { surfaceStandIns } from './standIns/surfaces';

type Storage = Pick<Services, 'db' | 'dbFile' | 'secrets' | 'files' | 'cache' | 'sharing'>;

/** The real thing, under names of its own, so that sample data never meets a real user's. */
function phoneStorage(): Storage {
  const files = createExpoFiles(new Directory(Paths.document, 'nadilo-dev'));
  return {
    ...createDatabase(createExpoSqliteDriver(files)),
    secrets: createKeychain('nadilo-dev'),
    files,
    cache: createExpoFiles(Paths.cache),
    sharing: systemSharing,
  };
}

async function browserStorage(): Promise<Storage> {
  return {
    ...createDatabase(browserSqlite),
    secrets: browserSecrets,
    files: await openBrowserFiles('files'),
    cache: await openBrowserFiles('cache'),
    sharing: browserSharing,
  };
}

export async function createDevServices(): Promise<Services> {
  const storage = Platform.OS === 'web' ? await browserStorage() : phoneStorage();
  const clock = createScenarioClock();
  return {
    ...storage,
    clock,
    device: createExpoDevice(),
    network: { isOnline: () => scenario.get().network === 'online', onChange: scenario.onChange },
    cipher: expoCipher,
    picker: createScenarioPicker(storage.cache),
    documents: hostDocuments,
    printer: devPrinter,
    links: devLinks,
    ...surfaceStandIns,
    health: createScenarioHealth(clock),
    ai: createScenarioAi(clock),
    screenLock: createFakeScreenLock(),
  };
}
