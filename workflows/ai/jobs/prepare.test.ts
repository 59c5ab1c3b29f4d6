import { listMedications, saveMedication } from '@/db/medications';
import { findPrepDoc } from '@/db/prepDocs';
import { createConnectedServices } from '@/test/ai';
import { storeNote } from '@/test/notes';
import { deleteRecord } from '@/workflows/deletion/deleteRecord';
import { wordingFor } from '@/workflows/wording';
import { tagOffers } from '../offers';
import { runJob } from './runJob';

const doc = { subject: 'Dr. Lee, about headaches', visitOn: '2027-01-12', inputIds: [] };
const job = { targetId: 'doc', title: 'Visit', doc, context: [], medications: [] };
const visit = { ...job, kind: 'visit', text: '[NAME], about headaches' };

let services;
beforeEach(async () => (services = await createConnectedServices({ language: 'de' })));

test.each(['visit', 'document'])('a %s job is saved as a prep document', async (kind) => {
  services.ai.replyWith({ summary: 'Kurz gesagt.', questions: ['Warum?'] });
  await runJob(services, { ...visit, kind });
  expect(await findPrepDoc(services.db, 'doc')).toMatchObject({
    ...doc,
    kind,
    output: 'Kurz gesagt.',
    questions: ['Warum?'],
    language: 'de',
    aiGenerated: true,
  });
});

test('a visit’s own words and date stay on the phone', async () => {
  await runJob(services, visit);
  expect(services.ai.requests[0].words).not.toMatch(/Lee|2027/);
});

test('a job is not sent once one of its records has been deleted', async () => {
  const note = await storeNote(services, 'Headache');
  const context = tagOffers(services, wordingFor(services, 'en'), [note]);
  await deleteRecord(services, { kind: 'note', id: note.id });
  await expect(runJob(services, { ...visit, context })).rejects.toThrow('cancelled');
  expect(services.ai.requests).toEqual([]);
});

test('each medication gets the explanation of its own line', async () => {
  for (const name of ['Zinc', 'Aspirin']) {
    await saveMedication(services.db, { id: name, name, dose: '', frequency: '' });
  }
  const medications = ['Zinc', 'Aspirin'].map((name) => ({ id: name, asListed: name, line: name }));
  await runJob(services, { ...job, kind: 'medication', medications });
  expect(await listMedications(services.db)).toMatchObject([
    { name: 'Aspirin', explanation: 'Explanation 2.' },
    { name: 'Zinc', explanation: 'Explanation 1.' },
  ]);
});

test('a medication renamed after the preview does not get the old name’s explanation', async () => {
  await saveMedication(services.db, { id: 'pill', name: 'Warfarin', dose: '', frequency: '' });
  const medications = [{ id: 'pill', asListed: 'Zinc', line: 'Zinc' }];
  await runJob(services, { ...job, kind: 'medication', medications });
  expect(await listMedications(services.db)).toMatchObject([{ explanation: null }]);
});

test('Markdown in a reply is saved as plain words', async () => {
  services.ai.replyWith({ summary: '**Kurz** gesagt.', questions: ['1. Warum?'] });
  await runJob(services, visit);
  expect(await findPrepDoc(services.db, 'doc')).toMatchObject({
    output: 'Kurz gesagt.',
    questions: ['Warum?'],
  });
});
