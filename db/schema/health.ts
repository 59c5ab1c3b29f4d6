import { integer, primaryKey, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

export const metricDaily = sqliteTable(
  'metricDaily',
  {
    date: text().notNull(),
    type: text({
      enum: ['steps', 'sleepMin', 'restingHr', 'hrv', 'glucose', 'cycleDay'],
    }).notNull(),
    value: real().notNull(),
    unit: text().notNull(),
    source: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.date, table.type] })],
);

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
