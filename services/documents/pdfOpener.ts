import type { ReadCMap } from './pdfjs';
import type { Documents } from './types';

/** pdf.js is large, so it is not evaluated until the first PDF is opened. */
export function createPdfOpener(readCMap: ReadCMap): Documents['openPdf'] {
  return async (bytes, password) => {
    const { openWithPdfjs } = await import('./pdfjs');
    return openWithPdfjs(bytes, password, readCMap);
  };
}
