import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Source } from '@/domain/ai/context';
import type { ExplainedResult } from '@/domain/ai/conversation';
import type { AiJob } from '@/domain/ai/jobs';
import type { Prompt } from '@/domain/ai/requests';
import { AI_STATUSES, type Pause, type RequestFailure } from '@/domain/ai/state';
import type { ConfirmedText } from '@/domain/redaction/confirmedText';

/** One row while an account is connected. The key and its address are in the keychain. */
export const aiState = sqliteTable('aiState', {
  /** New with each key. */
  id: text().primaryKey(),
  model: text().notNull(),
  status: text({ enum: AI_STATUSES }).notNull(),
  pause: text().$type<Pause>(),
  resetsAt: text(),
  lastCheckedAt: text().notNull(),
});

export const conversations = sqliteTable(
  'conversations',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    draft: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [index('conversationsByTime').on(table.updatedAt, table.id)],
);

export const messages = sqliteTable(
  'messages',
  {
    /** Orders messages, which their times can't do when the phone's clock is changed. */
    sequence: integer().primaryKey(),
    id: text().notNull().unique(),
    conversationId: text().notNull(),
    role: text({ enum: ['user', 'ai'] }).notNull(),
    text: text().notNull(),
    redactedSent: text().$type<ConfirmedText>(),
    createdAt: text().notNull(),
    sources: text({ mode: 'json' }).$type<Source[]>().notNull().default([]),
    explained: text({ mode: 'json' }).$type<ExplainedResult[]>().notNull().default([]),
    followUps: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    stopped: integer({ mode: 'boolean' }).notNull().default(false),
    inputIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    withdrawn: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('messagesInOrder').on(table.conversationId, table.sequence)],
);

/** The AI's words for a read. The read's computed text is never replaced. */
export const readProse = sqliteTable('readProse', {
  readId: text().primaryKey(),
  fingerprint: text().notNull(),
  text: text().notNull(),
  writer: text({ enum: ['onDeviceModel', 'cloud'] }).notNull(),
  sources: text({ mode: 'json' }).$type<Source[]>().notNull(),
});

export const sentLog = sqliteTable('sentLog', {
  sequence: integer().primaryKey(),
  id: text().notNull().unique(),
  sentAt: text().notNull(),
  kind: text().$type<AiJob['kind']>().notNull(),
  recipient: text().notNull(),
  model: text().notNull(),
  inputIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  prompt: text({ mode: 'json' }).$type<Prompt>().notNull(),
});

export const aiQueue = sqliteTable('aiQueue', {
  sequence: integer().primaryKey(),
  id: text().notNull().unique(),
  approvedAt: text().notNull(),
  /** Whom the user agreed to send it to. */
  recipient: text().notNull(),
  /** Why it waits for the user instead of for the network. */
  heldBy: text().$type<RequestFailure | 'otherRecipient'>(),
  inputIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  job: text({ mode: 'json' }).$type<AiJob>().notNull(),
});
