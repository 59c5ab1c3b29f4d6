import { readFile } from 'node:fs/promises';
import { strFromU8, strToU8 } from 'fflate';
import type { TextBox } from '@/domain/documents/types';
import { createPdfOpener } from '@/services/documents/pdfOpener';
import type { Documents } from '@/services/documents/types';
import { typeset } from '../documents/typeset';

export async function readInstalledCMap(filename: string) {
  return new Uint8Array(await readFile(require.resolve(`pdfjs-dist/cmaps/${filename}`)));
}

/** A photo in which the fake recognises this text, laid out as typed, or these very boxes. */
export function photoOf(content: string | TextBox[]): Uint8Array {
  return strToU8(JSON.stringify(typeof content === 'string' ? typeset(content) : content));
}

/** Reads PDFs with the real pdf.js. `scans` holds what each page shows when it is drawn. */
export function createFakeDocuments() {
  const scans = new Map<number, string>();
  const documents: Documents = {
    openPdf: createPdfOpener(readInstalledCMap),
    drawPdfPage: async (_pdf, { page }) => photoOf(scans.get(page) ?? ''),
    recogniseText: async ({ store, path }) => JSON.parse(strFromU8(await store.read(path))),
  };
  return { ...documents, scans };
}
