import { BACKED_UP_TABLES, mergePage, SCHEMA_VERSION, type Row, type TableName } from '@/db/backup';
import { checkHeader, HEADER_BYTES } from '@/domain/backup/header';
import { BackupError } from '@/domain/backup/refusal';
import type { Services } from '@/services/types';
import { openDatabase } from '../openDatabase';
import { openArchive } from './archive';
import { DOCUMENT_FOLDERS, isDocumentPath, listDocumentFiles } from './documentFiles';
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

interface Receiver {
  takeRows(table: TableName, rows: Row[]): Promise<void>;
  takePiece(path: string, piece: number, bytes: Uint8Array): Promise<void>;
}

/** Reads a backup to its end, handing over what it holds. With no receiver, it only checks it. */
async function readBackup(
  services: Services,
  { path, code, onProgress }: RestoreRequest,
  receiver?: Receiver,
): Promise<void> {
  const archive = await openArchive(services, path, code);
  let entry = await archive.nextEntry();
  while (entry.type !== 'end') {
    if (entry.type === 'start') {
      if (entry.schemaVersion > SCHEMA_VERSION) throw new BackupError('newerFormat');
    } else if (entry.type === 'rows' && BACKED_UP_TABLES.includes(entry.table)) {
      await receiver?.takeRows(entry.table, entry.rows);
    } else if (entry.type === 'file' && isDocumentPath(entry.path)) {
      for (let piece = 0; piece < entry.pieces; piece += 1) {
        const bytes = await archive.nextBytes();
        await receiver?.takePiece(entry.path, piece, bytes);
      }
    } else {
      throw new BackupError('damaged');
    }
    onProgress?.(archive.shareRead());
    entry = await archive.nextEntry();
  }
}

/** On a new phone, the code that the user has kept goes on opening their backups. */
async function adoptCode({ secrets }: Services, code: string): Promise<void> {
  if ((await secrets.get('recoveryCode')) === null) await secrets.set('recoveryCode', code);
}

/** Adds what the phone lacks, whole or not at all. A file counts once its record is committed. */
export async function restoreBackup(services: Services, request: RestoreRequest): Promise<void> {
  const { dbFile, files } = services;
  const present = new Set(await listDocumentFiles(services));
  const added = new Set<string>();

  async function takePiece(path: string, piece: number, bytes: Uint8Array): Promise<void> {
    if (present.has(path)) return;
    added.add(path);
    await (piece === 0 ? files.write(path, bytes) : files.append(path, bytes));
  }

  try {
    await dbFile.transaction((db) =>
      readBackup(services, request, {
        takeRows: (table, rows) => mergePage(db, table, rows),
        takePiece,
      }),
    );
  } catch (error) {
    await Promise.allSettled([...added].map((path) => files.remove(path)));
    throw error;
  }
  // The records are in. Without this code, the next backup shows a new one.
  await adoptCode(services, request.code).catch(() => undefined);
}

/**
 * Restores into a new database. The one that won't open is set aside with its documents, not
 * erased, and is put back if the restore fails: what kept it shut may yet pass.
 */
export async function restoreInPlaceOfUnreadable(
  services: Services,
  request: RestoreRequest,
): Promise<void> {
  const { dbFile, files, secrets, cipher } = services;
  // Nothing moves unless the backup is sound and the keychain answers.
  await readBackup(services, { ...request, onProgress: undefined });
  const hadKey = (await secrets.get('databaseKey')) !== null;

  const aside = `set-aside/${cipher.newId()}`;
  const putDatabaseBack = await dbFile.setAside(aside);
  const moved: string[] = [];
  try {
    for (const folder of DOCUMENT_FOLDERS) {
      await files.moveInto(folder, aside);
      moved.push(folder);
    }
    await openDatabase(services);
    await restoreBackup(services, request);
  } catch (error) {
    await putDatabaseBack();
    for (const folder of moved) {
      await files.remove(folder);
      await files.moveInto(`${aside}/${folder}`, '');
    }
    if (!hadKey) await secrets.remove('databaseKey');
    throw error;
  }
}
