import './hermesShims';
import {
  getDocument,
  PasswordException,
  Util,
  VerbosityLevel,
  type PageViewport,
  type PDFPageProxy,
  type TextItem,
} from 'unpdf/pdfjs';
import type { TextBox } from '@/domain/documents/types';
import type { Pdf } from './types';

/** Gives one of Adobe's character maps, such as "UniGB-UCS2-H.bcmap". */
export type ReadCMap = (filename: string) => Promise<Uint8Array>;

/** How far the middle of the letters lies above their baseline, in font sizes. */
const MIDDLE_RISE = 0.35;

function toBox(item: TextItem, viewport: PageViewport): TextBox {
  const [alongX, alongY, upX, upY, startX, startY] = Util.transform(
    viewport.transform,
    item.transform,
  );
  const angle = Math.atan2(alongY, alongX);
  return {
    text: item.str,
    x: startX + (Math.cos(angle) * item.width) / 2 + upX * MIDDLE_RISE,
    y: startY + (Math.sin(angle) * item.width) / 2 + upY * MIDDLE_RISE,
    width: item.width,
    height: Math.hypot(upX, upY),
    angle,
    confidence: 1,
  };
}

async function readText(page: PDFPageProxy): Promise<TextBox[]> {
  const viewport = page.getViewport({ scale: 1 / page.userUnit });
  const { items } = await page.getTextContent({ disableNormalization: true });
  page.cleanup();
  return items
    .filter((item): item is TextItem => 'str' in item && item.str.trim() !== '')
    .map((item) => toBox(item, viewport));
}

export async function openWithPdfjs(
  bytes: Uint8Array,
  password: string | undefined,
  readCMap: ReadCMap,
): Promise<Pdf | 'locked'> {
  const task = getDocument({
    data: bytes,
    password,
    disableFontFace: true,
    useSystemFonts: true,
    useWorkerFetch: false,
    useWasm: false,
    verbosity: VerbosityLevel.ERRORS,
    // Without its character maps, Chinese in a font that is not embedded is dropped silently.
    BinaryDataFactory: class {
      fetch({ filename }: { filename: string }): Promise<Uint8Array> {
        return readCMap(filename);
      }
    },
  });
  try {
    const document = await task.promise;
    return {
      pageCount: document.numPages,
      readText: async (page) => readText(await document.getPage(page)),
      close: () => task.destroy(),
    };
  } catch (error) {
    await task.destroy();
    if (error instanceof PasswordException) return 'locked';
    throw error;
  }
}
