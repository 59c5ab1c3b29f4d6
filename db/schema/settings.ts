import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A row for each setting that the user has chosen, its value as JSON. */
export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text().notNull(),
});
