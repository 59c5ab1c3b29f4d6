/** About 250 dots an inch: sharp when zoomed or printed, and within a phone's canvas limit. */
const PIXELS_A_POINT = 3.5;

/** An image, because a browser scales that down smoothly and a canvas coarsely. */
async function pictureOf(page, viewport) {
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport }).promise;
  const png = await new Promise((resolve) => canvas.toBlob(resolve));
  const picture = Object.assign(new Image(), { src: URL.createObjectURL(png), alt: '' });
  await picture.decode();
  return picture;
}

/** Phones can't show a PDF inside a page, so pdf.js draws it. A handout has one page. */
export async function drawSheet(sheet, pdf) {
  const pdfjs = await import(new URL('pdf.min.mjs', document.baseURI));
  pdfjs.GlobalWorkerOptions.workerSrc = './pdf.worker.min.mjs';
  const options = { data: pdf, isEvalSupported: false, useWasm: false };
  const page = await (await pdfjs.getDocument(options).promise).getPage(1);
  const viewport = page.getViewport({ scale: PIXELS_A_POINT });

  const words = Object.assign(document.createElement('div'), { className: 'words' });
  const textContentSource = page.streamTextContent();
  await new pdfjs.TextLayer({ textContentSource, container: words, viewport }).render();

  sheet.replaceChildren(await pictureOf(page, viewport), words);
  new ResizeObserver(() => {
    sheet.style.setProperty('--total-scale-factor', sheet.clientWidth / viewport.rawDims.pageWidth);
  }).observe(sheet);
}
