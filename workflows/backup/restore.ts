import { BACKED_UP_TABLES, mergeWrites, SCHEMA_VERSION } from '@/db/backup';
import { writeAll, type Write } from '@/db/writes';
import { checkHeader, HEADER_BYTES } from '@/domain/backup/header';
import { BackupError } from '@/domain/backup/refusal';
import type { Services } from '@/services/types';
import { openDatabase } from '../openDatabase';
import { openArchive } from './archive';
import { DOCUMENT_FOLDERS, isDocumentPath } from './documentFiles';
import type { OnProgress } from './makeBackup';

export interface RestoreRequest {
  /** In `services.cache`. */
  path: string;
  code: string;
  onProgress?: OnProgress;
}

/** Refuses a file that no code could open, before the user is asked to type one. */
export async function checkBackupFile({ cache }: Services, path: string): Promise<void> {
  checkHeader(await cache.readPart(path, 0, HEADER_BYTES));
}

/** Reads a backup to its end, handing over each file. Returns the writes that add its records. */
async function readBackup(
  services: Services,
  { path, code, onProgress }: RestoreRequest,
  onFile?: (path: string, bytes: Uint8Array) => Promise<void>,
): Promise<Write[]> {
  const archive = await openArchive(services, path, code);
  const writes: Write[] = [];
  for (
    let entry = await archive.nextEntry();
    entry.type !== 'end';
    entry = await archive.nextEntry()
  ) {
    if (entry.type === 'start') {
      if (entry.schemaVersion > SCHEMA_VERSION) throw new BackupError('newerFormat');
    } else if (entry.type === 'rows' && BACKED_UP_TABLES.includes(entry.table)) {
      writes.push(...mergeWrites(services.db, entry.table, entry.rows));
    } else if (entry.type === 'file' && isDocumentPath(entry.path)) {
      const bytes = await archive.nextBytes();
      await onFile?.(entry.path, bytes);
    } else {
      throw new BackupError('damaged');
    }
    onProgress?.(archive.shareRead());
  }
  return writes;
}

/** Adds what the phone lacks, whole or not at all. Files go first, and count once their rows are in. */
export async function restoreBackup(services: Services, request: RestoreRequest): Promise<void> {
  const { db, files, secrets } = services;
  const hasOwnCode = (await secrets.get('recoveryCode')) !== null;
  const added: string[] = [];
  try {
    const writes = await readBackup(services, request, async (path, bytes) => {
      if ((await files.size(path)) !== null) return;
      added.push(path);
      await files.write(path, bytes);
    });
    // On a new phone, the code that the user has kept goes on opening their backups.
    if (!hasOwnCode) await secrets.set('recoveryCode', request.code);
    await writeAll(db, writes);
  } catch (error) {
    await Promise.allSettled(added.map((path) => files.remove(path)));
    throw error;
  }
}

/** Restores into a new database. The one that won't open is set aside with its documents, not erased. */
export async function restoreInPlaceOfUnreadable(
  services: Services,
  request: RestoreRequest,
): Promise<void> {
  const { dbFile, files, secrets, cipher } = services;
  // Nothing moves unless the backup is sound and the keychain answers.
  await readBackup(services, request);
  await secrets.get('databaseKey');

  const aside = `set-aside/${cipher.newId()}`;
  await dbFile.setAside(aside);
  for (const folder of DOCUMENT_FOLDERS) await files.moveInto(folder, aside);
  await openDatabase(services);
  await restoreBackup(services, request);
}
