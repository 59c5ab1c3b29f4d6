import { createOnboardedServices } from '@/test/fakes/services';
import { storeLabs, type Printed } from '@/test/labs';
import {
  readImportResults,
  readLatestResults,
  readPreviousResults,
  readRecentResults,
  readResultsByIds,
  readTimeline,
} from './labResults';

const glucose = (on: string, value: string, more: Partial<Printed> = {}) => ({
  name: 'Glucose',
  unit: 'mg/dL',
  on,
  value,
  ...more,
});

async function stored(...printed: Printed[]) {
  const services = await createOnboardedServices();
  const ids = (await storeLabs(services, ...printed)).map(({ id }) => id);
  return { db: services.db, ids };
}

const values = (results: { value: number | null }[]) => results.map(({ value }) => value);

test('latest means latest collected, whatever the order of import', async () => {
  const { db } = await stored(glucose('2026-06-01', '97'), glucose('2024-01-01', '84'));
  expect(values(await readLatestResults(db))).toEqual([97]);
});

test('a biomarker has one timeline, whatever each laboratory called it', async () => {
  const names = ['Glucose', 'Glukose', 'Glycémie', '葡萄糖'];
  const { db } = await stored(...names.map((name) => glucose('2026-01-01', '90', { name })));
  expect(await readTimeline(db, 'glucose')).toHaveLength(4);
});

test('recent results are limited for each biomarker, not in all', async () => {
  const { db } = await stored(
    glucose('2024-01-01', '84'),
    glucose('2025-01-01', '91'),
    glucose('2026-01-01', '97'),
    glucose('2020-01-01', '130', { name: 'LDL' }),
  );
  expect((await readRecentResults(db, 2)).map(values)).toEqual([[97, 91], [130]]);
});

test('an unconfirmed result reaches no chart, request or handout', async () => {
  const { db, ids } = await stored(
    glucose('2026-01-01', '97', { confirmed: false, sourceDocId: 'a' }),
  );
  const answers = [
    readLatestResults(db),
    readTimeline(db, 'glucose'),
    readResultsByIds(db, ids),
    readImportResults(db, 'a'),
  ];
  expect((await Promise.all(answers)).flat()).toEqual([]);
});

test('the result before is the last confirmed one of an earlier day', async () => {
  const { db, ids } = await stored(
    glucose('2026-01-01', '105'),
    glucose('2026-01-01', '104'),
    glucose('2025-06-01', '99', { confirmed: false }),
    glucose('2025-01-01', '91'),
    glucose('2024-01-01', '84'),
  );
  expect((await readPreviousResults(db, ids)).get(ids[0]!)?.value).toBe(91);
});
