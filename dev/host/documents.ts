// pdf.js needs this to draw text, and Node 20 lacks it.
import 'core-js/es/array-buffer/transfer-to-fixed-length';
import { Hono } from 'hono';
import { createPdfOpener } from '@/services/documents/pdfOpener';
import type { Documents, PageDrawing } from '@/services/documents/types';
import { readInstalledCMap } from '@/test/fakes/documents';
import { recogniseWithTesseract } from './tesseract';

async function drawWithCanvas(
  bytes: Uint8Array,
  { page, longSide, password }: PageDrawing,
): Promise<Uint8Array<ArrayBuffer>> {
  await import('@/services/documents/hermesShims');
  const { getDocumentProxy, renderPageAsImage } = await import('unpdf');
  const pdf = await getDocumentProxy(bytes, { password, verbosity: 0 });
  try {
    const { width, height } = (await pdf.getPage(page)).getViewport({ scale: 1 });
    const jpeg = await renderPageAsImage(pdf, page, {
      canvasImport: () => import('@napi-rs/canvas'),
      scale: longSide / Math.max(width, height),
      format: 'jpeg',
    });
    return new Uint8Array(jpeg);
  } finally {
    await pdf.loadingTask.destroy();
  }
}

/** The documents service for scripts that run on a computer. */
export const computerDocuments: Documents = {
  openPdf: createPdfOpener(readInstalledCMap),
  drawPdfPage: async ({ store, path }, drawing) => drawWithCanvas(await store.read(path), drawing),
  recogniseText: async ({ store, path }) => recogniseWithTesseract(await store.read(path)),
};

/** The same, for the dev entry. */
export const documentRoutes = new Hono()
  .get('/documents/cmaps/:name{[\\w-]+\\.bcmap}', async (context) =>
    context.body(await readInstalledCMap(context.req.param('name'))),
  )
  .post('/documents/draw', async (context) => {
    const { page, longSide, password } = context.req.query();
    const pdf = new Uint8Array(await context.req.arrayBuffer());
    const drawing = { page: Number(page), longSide: Number(longSide), password };
    return context.body(await drawWithCanvas(pdf, drawing));
  })
  .post('/documents/recognise', async (context) => {
    const picture = new Uint8Array(await context.req.arrayBuffer());
    return context.json(await recogniseWithTesseract(picture));
  });
