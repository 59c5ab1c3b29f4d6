import { launchChromium } from '@/dev/host/chromium';
import { printInChromium } from '@/dev/host/chromiumPrinter';
import { entryTexts } from '@/domain/handout/text';
import { MAX_NAME_LENGTH } from '@/domain/handout/types';
import { LANGUAGES } from '@/domain/language';
import { createOnboardedServices } from '../fakes/services';
import { MARKUP, printWith, storeMedication, storeOverfullVisit, storePrepDoc } from '../handouts';
import { describeWith } from '../prerequisites';

describeWith('Chromium')('a handout printed by Chromium', () => {
  let browser, services;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterAll(() => browser.close());
  beforeEach(async () => {
    services = await createOnboardedServices();
    services.printer.toPdf = (html, paper) => printInChromium(browser, html, paper);
  });

  async function print(doc, choices = {}) {
    const { page, pdfPath } = await printWith(services, doc, choices);
    const pdf = await services.documents.openPdf(await services.files.read(pdfPath));
    const text = (await pdf.readText(1)).map((box) => box.text).join('');
    await pdf.close();
    return { page, pageCount: pdf.pageCount, text };
  }

  describe.each(LANGUAGES)('in %s', (language) => {
    test('is one page when nearly empty', async () => {
      const doc = await storePrepDoc(services, {
        subject: '',
        output: '',
        questions: [],
        language,
      });
      expect((await print(doc)).pageCount).toBe(1);
    });

    test.each(['a4', 'letter'])(
      'is one %s page with some of everything when overfull',
      async (paper) => {
        const { page, pageCount } = await print(await storeOverfullVisit(services, language), {
          paper,
        });
        expect(pageCount).toBe(1);
        for (const name of ['reason', 'questions', 'summary', 'labs', 'medications']) {
          expect(page[name].entries.length).toBeGreaterThan(1);
        }
      },
    );
  });

  test('shows markup as text in every field', async () => {
    const { page, text } = await print(await storeOverfullVisit(services, 'en'), { name: MARKUP });
    const entries = Object.values(entryTexts(page)).flat();
    const fields = page.name + entries.map(({ title, body }) => title + body).join();
    expect(text.split(MARKUP)).toHaveLength(fields.split(MARKUP).length);
  });

  test('is one page when each field alone would fill it', async () => {
    const endless = 'W'.repeat(20_000);
    await storeMedication(services, { name: endless });
    const doc = await storePrepDoc(services, {
      subject: endless,
      output: `a${'\n'.repeat(500)}b`,
      questions: [endless],
    });
    expect((await print(doc, { name: '王'.repeat(MAX_NAME_LENGTH) })).pageCount).toBe(1);
  });
});
