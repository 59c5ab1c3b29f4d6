/**
 * Lives through CSV files of `date,type,value` a day at a time: each morning the app syncs from a
 * health store that holds nothing later, and makes its read. Prints a line of JSON for each file.
 */
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';
import { eachDay, instantAt, type IsoDate } from '@/domain/calendar';
import { METRIC_TYPES, toMetricDaily, type MetricDaily, type Signal } from '@/domain/health/types';
import { createOnboardedServices } from '@/test/fakes/services';
import { loadCurrentRead } from '@/workflows/reads/currentRead';
import { syncHealth } from '@/workflows/reads/sync';

const READ_TIME = '08:00';

const rowSchema = z.object({
  date: z.iso.date(),
  type: z.enum(METRIC_TYPES),
  value: z.coerce.number(),
});

interface Morning {
  date: IsoDate;
  lead: Signal | null;
  vitalityIn: number;
  vitalityTotal: number;
}

function readRows(path: string): MetricDaily[] {
  const { data } = Papa.parse(readFileSync(path, 'utf8'), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (name) => name.trim().toLowerCase(),
    transform: (cell) => cell.trim(),
  });
  return data.map((cells, index) => {
    const { data: row, error } = rowSchema.safeParse(cells);
    if (error) throw new Error(`${path}, row ${index + 1}: ${z.prettifyError(error)}`);
    return toMetricDaily(row.type, { date: row.date, value: row.value, source: 'File' });
  });
}

async function replay(rows: MetricDaily[]): Promise<Morning[]> {
  const dates = rows.map(({ date }) => date).sort();
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return [];

  const services = await createOnboardedServices();
  const mornings = [];
  for (const date of eachDay(first, last)) {
    services.clock.set(instantAt(date, READ_TIME, services.clock.zone));
    services.health.days = rows.filter((row) => row.date <= date);
    await syncHealth(services);
    const { lead, vitalityIn, vitalityTotal } = await loadCurrentRead(services);
    mornings.push({ date, lead: lead?.type ?? null, vitalityIn, vitalityTotal });
  }
  await services.dbFile.close();
  return mornings;
}

async function main(paths: string[]): Promise<void> {
  if (paths.length === 0) throw new Error('Usage: npm run replay-days -- FILE.csv...');
  for (const path of paths) console.log(JSON.stringify({ days: await replay(readRows(path)) }));
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
