import { saveMedication } from '@/db/medications';
import { syncHealth } from '@/workflows/reads/sync';
import type { FakeServices } from '../fakes/services';
import { storeLabs } from '../labs';
import { storeNote } from '../notes';

export const IMPORT_ID = 'f00dfeed-import';

const DAILY_VALUES = {
  steps: [13579, 12468, 14321],
  sleepMin: [437, 463, 419],
  hrv: [47.31, 52.17, 43.59],
  restingHr: [61.73, 58.29, 63.41],
  glucose: [103.37, 97.53, 108.71],
};

/** Everything distinctive that `fillWithSecrets` stores. None of it may be in any request. */
// prettier-ignore
const SECRETS = [
  ...Object.values(DAILY_VALUES).flat().map((value) => String(Math.trunc(value) > 99 ? Math.trunc(value) : value)),
  'marzipan', 'zeppelin', 'Okonkwo', 'Henrietta', 'Wristwatch', 'cycle', 'Zolpidem',
  '187.6', '171.9', '71.5', '98.5', '6.283', 'Turbid', 'Unobtainium', IMPORT_ID,
  '2026', '2027', 'December', 'January',
];

/** Fills a phone with one of everything that is private. */
export async function fillWithSecrets(services: FakeServices) {
  for (const [type, values] of Object.entries(DAILY_VALUES)) {
    const days = Array.from({ length: 100 }, (_, day) => values[day % values.length]);
    services.health.record(type, days, { source: 'Henrietta’s Wristwatch' });
  }
  services.health.record('cycleDay', [11, 12, 13]);
  await syncHealth(services);

  const glucose = { name: 'Glucose', unit: 'mg/dL', range: '71.5-98.5' };
  const imported = { on: '2026-12-14', sourceDocId: IMPORT_ID };
  const labs = await storeLabs(
    services,
    { ...glucose, value: '171.9', on: '2026-06-02' },
    { ...glucose, ...imported, value: '187.6' },
    { ...imported, name: 'Panel for Dr. Okonkwo', value: '6.283', unit: 'mg/L', range: '1-4' },
    { ...imported, name: 'Urine appearance', value: 'Turbid' },
    { ...imported, name: 'Unobtainium', value: '3', unit: 'nq/rnL', confirmed: false },
  );
  const note = await storeNote(services, 'Headache after marzipan on the zeppelin with Henrietta');
  const medication = {
    id: services.cipher.newId(),
    name: 'Zolpidem',
    dose: '5 mg',
    frequency: 'At night',
    startedOn: '2026-12-01',
    stoppedOn: null,
    explanation: null,
  };
  await saveMedication(services.db, medication);
  return { labs, note, medication };
}

/** The secrets that a text gives away. */
export function secretsIn(text: string) {
  return SECRETS.filter((secret) => text.toLowerCase().includes(secret.toLowerCase()));
}
