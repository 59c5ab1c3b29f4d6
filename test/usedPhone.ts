import { saveSettings } from '@/db/settings';
import type { Services } from '@/services/types';
import { runJob } from '@/workflows/ai/jobs/runJob';
import { queueJob } from '@/workflows/ai/queue';
import { proposeRead } from '@/workflows/ai/shortReads';
import { recoveryCode } from '@/workflows/backup/makeBackup';
import { deleteRecord } from '@/workflows/deletion/deleteRecord';
import { saveImport } from '@/workflows/labs/save';
import { discardPicked } from '@/workflows/labs/sourceFiles';
import { loadCurrentRead } from '@/workflows/reads/currentRead';
import { syncHealth } from '@/workflows/reads/sync';
import { publishSnapshot } from '@/workflows/surfaces/publish';
import { wordingFor } from '@/workflows/wording';
import { approve, ask, createConnectedServices, explain, questionJob } from './ai';
import { pdfOf } from './documents/pdfOf';
import { createOnboardedServices, type FakeServices } from './fakes/services';
import { storeLinkedHandout, storeMedication } from './handouts';
import { labResult, type Printed } from './labs';
import { storeNote } from './notes';
import { hrv, sleep, stepsByNoon } from './reads';

export const GLUCOSE = { name: 'Glucose', value: '105', unit: 'mg/dL', range: '70-99' };
export const FERRITIN = { name: 'Ferritin', value: '11', unit: 'ng/mL', range: '15-150' };
const TSH = { name: 'TSH', value: '<0.1', unit: 'mIU/L', range: '0.4-4.0' };

/** Saves results as an import of this PDF, and gives them back as they are stored. */
export async function storeReport(
  services: Services,
  printed: Printed[],
  pdf = pdfOf(['Riverside Laboratory']),
) {
  const source = { kind: 'pdf', path: 'picked/report.pdf' } as const;
  await services.cache.write(source.path, pdf);
  const results = await saveImport(services, source, printed.map(labResult), async () => 'keep');
  await discardPicked(services, source);
  return results!;
}

async function storeLabsAndNotes(services: Services) {
  await storeNote(services, 'Headache after lunch');
  await storeNote(services, 'Müde, थकान, 疲倦', '2027-01-05');
  return storeReport(services, [GLUCOSE, FERRITIN, TSH]);
}

/** A phone with three lab results, the PDF that they came from, and two notes. */
export async function createPhoneWithRecords() {
  const services = await createOnboardedServices();
  await storeLabsAndNotes(services);
  return services;
}

async function storeHealth(services: FakeServices) {
  services.health.days = [...hrv(40), ...sleep(430)];
  services.health.hourlySteps = stepsByNoon([3000, 3100]);
  services.health.latestGlucose = { takenAt: '2027-01-07T07:00:00.000Z', value: 99 };
  await syncHealth(services);
  await publishSnapshot(services);
}

async function storeAiWork(services: Services) {
  const read = await loadCurrentRead(services);
  await runJob(services, approve(proposeRead(wordingFor(services, 'en'), read)));
  await explain(services, { biomarker: 'glucose' });
  await ask(services, 'Is my ferritin low?');
  await queueJob(services, await questionJob(services, 'And my sleep?'));
}

/**
 * A phone with a row in every table and every keychain entry. It has two live links: one of a
 * handout, and one of a handout that was deleted offline.
 */
export async function createFullyUsedPhone() {
  const services = await createConnectedServices();
  await saveSettings(services.db, { accent: 'violet' });
  await recoveryCode(services);
  await storeHealth(services);
  const results = await storeLabsAndNotes(services);
  await storeMedication(services);
  await storeAiWork(services);
  await storeLinkedHandout(services, { inputIds: results.map(({ id }) => id) });

  const { prepDocId } = await storeLinkedHandout(services);
  services.network.setOnline(false);
  await deleteRecord(services, { kind: 'prepDoc', id: prepDocId });
  services.network.setOnline(true);
  return services;
}
