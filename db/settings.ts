import { sql } from 'drizzle-orm';
import type { Settings } from '@/domain/settings';
import type { Database } from './database';
import { settings } from './schema/settings';

export async function readChosenSettings(db: Database): Promise<Partial<Settings>> {
  const rows = await db.select().from(settings);
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export async function saveSettings(db: Database, changes: Partial<Settings>): Promise<void> {
  const rows = Object.entries(changes).map(([key, value]) => ({
    key,
    value: JSON.stringify(value),
  }));
  await db
    .insert(settings)
    .values(rows)
    .onConflictDoUpdate({ target: settings.key, set: { value: sql`excluded.value` } });
}
