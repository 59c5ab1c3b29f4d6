import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Page } from '@/domain/handout/page';
import type { Services } from '@/services/types';

const PREVIEW = { page: 1, longSide: 2000 };

export function handoutFolder(handoutId: string): string {
  return `handouts/${handoutId}`;
}

/** Named after what it holds, so that a new version never overwrites the one in use. */
export function pdfPathOf(handoutId: string, page: Page): string {
  return `${handoutFolder(handoutId)}/${bytesToHex(sha256(utf8ToBytes(JSON.stringify(page)))).slice(0, 16)}.pdf`;
}

const previewPathOf = (pdfPath: string): string => `${pdfPath}.jpg`;

/** Stores a PDF with a picture of it. Where it can't be drawn, the screen shows its words instead. */
export async function storePdf(
  { files, documents }: Services,
  path: string,
  pdf: Uint8Array,
): Promise<void> {
  await files.write(path, pdf);
  const picture = await documents.drawPdfPage({ store: files, path }, PREVIEW).catch(() => null);
  if (picture) await files.write(previewPathOf(path), picture);
}

export async function previewUriOf({ files }: Services, pdfPath: string): Promise<string | null> {
  const path = previewPathOf(pdfPath);
  return (await files.size(path)) ? files.uri(path) : null;
}

export async function removePdf({ files }: Services, pdfPath: string): Promise<void> {
  await files.remove(pdfPath);
  await files.remove(previewPathOf(pdfPath));
}

/** Removes the PDFs and previews, and the copies that were made for the share sheet. */
export async function removeHandoutFiles(
  { files, cache }: Services,
  handoutIds: readonly string[],
): Promise<void> {
  for (const id of handoutIds) {
    await files.remove(handoutFolder(id));
    await cache.remove(handoutFolder(id));
  }
}
