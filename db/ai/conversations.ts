import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { Conversation } from '@/domain/ai/conversation';
import type { Database } from '../database';
import { conversations, messages } from '../schema/ai';
import { writeAll } from '../writes';

export type StoredMessage = typeof messages.$inferSelect;
export type NewMessage = typeof messages.$inferInsert;

/** The one that was last written in comes first. */
export function listConversations(
  db: Database,
  limit: number,
  after: Conversation | null = null,
): Promise<Conversation[]> {
  const { id, updatedAt } = conversations;
  return db
    .select()
    .from(conversations)
    .where(after ? sql`(${updatedAt}, ${id}) < (${after.updatedAt}, ${after.id})` : undefined)
    .orderBy(desc(updatedAt), desc(id))
    .limit(limit);
}

export async function findConversation(db: Database, id: string): Promise<Conversation | null> {
  return (await db.select().from(conversations).where(eq(conversations.id, id)).get()) ?? null;
}

/** Adds the conversation. One that exists keeps its title, and takes the draft and the time. */
export async function saveDraft(db: Database, conversation: Conversation): Promise<void> {
  const { draft, updatedAt } = conversation;
  await db
    .insert(conversations)
    .values(conversation)
    .onConflictDoUpdate({ target: conversations.id, set: { draft, updatedAt } });
}

export async function renameConversation(db: Database, id: string, title: string): Promise<void> {
  await db.update(conversations).set({ title }).where(eq(conversations.id, id));
}

/** Saves a question with its reply, and clears the draft if it was that question. */
export async function saveExchange(
  db: Database,
  conversation: Conversation,
  question: NewMessage,
  reply: NewMessage,
): Promise<void> {
  const { id, updatedAt } = conversation;
  await writeAll(db, [
    db
      .insert(conversations)
      .values(conversation)
      .onConflictDoUpdate({ target: conversations.id, set: { updatedAt } }),
    db
      .update(conversations)
      .set({ draft: '' })
      .where(and(eq(conversations.id, id), eq(conversations.draft, question.text))),
    db.insert(messages).values([question, reply]),
  ]);
}

/** Newest first. */
export function listMessages(
  db: Database,
  conversationId: string,
  limit: number,
  after: StoredMessage | null = null,
): Promise<StoredMessage[]> {
  const older = after ? lt(messages.sequence, after.sequence) : undefined;
  return db
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), older))
    .orderBy(desc(messages.sequence))
    .limit(limit);
}

export async function hasMessage(db: Database, id: string): Promise<boolean> {
  const found = await db.select({ id: messages.id }).from(messages).where(eq(messages.id, id));
  return found.length > 0;
}
