import { metricDaily } from '@/db/schema/health';
import { entryTexts } from '@/domain/handout/text';
import { daysOf, usually } from '@/test/fakes/health';
import { createOnboardedServices } from '@/test/fakes/services';
import { printWith, storeMedication, storeOverfullVisit, storePrepDoc } from '@/test/handouts';
import { storeLabs } from '@/test/labs';
import { storeNote } from '@/test/notes';
import { createLink } from './createLink';
import { printHandout } from './print';
import { loadPrinted } from './printed';

const GLUCOSE = { name: 'Glucose', value: '105', unit: 'mg/dL', range: '70-99' };

let services;
beforeEach(async () => {
  services = await createOnboardedServices();
});

async function pageOf(doc = {}, choices = {}) {
  return (await printWith(services, await storePrepDoc(services, doc), choices)).page;
}

const choose = async (...labs) => ({
  inputIds: (await storeLabs(services, ...labs)).map(({ id }) => id),
});

const storeDays = (...days) => services.db.insert(metricDaily).values(daysOf(...days));
const lastHtml = () => services.printer.printed.at(-1).html;

describe('lab results', () => {
  test('show their value, flag, range, date and direction', async () => {
    await storeLabs(services, { ...GLUCOSE, value: '97', on: '2026-06-02' });
    expect(entryTexts(await pageOf(await choose(GLUCOSE))).labs).toEqual([
      {
        title: 'Glucose · 105 mg/dL',
        body: '↑ High · Lab range 70–99 · Dec 14, 2026 · Up from 97 (Jun 2026)',
      },
    ]);
  });

  test('name the earlier result’s unit when it differs', async () => {
    await storeLabs(services, { name: 'Glucose', value: '6.5', unit: 'mmol/L', on: '2026-06-02' });
    const { labs } = await pageOf(await choose(GLUCOSE));
    expect(labs.entries[0].change).toBe('Down from 6.5 mmol/L (Jun 2026)');
  });

  test('have no flag where it is not certain', async () => {
    const crp = { name: 'CRP', value: '<5', unit: 'mg/L', range: '0-3' };
    const { labs } = await pageOf(await choose(crp));
    expect(labs.entries).toMatchObject([{ result: '<5 mg/L', flag: '' }]);
  });

  test('stay off the page while unconfirmed', async () => {
    const { labs } = await pageOf(await choose({ ...GLUCOSE, confirmed: false }));
    expect(labs.entries).toEqual([]);
  });

  test('are only those that were chosen', async () => {
    await storeLabs(services, { name: 'Ferritin', value: '11', unit: 'ng/mL' });
    expect((await pageOf(await choose(GLUCOSE))).labs.entries).toMatchObject([{ name: 'Glucose' }]);
  });

  test('start left out when none was chosen', async () => {
    await storeLabs(services, GLUCOSE);
    await printHandout(services, (await storePrepDoc(services)).id);
    expect(lastHtml()).not.toContain('Glucose');
  });

  test('are the latest ones when asked for with none chosen', async () => {
    await storeLabs(services, GLUCOSE, { ...GLUCOSE, value: '97', on: '2026-06-02' });
    expect((await pageOf()).labs.entries).toMatchObject([{ result: '105 mg/dL' }]);
  });
});

describe('medications', () => {
  test('are those still taken', async () => {
    await storeMedication(services, { name: 'Amoxicillin', stoppedOn: '2026-11-20' });
    await storeMedication(services, { startedOn: '2026-03-01' });
    expect(entryTexts(await pageOf()).medications).toEqual([
      { title: 'Metformin', body: '500 mg · twice a day · from Mar 1, 2026' },
    ]);
  });

  test('include a stopped one that was reviewed, and say that it was stopped', async () => {
    const { id } = await storeMedication(services, { stoppedOn: '2026-11-20' });
    const { medications } = await pageOf({ kind: 'medication', inputIds: [id] });
    expect(medications.entries[0].details).toContain('STOPPED Nov 20, 2026');
  });
});

test('compares the last 28 days with the 28 before', async () => {
  await storeDays('restingHr', usually(58, 2), { endingOn: '2026-12-09' });
  await storeDays('restingHr', usually(64, 2), { endingOn: '2027-01-06' });
  expect((await pageOf()).trends.entries).toMatchObject([
    { average: '64\u00a0bpm', before: 'Up from 58\u00a0bpm' },
  ]);
});

test('never shows the cycle', async () => {
  await storeDays('cycleDay', usually(14, 2), { endingOn: '2027-01-06' });
  expect((await pageOf()).trends.entries).toEqual([]);
});

test('never shows the text of a chosen note', async () => {
  const note = await storeNote(services, 'Argued with Priya');
  await pageOf({ inputIds: [note.id] });
  expect(lastHtml()).not.toContain('Priya');
});

test.each([
  [true, 'AI-generated'],
  [false, ''],
])(
  'tags the summary and the questions only if an AI wrote them (%s)',
  async (aiGenerated, note) => {
    expect(await pageOf({ aiGenerated })).toMatchObject({ summary: { note }, questions: { note } });
  },
);

test('words the page in its own language, whatever the app’s', async () => {
  const page = await pageOf(await choose({ ...GLUCOSE, value: '105.5' }), { language: 'de' });
  expect(page.labs).toMatchObject({
    heading: 'Laborwerte',
    entries: [{ name: 'Glukose', result: '105,5 mg/dL' }],
  });
});

test('prints nothing of a section that was switched off', async () => {
  await pageOf({ subject: 'Something private' }, { sections: ['questions'] });
  expect(lastHtml()).not.toMatch(/Something private|Reason/);
});

describe('a crowded page', () => {
  test('counts what found no room', async () => {
    const { page } = await printWith(services, await storeOverfullVisit(services, 'en'));
    expect(page.medications.more).toBe(`and ${25 - page.medications.entries.length} more`);
  });

  test('keeps results outside their range first, and says how many of those are left over', async () => {
    const markers = (count, value) =>
      Array.from({ length: count }, (_, index) => ({
        ...GLUCOSE,
        name: `Marker ${value}-${index}`,
        value,
      }));
    const chosen = await choose(...markers(10, '80'), ...markers(45, '120'));
    const { labs } = await pageOf(chosen, { sections: ['labs'] });
    expect(labs.more).toBe('and 16 more (6 outside the lab range)');
  });

  test('drops one endless entry before any that follow it', async () => {
    const questions = ['Why? '.repeat(2000), ...Array(40).fill('And this?')];
    const page = await pageOf({ questions });
    expect(page.questions).toMatchObject({ entries: questions.slice(1), more: 'and 1 more' });
  });
});

describe('printing again', () => {
  let doc, first;
  beforeEach(async () => {
    doc = await storePrepDoc(services);
    first = await printWith(services, doc, { name: 'Ada Okafor' });
  });

  test('does not use the printer when nothing has changed', async () => {
    await printHandout(services, doc.id);
    expect(services.printer.printed).toHaveLength(1);
  });

  test('picks up a changed record and keeps the choices', async () => {
    await storeMedication(services);
    await printHandout(services, doc.id);
    const { page } = await loadPrinted(services, doc.id);
    expect(page).toMatchObject({
      name: 'Ada Okafor',
      medications: { entries: [{ name: 'Metformin' }] },
    });
  });

  test('moves on to a new day', async () => {
    services.clock.set('2027-01-08T08:00:00Z');
    await printHandout(services, doc.id);
    expect(lastHtml()).toContain('Prepared on January 8, 2027');
  });

  test('stays on its own day while its link is live', async () => {
    await createLink(services, doc.id);
    services.clock.set('2027-01-08T08:00:00Z');
    await printHandout(services, doc.id);
    expect((await loadPrinted(services, doc.id)).pdfPath).toBe(first.pdfPath);
  });

  test('removes the version that it replaces', async () => {
    const { pdfPath } = await printWith(services, doc, { name: '' });
    expect([...services.files.contents.keys()]).toEqual([pdfPath, `${pdfPath}.jpg`]);
  });

  test('brings back a PDF that has gone missing', async () => {
    await services.files.remove('handouts');
    await printHandout(services, doc.id);
    expect(await services.files.size(first.pdfPath)).toBeGreaterThan(0);
  });
});
