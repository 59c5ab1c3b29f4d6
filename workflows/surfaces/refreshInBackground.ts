import type { Services } from '@/services/types';
import { isDeleteAllUnderWay } from '@/workflows/deletion/deleteAll';
import { openDatabase } from '@/workflows/openDatabase';
import { syncHealth } from '@/workflows/reads/sync';
import { loadSettings } from '@/workflows/settings';
import { publishSnapshot } from './publish';

/** Brings the widgets and the watch up to date with no screen open. It sends nothing. */
export async function refreshInBackground(services: Services): Promise<void> {
  if (!(await services.dbFile.exists()) || (await isDeleteAllUnderWay(services))) return;
  await openDatabase(services);
  const { onboardedAt } = await loadSettings(services);
  if (!onboardedAt) return;

  // A locked iPhone refuses health reads. Old numbers must not be shown under a new time.
  if ((await syncHealth(services)) === 'complete') await publishSnapshot(services);
}
