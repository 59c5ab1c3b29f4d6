import { BIOMARKERS } from '@/data/biomarkers';
import { addDays } from '@/domain/calendar';
import { toCandidates } from '@/domain/labs/candidates';
import { finishReview, startReview } from '@/domain/labs/review/rows';
import { PICKED_FOLDER } from '@/services/picker/types';
import type { Services } from '@/services/types';
import { saveImport } from '@/workflows/labs/save';
import { discardPicked } from '@/workflows/labs/sourceFiles';
import { today } from '@/workflows/time';
import { LABORATORIES, type Laboratory } from './labReports';

const TEN_YEARS_OF_VISITS = 100;
const DAYS_BETWEEN_VISITS = 36;
const TESTS_A_VISIT = 100;

/** Each visit goes through a real import, so that it has a source to open. */
async function importReports(services: Services, { daysAgo, rows }: Laboratory): Promise<void> {
  const source = { kind: 'record', path: `${PICKED_FOLDER}/sample.csv` } as const;
  for (const [visit, days] of daysAgo.entries()) {
    const date = addDays(today(services), -days);
    const printed = rows
      .map(([name, unit, range, ...values]) => ({ name, value: values[visit] ?? '', unit, range }))
      .filter(({ value }) => value !== '');
    const lines = printed.map((row) => [date, ...Object.values(row)].join(';'));
    const csv = ['Date;Test;Value;Unit;Range', ...lines].join('\n');
    await services.cache.write(source.path, new TextEncoder().encode(csv));

    const candidates = toCandidates(printed.map((row) => ({ ...row, dates: [date] })));
    const results = finishReview(startReview(candidates, today(services)));
    if (!results) throw new Error(`The sample report of ${date} needs an answer.`);
    await saveImport(services, source, results, async () => 'keep');
  }
  await discardPicked(services, source);
}

/** Four years of reports from three countries. */
export async function fillLabs(services: Services): Promise<void> {
  for (const laboratory of LABORATORIES) await importReports(services, laboratory);
}

/** For trying the app at scale: by default 10,000 results, whose numbers mean nothing. */
export function fillManyLabs(services: Services, visits = TEN_YEARS_OF_VISITS): Promise<void> {
  const daysAgo = Array.from({ length: visits }, (_, visit) => (visit + 1) * DAYS_BETWEEN_VISITS);
  return importReports(services, {
    daysAgo,
    rows: BIOMARKERS.slice(0, TESTS_A_VISIT).map(({ names, unit }, index) => [
      names.en,
      unit,
      '40-60',
      ...daysAgo.map((days) => (50 + 12 * Math.sin(index + days / 200)).toFixed(1)),
    ]),
  });
}
