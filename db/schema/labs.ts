import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { SPECIMENS } from '@/data/biomarkers/types';
import type { ReviewedResult } from '@/domain/labs/review/draft';
import { COMPARATORS } from '@/domain/labs/types';

export const sourceDocuments = sqliteTable('sourceDocuments', {
  id: text().primaryKey(),
  kind: text({ enum: ['pdf', 'photo', 'record'] }).notNull(),
  /** The folder that holds its file, or a file for each photo, relative to the data folder. */
  localPath: text().notNull(),
  importedAt: text().notNull(),
});

export const labResults = sqliteTable(
  'labResults',
  {
    id: text().primaryKey(),
    /** The same for every result of one biomarker, whatever each laboratory called it. */
    biomarker: text().notNull(),
    name: text().notNull(),
    biomarkerId: text(),
    specimen: text({ enum: SPECIMENS }).notNull(),
    value: real(),
    decimals: integer().notNull(),
    comparator: text({ enum: COMPARATORS }),
    textValue: text(),
    unit: text().notNull(),
    rangeLow: real(),
    rangeHigh: real(),
    rangeLowStrict: integer({ mode: 'boolean' }).notNull(),
    rangeHighStrict: integer({ mode: 'boolean' }).notNull(),
    rangeText: text(),
    collectedOn: text().notNull(),
    sourceDocId: text(),
    confirmed: integer({ mode: 'boolean' }).notNull(),
    /** Why it is not confirmed. */
    review: text({ mode: 'json' }).$type<ReviewedResult['review']>(),
    /** A backup holds it as it is now. */
    backedUp: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('labResultsByBiomarker').on(table.biomarker, table.confirmed, table.collectedOn),
    index('labResultsToReview')
      .on(table.confirmed)
      .where(sql`confirmed = 0`),
    index('labResultsToBackUp')
      .on(table.backedUp)
      .where(sql`backedUp = 0`),
    index('labResultsBySource').on(table.sourceDocId),
  ],
);
