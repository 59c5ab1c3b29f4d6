import { registerRootComponent } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from '@/app/App';
import { NativeDatePicker } from '@/components/fields/NativeDatePicker';
import { createDatabase } from '@/db/database';
import { expoCipher } from '@/services/cipher/expoCipher';
import { systemClock } from '@/services/clock/systemClock';
import { createExpoDevice } from '@/services/device/expoDevice';
import { createExpoFiles } from '@/services/files/expoFiles';
import { createNetInfoNetwork } from '@/services/network/netInfoNetwork';
import { createKeychain } from '@/services/secrets/keychain';
import { systemSharing } from '@/services/sharing/systemSharing';
import { createExpoSqliteDriver } from '@/services/sqlite/expoSqliteDriver';
import type { Services } from '@/services/types';

const files = createExpoFiles(new Directory(Paths.document, 'nadilo'));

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
};
const controls = { DatePicker: NativeDatePicker };

void preventAutoHideAsync();
registerRootComponent(() => <App services={services} controls={controls} />);
