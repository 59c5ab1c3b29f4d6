import {
  ask,
  CHAT_ID,
  createConnectedServices,
  explain,
  questionJob,
  savedMessages,
} from '@/test/ai';
import { storeLinkedHandout, storeMedication } from '@/test/handouts';
import { storeLabs } from '@/test/labs';
import { storeNote } from '@/test/notes';
import { everythingStored, rowCounts, tablesInUse, textsIn } from '@/test/storage';
import { createFullyUsedPhone, FERRITIN, GLUCOSE, storeReport } from '@/test/usedPhone';
import { runJob } from '../ai/jobs/runJob';
import { queueJob } from '../ai/queue';
import { exportLabs } from '../backup/exportLabs';
import { createLink } from '../handout/createLink';
import { printHandout } from '../handout/print';
import { countAlsoDeleted, deleteRecord } from './deleteRecord';

const TABLES_OF_AN_EMPTY_APP = ['aiState', 'settings'];

let services;
beforeEach(async () => (services = await createConnectedServices()));

/** Each stores a record, and gives its id with the ids that a visit's summary would be made from. */
const INPUTS = {
  async labResult() {
    const [{ id }] = await storeReport(services, [GLUCOSE]);
    return { id, inputIds: [id] };
  },
  async sourceDocument() {
    const [{ id, sourceDocId }] = await storeReport(services, [GLUCOSE, FERRITIN]);
    return { id: sourceDocId, inputIds: [id] };
  },
  async note() {
    const { id } = await storeNote(services, 'Dizzy');
    return { id, inputIds: [id] };
  },
  async medication() {
    const { id } = await storeMedication(services);
    return { id, inputIds: [id] };
  },
};

/** A summary that the AI wrote, with its handout and link, and a request to write it again. */
async function prepareVisit(inputIds) {
  const doc = { subject: 'Check-up', visitOn: null, inputIds };
  const job = {
    kind: 'visit',
    targetId: 'visit',
    title: '',
    text: '',
    doc,
    context: [],
    medications: [],
  };
  await runJob(services, job);
  await printHandout(services, 'visit');
  await createLink(services, 'visit');
  await queueJob(services, job);
}

describe.each(Object.keys(INPUTS))('deleting a %s', (kind) => {
  async function storeWithVisit() {
    const { id, inputIds } = await INPUTS[kind]();
    await prepareVisit(inputIds);
    return { kind, id };
  }

  test('first says what was made from it', async () => {
    expect(await countAlsoDeleted(services, await storeWithVisit())).toMatchObject({
      prepDocs: 1,
      handouts: 1,
      links: 1,
      sent: 1,
      queued: 1,
    });
  });

  test('takes its summary, handout, log entry and queued request', async () => {
    await deleteRecord(services, await storeWithVisit());
    expect(await tablesInUse(services)).toEqual(TABLES_OF_AN_EMPTY_APP);
  });

  test('leaves no file', async () => {
    await deleteRecord(services, await storeWithVisit());
    expect(textsIn(services.files)).toEqual({});
  });

  test('revokes the link', async () => {
    await deleteRecord(services, await storeWithVisit());
    expect(await services.links.countHosted()).toBe(0);
  });

  test('touches nothing else', async () => {
    services = await createFullyUsedPhone();
    const before = await everythingStored(services);
    await deleteRecord(services, await storeWithVisit());
    const tables = { ...before.tables, pendingRevocations: [] };
    expect(await everythingStored(services)).toEqual({ ...before, tables });
  });
});

describe('a source document', () => {
  let first;
  let last;

  beforeEach(async () => {
    const results = await storeReport(services, [GLUCOSE, FERRITIN]);
    [first, last] = results.map(({ id }) => ({ kind: 'labResult', id }));
    await deleteRecord(services, first);
  });

  test('stays while it has a result', async () => {
    expect(await rowCounts(services)).toMatchObject({ labResults: 1, sourceDocuments: 1 });
    expect(services.files.contents.size).toBe(1);
  });

  test('is said to go with its last result', async () => {
    expect(await countAlsoDeleted(services, last)).toMatchObject({ labResults: 0, documents: 1 });
  });

  test('goes with its last result', async () => {
    await deleteRecord(services, last);
    expect(await rowCounts(services)).toMatchObject({ labResults: 0, sourceDocuments: 0 });
    expect(services.files.contents.size).toBe(0);
  });

  test('stays when a result that is already gone is deleted again', async () => {
    await deleteRecord(services, first);
    expect(await rowCounts(services)).toMatchObject({ labResults: 1, sourceDocuments: 1 });
  });
});

describe('a chat about a lab result that is then deleted', () => {
  beforeEach(async () => {
    services.ai.replyWith('Keep regular hours.');
    await ask(services, 'How can I sleep better?');
    const [{ id }] = await storeLabs(services, FERRITIN);
    services.ai.replyWith('Your iron store is low.');
    await ask(services, 'Is my ferritin fine?');
    services.ai.replyWith('As I said, that store is low.');
    await ask(services, 'Say that again');
    await deleteRecord(services, { kind: 'labResult', id });
    await ask(services, 'Anything else?');
  });

  test('never sends that turn again, nor a later one that may repeat it', () => {
    expect(services.ai.requests.at(-1).words).not.toMatch(/ferritin|store is low|Say that again/i);
  });

  test('still sends the turns from before it', () => {
    expect(services.ai.requests.at(-1).words).toContain('Keep regular hours.');
  });

  test('can still be read', async () => {
    expect(await savedMessages(services)).toHaveLength(8);
  });
});

test('an explanation keeps none of a deleted result’s numbers', async () => {
  const [{ id }] = await storeLabs(services, { ...GLUCOSE, value: '123.45', range: '67.8-98.7' });
  await explain(services, { biomarker: 'glucose' });
  await deleteRecord(services, { kind: 'labResult', id });
  expect(JSON.stringify(await everythingStored(services))).not.toMatch(/123\.45|67\.8|98\.7/);
});

test('a handout goes with a result that it shows only as the previous value', async () => {
  const [latest, previous] = await storeLabs(services, GLUCOSE, { ...GLUCOSE, on: '2026-06-02' });
  await storeLinkedHandout(services, { inputIds: [latest.id] });
  await deleteRecord(services, { kind: 'labResult', id: previous.id });
  expect(await rowCounts(services)).toMatchObject({ prepDocs: 1, handouts: 0 });
});

test('an export that holds a deleted result does not stay in the cache', async () => {
  const [{ id }] = await storeLabs(services, GLUCOSE);
  await exportLabs(services, 'csv');
  await deleteRecord(services, { kind: 'labResult', id });
  expect(textsIn(services.cache)).toEqual({});
});

test('a deleted note’s words are not left in the database’s free pages', async () => {
  const { id } = await storeNote(services, 'Xylophone');
  await deleteRecord(services, { kind: 'note', id });
  await services.dbFile.close();
  expect(Buffer.from(services.sqlite.file).includes('ylophone')).toBe(false);
});

test('a conversation takes its messages, log entries and queued questions, and no result', async () => {
  await storeLabs(services, FERRITIN);
  await ask(services, 'Is my ferritin fine?');
  await queueJob(services, await questionJob(services, 'Why?'));
  await deleteRecord(services, { kind: 'conversation', id: CHAT_ID });
  expect(await tablesInUse(services)).toEqual(['aiState', 'labResults', 'settings']);
});

test('a saved result takes its handout, link and requests, and not what it was made from', async () => {
  await prepareVisit([(await storeNote(services, 'Dizzy')).id]);
  await deleteRecord(services, { kind: 'prepDoc', id: 'visit' });
  expect(await tablesInUse(services)).toEqual(['aiState', 'notes', 'settings']);
  expect(await services.links.countHosted()).toBe(0);
});

test('a handout takes its files and link, and not its saved result', async () => {
  const { id } = await storeLinkedHandout(services);
  await deleteRecord(services, { kind: 'handout', id });
  expect(await tablesInUse(services)).toEqual(['aiState', 'prepDocs', 'settings']);
  expect(textsIn(services.files)).toEqual({});
  expect(await services.links.countHosted()).toBe(0);
});

test('offline, deleting says how many links are still live', async () => {
  const { id } = await storeLinkedHandout(services);
  services.network.setOnline(false);
  expect(await deleteRecord(services, { kind: 'handout', id })).toBe(1);
});
