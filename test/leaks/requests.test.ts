/**
 * Runs each AI feature on a phone full of secrets, through the real redactor and the real client,
 * and searches every byte that reaches the provider. A new feature is one more line in FEATURES.
 */
import { findSentPrompt, listSent } from '@/db/ai/sentLog';
import { saveMedication } from '@/db/medications';
import { photoOf } from '@/test/fakes/documents';
import { runJob } from '@/workflows/ai/jobs/runJob';
import { proposeExplanation, proposeQuestion } from '@/workflows/ai/proposals';
import { proposeRead } from '@/workflows/ai/shortReads';
import { readDocument } from '@/workflows/documents/readDocument';
import { proposeDocument, proposeMedications, proposeVisit } from '@/workflows/prepare/proposals';
import { loadVisit, suggestChosen } from '@/workflows/prepare/visit';
import { loadCurrentRead } from '@/workflows/reads/currentRead';
import { wordingFor } from '@/workflows/wording';
import { createHttpServices, KEY, startProvider } from '../aiProvider';
import { approveRedacted } from './approveRedacted';
import { fillWithSecrets, IMPORT_ID, secretsIn } from './secrets';

const QUESTION = 'Dr. Okonkwo saw me on 14 December 2026. Do my lab results explain my headache?';

const LETTER = `Patient: Henrietta Okonkwo
Collected: 14 December 2026

Test         Result    Unit       Reference range
Glucose      187.6     mg/dL      71.5-98.5

Mrs. Okonkwo reports a mild headache.`;

async function visitPrep(services, wording) {
  const chosen = { ...(await suggestChosen(services)), medications: [] };
  const visit = await loadVisit(services, { reason: QUESTION, visitOn: '2027-01-12', chosen });
  return proposeVisit(services, wording, visit);
}

async function medicationReview(services, wording, { medication }) {
  const frequency = 'Daily since 14 December 2026, from Dr. Okonkwo';
  const reviewed = { ...medication, id: 'reviewed', name: 'Metformin', frequency };
  await saveMedication(services.db, reviewed);
  return proposeMedications(services, wording, [reviewed]);
}

async function documentSummary(services, wording) {
  await services.cache.write('letter.jpg', photoOf(LETTER));
  const contents = await readDocument(services, { kind: 'photo', paths: ['letter.jpg'] }, {});
  return proposeDocument(services, wording, { ...contents, name: 'Henrietta’s letter' });
}

/** Each feature's proposal, and something that its request must hold for the search to count. */
const FEATURES = [
  [
    'a question',
    (services, wording) => proposeQuestion(services, wording, 'chat', QUESTION),
    'Journal tag: headache',
  ],
  [
    'a read in words',
    async (services, wording) => proposeRead(wording, await loadCurrentRead(services)),
    'Resting heart rate',
  ],
  [
    'Explain on a biomarker',
    (services, wording) => proposeExplanation(services, wording, { biomarker: 'glucose' }),
    'far above the lab range',
  ],
  [
    'Explain on an import',
    (services, wording) => proposeExplanation(services, wording, { sourceDocId: IMPORT_ID }),
    'Panel for',
  ],
  ['Visit Prep', visitPrep, 'Journal tag: headache'],
  ['Medication Review', medicationReview, 'Metformin, 5 mg'],
  ['Document Summary', documentSummary, 'far above the lab range'],
];

describe.each(FEATURES)('%s', (_name, propose, expected) => {
  let server;
  let services;

  beforeAll(async () => {
    server = await startProvider();
    services = await createHttpServices('compatible', server.address);
    const stored = await fillWithSecrets(services);
    const proposal = await propose(services, wordingFor(services, 'en'), stored);
    await runJob(services, approveRedacted(services, proposal));
  });
  afterAll(() => server.stop());

  test('sends its summaries', () => {
    expect(server.requests[0].body).toContain(expected);
  });

  test('sends no secret', () => {
    expect(secretsIn(server.requests.map(({ url, body }) => url + body).join())).toEqual([]);
  });

  test('logs exactly the words that the provider got', async () => {
    const [entry] = await listSent(services.db, 1);
    const { instructions, messages } = await findSentPrompt(services.db, entry.id);
    expect(JSON.parse(server.requests.at(-1).body).messages).toEqual([
      { role: 'system', content: instructions },
      ...messages,
    ]);
  });

  test('puts the key in its header only', () => {
    const [{ url, headers, body }] = server.requests;
    expect(headers.authorization).toBe(`Bearer ${KEY}`);
    expect(url + body).not.toContain(KEY);
  });
});

test('a follow-up resends the conversation without its secrets', async () => {
  const server = await startProvider();
  const services = await createHttpServices('compatible', server.address);
  await fillWithSecrets(services);
  for (const question of [QUESTION, 'And what now?']) {
    const proposal = await proposeQuestion(services, wordingFor(services, 'en'), 'chat', question);
    await runJob(services, approveRedacted(services, proposal));
  }
  await server.stop();

  expect(server.requests[1].body).toContain('saw me on');
  expect(secretsIn(server.requests[1].body)).toEqual([]);
});
