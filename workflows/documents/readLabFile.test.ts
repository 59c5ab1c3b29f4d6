import fc from 'fast-check';
import { strFromU8 } from 'fflate';
import { LabFileError } from '@/domain/labs/refusal';
import { pdfOf } from '@/test/documents/pdfOf';
import { createFakeDocuments, photoOf } from '@/test/fakes/documents';
import { createMemoryFiles } from '@/test/fakes/files';
import { readDocument } from './readDocument';
import { readLabFile } from './readLabFile';
import type { ReadOptions } from './readPages';

const GLUCOSE = 'Glucose    105    mg/dL    70-99';
const SODIUM = 'Sodium     140    mmol/L   135-145';
const PDF = { kind: 'pdf', path: 'picked' } as const;
const GIVES_UP: ReadOptions = { askPassword: async () => null };

function servicesWith(file: Uint8Array) {
  return {
    cache: createMemoryFiles('cache', new Map([[PDF.path, file]])),
    documents: createFakeDocuments(),
  };
}

const readPdf = (file: Uint8Array, options?: Partial<ReadOptions>) =>
  readLabFile(servicesWith(file), PDF, { ...GIVES_UP, ...options });

test('reads every page of a PDF', async () => {
  expect(await readPdf(pdfOf([GLUCOSE, SODIUM]))).toMatchObject([
    { name: 'Glucose', page: 1 },
    { name: 'Sodium', page: 2 },
  ]);
});

test('reads Chinese in a font that is not embedded', async () => {
  expect(await readPdf(pdfOf(['葡萄糖    5.4    mmol/L']))).toMatchObject([{ name: '葡萄糖' }]);
});

test('recognises a scanned page, though it carries a stamp in real text', async () => {
  const services = servicesWith(pdfOf([GLUCOSE, 'Scanned at reception']));
  services.documents.scans.set(2, `${SODIUM}\nResults relate only to the sample received.`);
  expect(await readLabFile(services, PDF, GIVES_UP)).toMatchObject([
    { value: 105 },
    { value: 140 },
  ]);
});

test("removes a scan's picture when recognising it fails", async () => {
  const services = servicesWith(pdfOf(['']));
  jest.spyOn(services.documents, 'recogniseText').mockRejectedValue(new Error('Out of memory'));
  await expect(readLabFile(services, PDF, GIVES_UP)).rejects.toThrow(LabFileError);
  expect([...services.cache.contents.keys()]).toEqual([PDF.path]);
});

test('asks for the password until it is right', async () => {
  const askPassword = jest.fn().mockResolvedValueOnce('guess').mockResolvedValueOnce('secret');
  await readPdf(pdfOf([GLUCOSE], { password: 'secret' }), { askPassword });
  expect(askPassword.mock.calls).toEqual([[{ lastWasWrong: false }], [{ lastWasWrong: true }]]);
});

test('gives nothing when the user gives up on the password', async () => {
  expect(await readPdf(pdfOf([GLUCOSE], { password: 'secret' }))).toBeNull();
});

test('gives nothing when it is cancelled part of the way through', async () => {
  const cancelling = new AbortController();
  const options: Partial<ReadOptions> = {
    signal: cancelling.signal,
    onProgress: ({ page }) => page === 2 && cancelling.abort(),
  };
  expect(await readPdf(pdfOf([GLUCOSE, SODIUM]), options)).toBeNull();
});

test.each([
  ['empty', photoOf('')],
  ['unrelated', photoOf('Soup of the day    6.50')],
  ['damaged', photoOf(GLUCOSE).slice(0, 20)],
])('refuses a photo that is %s', async (reason, photo) => {
  const reading = readLabFile(servicesWith(photo), { kind: 'photo', paths: [PDF.path] }, GIVES_UP);
  await expect(reading).rejects.toMatchObject({ reason });
});

test("parts a letter's results from its text", async () => {
  const services = servicesWith(pdfOf([`Please repeat in May.\n\n\n\n${GLUCOSE}`]));
  expect(await readDocument(services, PDF, GIVES_UP)).toMatchObject({
    text: 'Please repeat in May.',
    candidates: [{ name: 'Glucose' }],
  });
});

describe('a broken PDF', () => {
  const whole = pdfOf([`Collected: 2026-03-01\n${GLUCOSE}`, SODIUM]);

  async function expectResultsOrRefusal(file: Uint8Array) {
    const outcome = await readPdf(file).catch((error: unknown) => error);
    expect(outcome).toBeInstanceOf(Array.isArray(outcome) ? Array : LabFileError);
  }

  test('is read or refused wherever it is cut', async () => {
    const property = fc.asyncProperty(fc.nat(whole.length), (length) =>
      expectResultsOrRefusal(whole.slice(0, length)),
    );
    await fc.assert(property, { seed: 1 });
  });

  test('is read or refused whichever bytes of its objects are changed', async () => {
    // pdf.js fetches pages ahead and never awaits one whose number is wrong, which Jest reports.
    const bodies = strFromU8(whole, true).matchAll(/(?<= obj\n<<).*?(?=\nendobj)/gs);
    const places = [...bodies].flatMap(({ 0: body, index }) =>
      [...body].map((_, at) => index + at),
    );
    const change = fc.tuple(fc.constantFrom(...places), fc.nat(255));
    const property = fc.asyncProperty(fc.array(change, { minLength: 1 }), (changes) => {
      const mangled = whole.slice();
      for (const [at, byte] of changes) mangled[at] = byte;
      return expectResultsOrRefusal(mangled);
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
