import {
  abandonRevocation,
  confirmRevocation,
  listPendingRevocations,
  revocationWrites,
  type PendingRevocation,
} from '@/db/revocations';
import { writeAll } from '@/db/writes';
import { isUnexpired } from '@/domain/handout/link';
import { LinkError } from '@/services/links/types';
import type { Services } from '@/services/types';

async function tryToRevoke(
  { db, links, clock }: Services,
  { ownerToken, expiresAt }: PendingRevocation,
): Promise<void> {
  try {
    await links.revoke(ownerToken);
    await confirmRevocation(db, ownerToken);
  } catch (error) {
    if (!(error instanceof LinkError)) throw error;
    if (expiresAt && !isUnexpired(expiresAt, clock.now())) await abandonRevocation(db, ownerToken);
  }
}

/** How many links are waiting to be revoked, and can be opened until then. */
export async function countStillLive({ db, clock }: Services): Promise<number> {
  const pending = await listPendingRevocations(db);
  return pending.filter(({ expiresAt }) => isUnexpired(expiresAt, clock.now())).length;
}

/** Returns how many links are still live, because the service could not be reached. */
export async function revokePending(services: Services): Promise<number> {
  if (services.network.isOnline()) {
    const pending = await listPendingRevocations(services.db);
    await Promise.all(pending.map((revocation) => tryToRevoke(services, revocation)));
  }
  return countStillLive(services);
}

/** The wish is stored first, so a service that is out of reach only delays it. Counts as above. */
export async function revokeLink(services: Services, handoutId: string): Promise<number> {
  await writeAll(services.db, revocationWrites(services.db, [handoutId]));
  return revokePending(services);
}
