import type { Services } from '@/services/types';
import { finishDeleteAll } from './deletion/deleteAll';
import { openDatabase } from './openDatabase';

/** All that has to happen before the first screen. */
export async function launch(services: Services): Promise<void> {
  await finishDeleteAll(services);
  // iOS keeps keychain items when an app is removed, and a new install must not inherit a key.
  if (!(await services.dbFile.exists())) await services.secrets.remove('aiKey');
  await openDatabase(services);
}
