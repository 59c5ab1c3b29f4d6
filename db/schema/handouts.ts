import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Page } from '@/domain/handout/page';
import type { HandoutChoices } from '@/domain/handout/types';

export const handouts = sqliteTable('handouts', {
  id: text().primaryKey(),
  prepDocId: text().notNull().unique(),
  inputIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  choices: text({ mode: 'json' }).$type<HandoutChoices>().notNull(),
  page: text({ mode: 'json' }).$type<Page>(),
  pdfPath: text(),
  ownerToken: text(),
  linkUrl: text(),
  linkExpiresAt: text(),
  linkedPdfPath: text(),
  revoked: integer({ mode: 'boolean' }).notNull().default(false),
});

/** Links that are to be revoked. A row holds nothing else, since it outlives deleted data. */
export const pendingRevocations = sqliteTable('pendingRevocations', {
  ownerToken: text().primaryKey(),
  /** Null for an upload that was never confirmed, and so never became a link. */
  expiresAt: text(),
});
