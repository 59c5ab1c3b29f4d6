import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { LANGUAGES } from '@/domain/language';
import { PREP_KINDS } from '@/domain/prepare/types';

export const medications = sqliteTable('medications', {
  id: text().primaryKey(),
  name: text().notNull(),
  dose: text().notNull(),
  frequency: text().notNull(),
  startedOn: text(),
  stoppedOn: text(),
  explanation: text(),
});

export const prepDocs = sqliteTable(
  'prepDocs',
  {
    id: text().primaryKey(),
    kind: text({ enum: PREP_KINDS }).notNull(),
    inputIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    visitOn: text(),
    subject: text().notNull(),
    output: text().notNull(),
    questions: text({ mode: 'json' }).$type<string[]>().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    aiGenerated: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('prepDocsByTime').on(table.createdAt, table.id)],
);
