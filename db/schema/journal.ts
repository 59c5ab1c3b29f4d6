import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { TagCorrections } from '@/domain/journal/note';
import type { Tag } from '@/domain/journal/tags';

export const notes = sqliteTable(
  'notes',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    text: text().notNull(),
    /** The text without case or accents. SQLite folds only ASCII by itself. */
    searchText: text().notNull(),
    tags: text({ mode: 'json' }).$type<Tag[]>().notNull(),
    corrections: text({ mode: 'json' }).$type<TagCorrections>().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('notesByDate').on(table.date, table.createdAt, table.id)],
);
