import { saveMedication } from '@/db/medications';
import { findPrepDoc } from '@/db/prepDocs';
import { createOnboardedServices } from '@/test/fakes/services';
import { storeLabs } from '@/test/labs';
import { storeNote } from '@/test/notes';
import { wordingFor } from '../wording';
import { loadVisit, suggestChosen } from './visit';
import { writePlainVisit } from './writePlainly';

const GLUCOSE = { name: 'Glucose', value: '105', unit: 'mg/dL', range: '70-99' };
const FERRITIN = { name: 'Ferritin', value: '11', unit: 'ng/mL', range: '15-150' };
const LDL = { name: 'LDL', value: '94', unit: 'mg/dL', range: '<100' };

let services;
beforeEach(async () => (services = await createOnboardedServices()));

async function write(language = 'en') {
  const chosen = await suggestChosen(services);
  const visit = await loadVisit(services, { reason: 'Yearly check', visitOn: null, chosen });
  const id = await writePlainVisit(services, wordingFor(services, language), visit);
  return findPrepDoc(services.db, id);
}

describe('the suggested choice', () => {
  test('is the results outside their range', async () => {
    const [glucose] = await storeLabs(services, GLUCOSE, LDL);
    expect((await suggestChosen(services)).labs).toEqual([glucose.id]);
  });

  test('is the latest day’s results when none is flagged', async () => {
    const [ldl] = await storeLabs(services, LDL, { ...GLUCOSE, value: '90', on: '2025-01-01' });
    expect((await suggestChosen(services)).labs).toEqual([ldl.id]);
  });

  test('leaves out notes older than a month', async () => {
    await storeNote(services, 'Headache', '2026-11-01');
    const recent = await storeNote(services, 'Headache', '2026-12-20');
    expect((await suggestChosen(services)).notes).toEqual([recent.id]);
  });

  test('leaves out a medication that has been stopped', async () => {
    const pill = { name: 'Zinc', dose: '', frequency: '' };
    await saveMedication(services.db, { ...pill, id: 'stopped', stoppedOn: '2026-12-01' });
    await saveMedication(services.db, { ...pill, id: 'current' });
    expect((await suggestChosen(services)).medications).toEqual(['current']);
  });
});

describe('a visit written by the phone', () => {
  test('names the results above and below their range', async () => {
    await storeLabs(services, GLUCOSE, FERRITIN, LDL);
    expect((await write()).output).toBe(
      'Above the lab range: Glucose.\nBelow the lab range: Ferritin.',
    );
  });

  test('counts a symptom once for each day', async () => {
    for (const date of ['2027-01-02', '2027-01-05', '2027-01-05']) {
      await storeNote(services, 'Headache', date);
    }
    expect((await write()).output).toContain('Headache (2 days)');
  });

  test('holds no word of a note', async () => {
    await storeNote(services, 'Headache after the marzipan');
    expect(JSON.stringify(await write())).not.toContain('marzipan');
  });

  test('asks each question once', async () => {
    await storeLabs(services, GLUCOSE, FERRITIN);
    const { questions } = await write();
    expect(questions).toEqual([...new Set(questions)]);
  });

  test('has questions even with nothing chosen', async () => {
    expect((await write()).questions).toHaveLength(2);
  });

  test('is in the app’s language, and not marked as AI', async () => {
    await storeLabs(services, GLUCOSE);
    expect(await write('de')).toMatchObject({
      output: 'Über dem Referenzbereich: Glukose.',
      language: 'de',
      aiGenerated: false,
    });
  });
});
