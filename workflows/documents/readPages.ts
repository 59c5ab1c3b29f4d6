import { toPage } from '@/domain/documents/page';
import type { Page, TextBox } from '@/domain/documents/types';
import { LabFileError, MAX_FILE_BYTES, MAX_PAGES } from '@/domain/labs/refusal';
import type { PageDrawing } from '@/services/documents/types';
import type { Services } from '@/services/types';
import {
  DRAWN_PAGES_FOLDER,
  refuseAsDamaged,
  unlockPdf,
  type AskPassword,
  type UnlockedPdf,
} from './pdf';

export type ReadingServices = Pick<Services, 'cache' | 'documents'>;

/** Paths in `services.cache`. */
export type PagedSource = { kind: 'pdf'; path: string } | { kind: 'photo'; paths: string[] };

export interface ReadOptions {
  askPassword: AskPassword;
  /** Called before each page is read. Pages are counted from 1. */
  onProgress?: (progress: { page: number; pageCount: number }) => void;
  signal?: AbortSignal;
}

/** A scan may carry a little real text, such as the scanner's stamp or a fax header. */
const MIN_TEXT_CHARACTERS = 120;

/** About 250 dots an inch on A4, which keeps the decimal points of small print. */
const SCAN_LONG_SIDE = 3000;

/** A tap that is answered within this time feels immediate. */
const MAX_BUSY_MS = 80;

const characterCount = (boxes: TextBox[]): number =>
  boxes.reduce((count, box) => count + box.text.length, 0);

/** pdf.js never leaves the microtask queue, so without this no tap or redraw would get through. */
const letScreenRespond = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

export async function checkFileSize({ cache }: ReadingServices, path: string): Promise<void> {
  const size = await cache.size(path);
  if (!size) throw new LabFileError('empty');
  if (size > MAX_FILE_BYTES) throw new LabFileError('tooLarge');
}

async function readInTurn<Item>(
  items: readonly Item[],
  read: (item: Item, number: number) => Promise<Page>,
  { onProgress, signal }: ReadOptions,
): Promise<Page[] | null> {
  const pages: Page[] = [];
  let respondedAt = -Infinity;
  for (const item of items) {
    const number = pages.length + 1;
    onProgress?.({ page: number, pageCount: items.length });
    if (performance.now() - respondedAt > MAX_BUSY_MS) {
      await letScreenRespond();
      respondedAt = performance.now();
    }
    if (signal?.aborted) break;
    pages.push(await read(item, number));
  }
  return signal?.aborted ? null : pages;
}

function recognise({ cache, documents }: ReadingServices, path: string): Promise<TextBox[]> {
  return documents.recogniseText({ store: cache, path }).catch(refuseAsDamaged);
}

async function recogniseScan(
  services: ReadingServices,
  path: string,
  drawing: PageDrawing,
): Promise<TextBox[]> {
  const { cache, documents } = services;
  const jpeg = await documents.drawPdfPage({ store: cache, path }, drawing).catch(refuseAsDamaged);
  const picture = `${DRAWN_PAGES_FOLDER}/${path}/scan.jpg`;
  try {
    await cache.write(picture, jpeg);
    return await recognise(services, picture);
  } finally {
    await cache.remove(picture);
  }
}

async function readPdfPage(
  services: ReadingServices,
  { path, readText, password }: UnlockedPdf & { path: string },
  number: number,
): Promise<Page> {
  const text = await readText(number).catch(refuseAsDamaged);
  if (characterCount(text) < MIN_TEXT_CHARACTERS) {
    const drawing = { page: number, longSide: SCAN_LONG_SIDE, password };
    const seen = await recogniseScan(services, path, drawing);
    const isScan = characterCount(seen) > 2 * characterCount(text);
    if (isScan) return toPage(seen, { number, recognised: true });
  }
  return toPage(text, { number, recognised: false });
}

async function readPdf(
  services: ReadingServices,
  path: string,
  options: ReadOptions,
): Promise<Page[] | null> {
  await checkFileSize(services, path);
  const pdf = await unlockPdf(services, { store: services.cache, path }, options.askPassword);
  if (!pdf) return null;
  try {
    if (pdf.pageCount > MAX_PAGES) throw new LabFileError('tooManyPages');
    const numbers = Array.from({ length: pdf.pageCount }, (_, index) => index + 1);
    const read = (number: number): Promise<Page> => readPdfPage(services, { ...pdf, path }, number);
    return await readInTurn(numbers, read, options);
  } finally {
    await pdf.close();
  }
}

async function readPhotos(
  services: ReadingServices,
  paths: string[],
  options: ReadOptions,
): Promise<Page[] | null> {
  if (paths.length > MAX_PAGES) throw new LabFileError('tooManyPages');
  for (const path of paths) await checkFileSize(services, path);
  const read = async (path: string, number: number): Promise<Page> =>
    toPage(await recognise(services, path), { number, recognised: true });
  return readInTurn(paths, read, options);
}

/** Gives null when the user cancels or gives up on the password. Throws `LabFileError`. */
export function readPages(
  services: ReadingServices,
  source: PagedSource,
  options: ReadOptions,
): Promise<Page[] | null> {
  return source.kind === 'pdf'
    ? readPdf(services, source.path, options)
    : readPhotos(services, source.paths, options);
}
