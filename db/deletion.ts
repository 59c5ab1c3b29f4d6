import { eq, inArray, or } from 'drizzle-orm';
import type { Database } from './database';
import { madeFromAny } from './inputIds';
import { handoutDeletionWrites } from './revocations';
import { aiQueue, conversations, messages, sentLog } from './schema/ai';
import { handouts } from './schema/handouts';
import { notes } from './schema/journal';
import { labResults, sourceDocuments } from './schema/labs';
import { medications, prepDocs } from './schema/prepare';
import { writesFor, type Write } from './writes';

export interface RecordRef {
  kind:
    'labResult' | 'sourceDocument' | 'note' | 'medication' | 'conversation' | 'prepDoc' | 'handout';
  id: string;
}

/** All that goes when one record is deleted. */
export interface Deletion {
  /** The record's id and those of everything below. Ids are unique across tables. */
  ids: string[];
  labResultIds: string[];
  documents: (typeof sourceDocuments.$inferSelect)[];
  prepDocIds: string[];
  handouts: (typeof handouts.$inferSelect)[];
}

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

export async function listHandoutIds(db: Database): Promise<string[]> {
  return idsOf(await db.select({ id: handouts.id }).from(handouts));
}

/** A document takes all of its results with it, and goes itself with the last of them. */
async function findLabs(
  db: Database,
  { kind, id }: RecordRef,
): Promise<Pick<Deletion, 'labResultIds' | 'documents'>> {
  if (kind !== 'labResult' && kind !== 'sourceDocument') return { labResultIds: [], documents: [] };

  const result = await db.select().from(labResults).where(eq(labResults.id, id)).get();
  const documentId = result?.sourceDocId ?? id;
  const ofDocument = await db
    .select({ id: labResults.id })
    .from(labResults)
    .where(eq(labResults.sourceDocId, documentId));
  if (kind === 'labResult' && ofDocument.length !== 1) return { labResultIds: [id], documents: [] };

  const documents = await db
    .select()
    .from(sourceDocuments)
    .where(eq(sourceDocuments.id, documentId));
  return { labResultIds: idsOf(ofDocument), documents };
}

export async function findDeletion(db: Database, record: RecordRef): Promise<Deletion> {
  const labs = await findLabs(db, record);
  const ids = [record.id, ...labs.labResultIds, ...idsOf(labs.documents)];

  const prepDocIds = idsOf(
    await db.select({ id: prepDocs.id }).from(prepDocs).where(madeFromAny(prepDocs.inputIds, ids)),
  );
  ids.push(...prepDocIds);

  const madeHandouts = await db
    .select()
    .from(handouts)
    .where(or(eq(handouts.id, record.id), madeFromAny(handouts.inputIds, ids)));
  ids.push(...idsOf(madeHandouts));

  return { ...labs, ids, prepDocIds, handouts: madeHandouts };
}

/** How many logged and queued AI requests were made from any of these. */
export async function countRequestsMadeFrom(
  db: Database,
  ids: string[],
): Promise<{ sent: number; queued: number }> {
  return {
    sent: await db.$count(sentLog, madeFromAny(sentLog.inputIds, ids)),
    queued: await db.$count(aiQueue, madeFromAny(aiQueue.inputIds, ids)),
  };
}

/** A chat turn that was built on a deleted record can still be read, and is never sent again. */
function aiDeletionWrites(db: Database, ids: string[]): Write[] {
  return [
    db.delete(sentLog).where(madeFromAny(sentLog.inputIds, ids)),
    db.delete(aiQueue).where(madeFromAny(aiQueue.inputIds, ids)),
    ...writesFor(ids, (some) => db.delete(messages).where(inArray(messages.conversationId, some))),
    db.update(messages).set({ withdrawn: true }).where(madeFromAny(messages.inputIds, ids)),
  ];
}

export function deletionWrites(db: Database, deletion: Deletion): Write[] {
  const recordWrites = [
    labResults,
    sourceDocuments,
    notes,
    medications,
    prepDocs,
    conversations,
  ].flatMap((table) =>
    writesFor(deletion.ids, (ids) => db.delete(table).where(inArray(table.id, ids))),
  );
  return [
    ...recordWrites,
    ...aiDeletionWrites(db, deletion.ids),
    ...handoutDeletionWrites(db, idsOf(deletion.handouts)),
  ];
}
