import { readFile } from 'node:fs/promises';
import { launchChromium } from '@/dev/host/chromium';
import { printInChromium } from '@/dev/host/chromiumPrinter';
import { createLinkClient } from '@/services/links/linkClient';
import { countPdfPages } from '@/workflows/documents/pdf';
import { revokeLink } from '@/workflows/handout/revoke';
import { createOnboardedServices } from '../fakes/services';
import { storeLinkedHandout } from '../handouts';
import { createScratchSchema, startServer } from '../linkServer';
import { describeWith } from '../prerequisites';

const REASON = 'Tired in the afternoons';

describeWith('Chromium', 'PostgreSQL')('a link from the app, on the real server', () => {
  let schema, server, browser, services, handout, sent;
  beforeAll(async () => {
    schema = await createScratchSchema();
    server = await startServer({ DATABASE_URL: schema.url });
    browser = await launchChromium();
  });
  afterAll(async () => {
    await browser?.close();
    await server?.stop();
    await schema.drop();
  });
  beforeEach(async () => {
    sent = [];
    const links = createLinkClient(server.url, (url, request) => {
      sent.push({
        url,
        headers: request.headers,
        body: Buffer.from(request.body ?? '').toString('hex'),
      });
      return fetch(url, request);
    });
    services = { ...(await createOnboardedServices()), links };
    services.printer.toPdf = (html, paper) => printInChromium(browser, html, paper);
    handout = await storeLinkedHandout(services, { subject: REASON });
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

  async function newTab(locale = 'en') {
    const tab = await browser.newPage({ locale });
    tab.on('request', (request) =>
      sent.push({ url: request.url(), headers: request.headers(), body: request.postData() }),
    );
    return tab;
  }

  /** What the page says once it has stopped loading. */
  async function outcomeIn(tab) {
    return tab.locator('main[aria-busy="false"]').innerText();
  }

  async function open(link: string, locale?: string) {
    const tab = await newTab(locale);
    await tab.goto(link);
    return { tab, text: await outcomeIn(tab) };
  }

  test('shows the handout', async () => {
    expect((await open(handout.linkUrl)).text).toContain(REASON);
  });

  test('has its key in no request, from the app or from the viewer', async () => {
    await open(handout.linkUrl);
    expect(sent.filter(({ url }) => url.includes('/handouts/'))).toHaveLength(2);
    expect(JSON.stringify(sent)).not.toContain(handout.linkUrl.slice(-64));
  });

  test('loads nothing from elsewhere', async () => {
    await open(handout.linkUrl);
    expect(new Set(sent.map(({ url }) => new URL(url).origin))).toEqual(new Set([server.url]));
  });

  test('is stored as bytes that are not a PDF', async () => {
    const id = new URL(handout.linkUrl).hash.slice(1, 33);
    const { rows } = await schema.pool.query('SELECT body FROM handouts WHERE id = $1', [id]);
    expect(rows[0].body.toString('latin1')).not.toMatch(/%PDF-|endobj/);
  });

  test('says "not available" after Revoke', async () => {
    const { tab } = await open(handout.linkUrl);
    await revokeLink(services, handout.id);
    await tab.reload();
    expect(await outcomeIn(tab)).toContain('not available');
  });

  test('downloads the very PDF that the phone made', async () => {
    const { tab } = await open(handout.linkUrl);
    const download = tab.waitForEvent('download');
    await tab.getByRole('link', { name: 'Download' }).click();
    const bytes = await readFile(await (await download).path());
    expect(bytes.equals(await services.files.read(handout.pdfPath))).toBe(true);
  });

  test.each(['A4', 'Letter'])('prints on one %s sheet', async (format) => {
    const { tab } = await open(handout.linkUrl);
    expect(await countPdfPages(services, await tab.pdf({ format }))).toBe(1);
  });

  test.each([
    ['words after it', (link) => `${link}).Regards`],
    ['%23 for its #', (link) => link.replace('#', '%23')],
    ['capital letters', (link) => link.toUpperCase()],
  ])('still opens with %s', async (_, mangle) => {
    expect((await open(mangle(handout.linkUrl))).text).toContain(REASON);
  });

  test.each([
    ['cut short', (link) => link.slice(0, -1)],
    ['given another key', (link) => link.slice(0, -64) + '0'.repeat(64)],
  ])('is called damaged when %s', async (_, damage) => {
    expect((await open(damage(handout.linkUrl))).text).toContain('This link is damaged');
  });

  test('blames the connection for a network failure, and can be tried again', async () => {
    const tab = await newTab();
    await tab.route('**/handouts/*', (route) => route.abort(), { times: 1 });
    await tab.goto(handout.linkUrl);
    expect(await outcomeIn(tab)).toContain('Check your connection');

    await Promise.all([
      tab.waitForEvent('load'),
      tab.getByRole('button', { name: 'Try again' }).click(),
    ]);
    expect(await outcomeIn(tab)).toContain(REASON);
  });

  test('does not stay on show when another link is pasted into its tab', async () => {
    const { tab } = await open(handout.linkUrl);
    await Promise.all([tab.waitForEvent('load'), tab.goto(`${server.url}/#${'0'.repeat(96)}`)]);
    expect(await outcomeIn(tab)).not.toContain(REASON);
  });

  test.each([
    ['fr-CA', 'Télécharger'],
    ['de-AT', 'Herunterladen'],
    ['hi-IN', 'डाउनलोड करें'],
    ['zh-CN', '下载'],
    ['es-MX', 'Descargar'],
    ['sv-SE', 'Download'],
  ])('offers a browser in %s "%s"', async (locale, label) => {
    const { tab } = await open(handout.linkUrl, locale);
    expect(await tab.getByRole('link').innerText()).toBe(label);
  });
});
