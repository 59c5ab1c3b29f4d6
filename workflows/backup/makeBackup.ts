import { BACKED_UP_TABLES, forEachPage, listResultsInNoBackup, SCHEMA_VERSION } from '@/db/backup';
import { CODE_LENGTH, makeRecoveryCode } from '@/domain/backup/recoveryCode';
import type { Services } from '@/services/types';
import { startArchive, type ArchiveWriter } from './archive';
import { listDocumentFiles } from './documentFiles';
import { outgoingPath } from './outgoing';

/** Native code copies what it seals several times over, and Android gives it little memory. */
const PIECE_BYTES = 1024 * 1024;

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

async function addFile({ files }: Services, archive: ArchiveWriter, path: string): Promise<void> {
  const size = await files.size(path);
  if (size === null) return;

  const pieces = Math.ceil(size / PIECE_BYTES);
  await archive.addEntry({ type: 'file', path, pieces });
  for (let piece = 0; piece < pieces; piece += 1) {
    await archive.addBytes(await files.readPart(path, piece * PIECE_BYTES, PIECE_BYTES));
  }
}

async function writeArchive(
  services: Services,
  path: string,
  onProgress?: OnProgress,
): Promise<void> {
  const { db } = services;
  const archive = await startArchive(services, path, await recoveryCode(services));
  await archive.addEntry({ type: 'start', schemaVersion: SCHEMA_VERSION });

  const documents = await listDocumentFiles(services);
  const steps = [
    ...BACKED_UP_TABLES.map(
      (table) => () =>
        forEachPage(db, table, (rows) => archive.addEntry({ type: 'rows', table, rows })),
    ),
    ...documents.map((document) => () => addFile(services, archive, document)),
  ];
  for (const [index, step] of steps.entries()) {
    await step();
    onProgress?.((index + 1) / steps.length);
  }
  await archive.addEntry({ type: 'end' });
}

/** Writes every record and document into one encrypted file, a small piece at a time. */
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
