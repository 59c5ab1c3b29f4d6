import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Directory, Paths } from 'expo-file-system';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { fetch } from 'expo/fetch';
import { App } from '@/app/App';
import { NativeDatePicker } from '@/components/fields/NativeDatePicker';
import { createDatabase } from '@/db/database';
import { createAiClient } from '@/services/ai/client';
import { createHttpTransport } from '@/services/ai/httpTransport';
import { repeatInBackground } from '@/services/background/repeatInBackground';
import { expoCipher } from '@/services/cipher/expoCipher';
import { systemClock } from '@/services/clock/systemClock';
import { createExpoDevice } from '@/services/device/expoDevice';
import { phoneDocuments } from '@/services/documents/phoneDocuments';
import { createExpoFiles } from '@/services/files/expoFiles';
import { keepOutOfBackups } from '@/services/files/keepOutOfBackups';
import { createPhoneHealth } from '@/services/health/phoneHealth';
import { systemLinks } from '@/services/incomingLinks/systemLinks';
import { withQuickActions } from '@/services/incomingLinks/withQuickActions';
import { systemJobActivity } from '@/services/jobActivity/systemJobActivity';
import { createLinkClient } from '@/services/links/linkClient';
import { createNetInfoNetwork } from '@/services/network/netInfoNetwork';
import { systemModel } from '@/services/onDeviceModel/systemModel';
import { createExpoPicker } from '@/services/picker/expoPicker';
import { expoPrinter } from '@/services/printer/expoPrinter';
import { systemScreenLock } from '@/services/screenLock/systemScreenLock';
import { createKeychain } from '@/services/secrets/keychain';
import { systemSharing } from '@/services/sharing/systemSharing';
import { createExpoSqliteDriver } from '@/services/sqlite/expoSqliteDriver';
import { systemSurfaces } from '@/services/surfaces/systemSurfaces';
import type { Services } from '@/services/types';
import { refreshInBackground } from '@/workflows/surfaces/refreshInBackground';

const dataFolder = new Directory(Paths.document, 'nadilo');
keepOutOfBackups(dataFolder);
const files = createExpoFiles(dataFolder);

const services: Services = {
  ...createDatabase(createExpoSqliteDriver(files)),
  clock: systemClock,
  device: createExpoDevice(),
  network: createNetInfoNetwork(),
  cipher: expoCipher,
  secrets: createKeychain('nadilo'),
  files,
  cache: createExpoFiles(Paths.cache),
  sharing: systemSharing,
  picker: createExpoPicker(Paths.cache),
  documents: phoneDocuments,
  printer: expoPrinter,
  links: createLinkClient(Constants.expoConfig?.extra?.linkServiceUrl, fetch),
  surfaces: systemSurfaces,
  jobActivity: systemJobActivity,
  onDeviceModel: systemModel,
  incomingLinks: withQuickActions(systemLinks),
  health: createPhoneHealth(systemClock.zone),
  ai: createAiClient(createHttpTransport(fetch, systemClock)),
  screenLock: systemScreenLock,
};
const controls = { DatePicker: NativeDatePicker };

repeatInBackground(() => refreshInBackground(services));
void preventAutoHideAsync();
registerRootComponent(() => <App services={services} controls={controls} />);
