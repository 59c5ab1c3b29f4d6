import { listHandoutIds } from '@/db/deletion';
import type { Services } from '@/services/types';
import { OUTGOING_FOLDER } from '../backup/outgoing';
import { removeHandoutFiles } from '../handout/files';
import { clearUnfinishedImports } from '../labs/sourceFiles';

/** Removes the files that belong to no record: what a share, or a job that was cut off, left behind. */
export async function clearLeftovers(services: Services): Promise<void> {
  const { db, files, cache } = services;
  await cache.remove(OUTGOING_FOLDER);
  await cache.remove('handouts');
  await clearUnfinishedImports(services);

  const folders = await files.list('handouts');
  const inUse = new Set(await listHandoutIds(db));
  await removeHandoutFiles(
    services,
    folders.filter((id) => !inUse.has(id)),
  );
}
