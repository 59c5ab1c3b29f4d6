import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import type { Database } from './database';
import { handouts, pendingRevocations } from './schema/handouts';
import { writeAll, writesFor, type Write } from './writes';

export type PendingRevocation = typeof pendingRevocations.$inferSelect;

/** The tokens are read inside the statement, so a link made a moment ago is not missed. */
export function revocationWrites(db: Database, handoutIds: readonly string[]): Write[] {
  const hasLink = and(isNotNull(handouts.ownerToken), eq(handouts.revoked, false));
  return writesFor(handoutIds, (ids) => {
    const links = db
      .select({ ownerToken: handouts.ownerToken, expiresAt: handouts.linkExpiresAt })
      .from(handouts)
      .where(and(inArray(handouts.id, ids), hasLink));
    return db.insert(pendingRevocations).select(links).onConflictDoNothing();
  });
}

/** Deletes handouts, and keeps only what revoking their links needs. */
export function handoutDeletionWrites(db: Database, handoutIds: readonly string[]): Write[] {
  return [
    ...revocationWrites(db, handoutIds),
    ...writesFor(handoutIds, (ids) => db.delete(handouts).where(inArray(handouts.id, ids))),
  ];
}

export function listPendingRevocations(db: Database): Promise<PendingRevocation[]> {
  return db.select().from(pendingRevocations);
}

function dropPending(db: Database, ownerToken: string): Write {
  return db.delete(pendingRevocations).where(eq(pendingRevocations.ownerToken, ownerToken));
}

export function confirmRevocation(db: Database, ownerToken: string): Promise<void> {
  return writeAll(db, [
    dropPending(db, ownerToken),
    db
      .update(handouts)
      .set({ revoked: true, linkUrl: null })
      .where(eq(handouts.ownerToken, ownerToken)),
  ]);
}

export function abandonRevocation(db: Database, ownerToken: string): Promise<void> {
  return writeAll(db, [dropPending(db, ownerToken)]);
}
