import { integer, primaryKey, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { Method, MetricType } from '@/domain/health/types';

export const metricDaily = sqliteTable(
  'metricDaily',
  {
    date: text().notNull(),
    type: text().$type<MetricType>().notNull(),
    value: real().notNull(),
    unit: text().notNull(),
    source: text().notNull(),
    method: text().$type<Method>().notNull().default('standard'),
    partial: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.date, table.type, table.source, table.method] })],
);

/** Only the days that a read compares with are kept. */
export const hourlySteps = sqliteTable('hourlySteps', {
  date: text().primaryKey(),
  counts: text({ mode: 'json' }).$type<number[]>().notNull(),
});

/** One row at most. */
export const latestGlucose = sqliteTable('latestGlucose', {
  takenAt: text().primaryKey(),
  value: real().notNull(),
});

/** The last day on which the health store gave readings of each type. */
export const healthSyncs = sqliteTable('healthSyncs', {
  type: text().$type<MetricType>().primaryKey(),
  syncedOn: text().notNull(),
});

export const reads = sqliteTable(
  'reads',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    kind: text({ enum: ['morning', 'midday', 'evening', 'ninetyDay'] }).notNull(),
    createdAt: text().notNull(),
    headline: text().notNull(),
    body: text().notNull(),
    vitalityIn: integer().notNull(),
    vitalityTotal: integer().notNull(),
    inputs: text({ mode: 'json' }).notNull(),
    aiGenerated: integer({ mode: 'boolean' }).notNull(),
    writer: text({ enum: ['device', 'onDeviceModel', 'cloud'] }).notNull(),
  },
  (table) => [uniqueIndex('readsByDay').on(table.date, table.kind)],
);
