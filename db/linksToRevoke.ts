import { eq } from 'drizzle-orm';
import type { Database } from './database';
import { listPendingRevocations, type PendingRevocation } from './revocations';
import { handouts, pendingRevocations } from './schema/handouts';
import { writeAll, writesFor } from './writes';

/** Every link that this phone made and the service has not confirmed as revoked. */
export async function listLinksToRevoke(db: Database): Promise<PendingRevocation[]> {
  const unrevoked = await db.select().from(handouts).where(eq(handouts.revoked, false));
  const links = unrevoked.flatMap(({ ownerToken, linkExpiresAt }) =>
    ownerToken ? { ownerToken, expiresAt: linkExpiresAt } : [],
  );
  return [...links, ...(await listPendingRevocations(db))];
}

export function keepForRevoking(db: Database, links: PendingRevocation[]): Promise<void> {
  return writeAll(
    db,
    writesFor(links, (some) => db.insert(pendingRevocations).values(some).onConflictDoNothing()),
  );
}
