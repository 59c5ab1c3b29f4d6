import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const sourceDocuments = sqliteTable('sourceDocuments', {
  id: text().primaryKey(),
  kind: text({ enum: ['pdf', 'photo', 'record'] }).notNull(),
  /** A file, or a folder of pages, relative to the data folder. */
  localPath: text().notNull(),
  importedAt: text().notNull(),
});

export const labResults = sqliteTable(
  'labResults',
  {
    id: text().primaryKey(),
    biomarker: text().notNull(),
    value: real(),
    unit: text().notNull(),
    rangeLow: real(),
    rangeHigh: real(),
    rangeText: text(),
    collectedOn: text().notNull(),
    sourceDocId: text(),
    confirmed: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('labResultsByBiomarker').on(table.biomarker, table.collectedOn)],
);
