import { BACKED_UP_TABLES, forEachPage, listResultsInNoBackup, SCHEMA_VERSION } from '@/db/backup';
import { CODE_LENGTH, makeRecoveryCode } from '@/domain/backup/recoveryCode';
import type { Services } from '@/services/types';
import { startArchive } from './archive';
import { listDocumentFiles } from './documentFiles';
import { outgoingPath } from './outgoing';

/** Gets how much is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

export interface Backup {
  /** In `services.cache`. */
  path: string;
  /** The lab results that no earlier backup has. */
  newResultIds: string[];
}

/** One code opens all of this phone's backups, so there is only one to keep. */
export async function recoveryCode({ secrets, cipher }: Services): Promise<string> {
  const stored = await secrets.get('recoveryCode');
  if (stored) return stored;

  const code = makeRecoveryCode(cipher.randomBytes(CODE_LENGTH));
  await secrets.set('recoveryCode', code);
  return code;
}

async function writeArchive(
  services: Services,
  path: string,
  onProgress?: OnProgress,
): Promise<void> {
  const { db, files } = services;
  const archive = await startArchive(services, path, await recoveryCode(services));
  await archive.addEntry({ type: 'start', schemaVersion: SCHEMA_VERSION });

  const documents = await listDocumentFiles(files);
  const steps = [
    ...BACKED_UP_TABLES.map(
      (table) => () =>
        forEachPage(db, table, (rows) => archive.addEntry({ type: 'rows', table, rows })),
    ),
    ...documents.map((document) => async () => {
      await archive.addEntry({ type: 'file', path: document });
      await archive.addBytes(await files.read(document));
    }),
  ];
  for (const [index, step] of steps.entries()) {
    await step();
    onProgress?.((index + 1) / steps.length);
  }
  await archive.addEntry({ type: 'end' });
}

/** Writes every record and document into one encrypted file, holding one document at a time. */
export async function makeBackup(services: Services, onProgress?: OnProgress): Promise<Backup> {
  const path = outgoingPath(services, 'backup', 'nadilo');
  const newResultIds = await listResultsInNoBackup(services.db);
  try {
    await writeArchive(services, path, onProgress);
  } catch (error) {
    await services.cache.remove(path);
    throw error;
  }
  return { path, newResultIds };
}
