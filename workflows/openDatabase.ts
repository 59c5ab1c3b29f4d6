import { bytesToHex } from '@noble/hashes/utils.js';
import type { Services } from '@/services/types';

const KEY_BYTES = 32;

/** There is a database, and the keychain has no key for it. */
export class MissingKeyError extends Error {}

async function databaseKey({ secrets, dbFile, cipher }: Services): Promise<string> {
  const stored = await secrets.get('databaseKey');
  if (stored) return stored;
  // A new key would shut the user out of that database for good.
  if (await dbFile.exists()) throw new MissingKeyError();

  const key = bytesToHex(cipher.randomBytes(KEY_BYTES));
  await secrets.set('databaseKey', key);
  return key;
}

export async function openDatabase(services: Services): Promise<void> {
  await services.dbFile.open(await databaseKey(services));
}
