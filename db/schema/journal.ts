import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const notes = sqliteTable(
  'notes',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    /** Never leaves the phone. */
    text: text().notNull(),
    tags: text({ mode: 'json' }).$type<string[]>().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('notesByDate').on(table.date, table.createdAt)],
);
