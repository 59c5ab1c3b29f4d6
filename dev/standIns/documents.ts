import { createPdfOpener } from '@/services/documents/pdfOpener';
import type { Documents, StoredFile } from '@/services/documents/types';
import { HOST_URL } from './hostUrl';

async function askHost(route: string, file?: StoredFile): Promise<Response> {
  const request = file && { method: 'POST', body: (await file.store.read(file.path)).slice() };
  const response = await fetch(`${HOST_URL}/documents/${route}`, request);
  if (!response.ok) throw new Error(`The dev host answered ${response.status}.`);
  return response;
}

const bytesOf = async (response: Response): Promise<Uint8Array> =>
  new Uint8Array(await response.arrayBuffer());

/** The real pdf.js, with the computer drawing pages and recognising text in the phone's place. */
export const hostDocuments: Documents = {
  openPdf: createPdfOpener((filename) => askHost(`cmaps/${filename}`).then(bytesOf)),
  drawPdfPage(pdf, { page, longSide, password = '' }) {
    const query = new URLSearchParams({ page: `${page}`, longSide: `${longSide}`, password });
    return askHost(`draw?${query}`, pdf).then(bytesOf);
  },
  recogniseText: async (picture) => (await askHost('recognise', picture)).json(),
};
