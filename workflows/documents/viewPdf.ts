import type { StoredFile } from '@/services/documents/types';
import type { Services } from '@/services/types';
import { DRAWN_PAGES_FOLDER, unlockPdf, type AskPassword } from './pdf';

/** Sharp on a phone when zoomed in a little. */
const LONG_SIDE = 2000;

export interface PdfView {
  pageCount: number;
  /** Draws a page, counted from 1, and gives an address that an image view can show. */
  pageUri(page: number): Promise<string>;
  /** Removes the drawn pages from the cache. */
  close(): Promise<void>;
}

/** Opens a PDF to be looked at. Gives null when the user gives up on its password. */
export async function viewPdf(
  services: Services,
  file: StoredFile,
  askPassword: AskPassword,
): Promise<PdfView | null> {
  const { cache, documents } = services;
  const pdf = await unlockPdf(services, file, askPassword);
  if (!pdf) return null;
  await pdf.close();

  const folder = `${DRAWN_PAGES_FOLDER}/${file.path}`;
  const drawn = new Map<number, Promise<string>>();
  const draw = async (page: number): Promise<string> => {
    const picture = `${folder}/${page}.jpg`;
    const drawing = { page, longSide: LONG_SIDE, password: pdf.password };
    await cache.write(picture, await documents.drawPdfPage(file, drawing));
    return cache.uri(picture);
  };

  return {
    pageCount: pdf.pageCount,
    pageUri(page) {
      const uri = drawn.get(page) ?? draw(page);
      drawn.set(page, uri);
      return uri;
    },
    async close() {
      await Promise.allSettled([...drawn.values()]);
      await cache.remove(folder);
    },
  };
}
