import type { Database, DatabaseFile } from '@/db/database';
import type { AiClient } from './ai/types';
import type { Cipher } from './cipher/types';
import type { Clock } from './clock/types';
import type { Device } from './device/types';
import type { Documents } from './documents/types';
import type { FileStore } from './files/types';
import type { HealthSource } from './health/types';
import type { IncomingLinks } from './incomingLinks/types';
import type { JobActivity } from './jobActivity/types';
import type { LinkService } from './links/types';
import type { Network } from './network/types';
import type { OnDeviceModel } from './onDeviceModel/types';
import type { Picker } from './picker/types';
import type { Printer } from './printer/types';
import type { ScreenLock } from './screenLock/types';
import type { SecretStore } from './secrets/types';
import type { Sharing } from './sharing/types';
import type { Surface } from './surfaces/types';

/** Every edge between the app and the world. An entry point builds one and hands it to `App`. */
export interface Services {
  clock: Clock;
  device: Device;
  network: Network;
  cipher: Cipher;
  secrets: SecretStore;
  db: Database;
  dbFile: DatabaseFile;
  /** The data folder: source documents and handouts. */
  files: FileStore;
  /** The system's cache folder: copies of picked files, and files on their way out. */
  cache: FileStore;
  sharing: Sharing;
  picker: Picker;
  documents: Documents;
  printer: Printer;
  links: LinkService;
  surfaces: Surface[];
  jobActivity: JobActivity;
  onDeviceModel: OnDeviceModel;
  incomingLinks: IncomingLinks;
  health: HealthSource;
  ai: AiClient;
  screenLock: ScreenLock;
}
