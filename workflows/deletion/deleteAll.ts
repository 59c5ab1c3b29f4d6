import { utf8ToBytes } from '@noble/hashes/utils.js';
import { keepForRevoking, listLinksToRevoke } from '@/db/linksToRevoke';
import type { PendingRevocation } from '@/db/revocations';
import { SECRET_NAMES } from '@/services/secrets/types';
import type { Services } from '@/services/types';
import { openDatabase } from '../openDatabase';
import { clearSurfaces } from '../surfaces/publish';

/** While this file exists, Delete all is under way. It holds only what revoking the links needs. */
const ORDER = 'delete-all.json';

/** Delete all has begun and could not finish. It goes on at the next start. */
export class UnfinishedDeletionError extends Error {}

async function eraseEverything(services: Services): Promise<void> {
  const { dbFile, files, cache, secrets } = services;
  // In this order, no read that was on its way to the widgets can land after they are cleared.
  await dbFile.erase().finally(() => clearSurfaces(services));
  for (const name of await files.list('')) {
    if (name !== ORDER) await files.remove(name);
  }
  // The system keeps folders of its own in the cache, and may refuse to give them up.
  await Promise.allSettled((await cache.list('')).map((name) => cache.remove(name)));
  for (const name of SECRET_NAMES) await secrets.remove(name);
}

function linksIn(order: Uint8Array): PendingRevocation[] {
  try {
    return JSON.parse(new TextDecoder().decode(order));
  } catch {
    // The phone died while writing it. The links expire by themselves, and the app must still start.
    return [];
  }
}

export async function isDeleteAllUnderWay({ files }: Services): Promise<boolean> {
  return Boolean(await files.size(ORDER));
}

/** Carries out a Delete all that has been ordered, if there is one. Each step can be repeated. */
export async function finishDeleteAll(services: Services): Promise<void> {
  const { db, files } = services;
  if (!(await isDeleteAllUnderWay(services))) return;
  try {
    await eraseEverything(services);
    await openDatabase(services);
    await keepForRevoking(db, linksIn(await files.read(ORDER)));
    await files.remove(ORDER);
  } catch (cause) {
    throw new UnfinishedDeletionError('Delete all did not finish.', { cause });
  }
}

/** From here on the data is bound to go, even if the app is killed: the next start erases it. */
export async function orderDeleteAll({ db, files }: Services): Promise<void> {
  const order = utf8ToBytes(JSON.stringify(await listLinksToRevoke(db)));
  try {
    await files.write(ORDER, order);
  } catch (error) {
    await files.remove(ORDER);
    throw error;
  }
}
