import { markBackedUp } from '@/db/backup';
import { HEADER_BYTES, makeHeader, SALT_BYTES } from '@/domain/backup/header';
import type { Services } from '@/services/types';
import { makeBackup, recoveryCode } from '@/workflows/backup/makeBackup';
import { restoreBackup } from '@/workflows/backup/restore';

/** What a user takes from one phone to the next. */
export interface SavedBackup {
  bytes: Uint8Array;
  code: string;
}

export const OTHER_CODE = '7KM4-X2PA-9HT3-C6WE-F8RN-J5VY';

export async function backUp(services: Services): Promise<SavedBackup> {
  const { path, newResultIds } = await makeBackup(services);
  await markBackedUp(services.db, newResultIds);
  return { bytes: await services.cache.read(path), code: await recoveryCode(services) };
}

/** Copies the backup to where the file picker would. */
export async function pickBackup({ cache }: Services, { bytes, code }: SavedBackup) {
  const path = 'picked/backup.nadilo';
  await cache.write(path, bytes);
  return { path, code };
}

export async function restore(services: Services, backup: SavedBackup) {
  await restoreBackup(services, await pickBackup(services, backup));
}

export const cutShort = ({ bytes, code }: SavedBackup) => ({ bytes: bytes.slice(0, -1), code });

export function inNewerFormat({ bytes, code }: SavedBackup) {
  const header = makeHeader(code, new Uint8Array(SALT_BYTES), 255);
  return { bytes: Buffer.concat([header, bytes.subarray(HEADER_BYTES)]), code };
}
