import type { Paper } from '@/domain/settings';

/** A PDF of blank pages, with the HTML in a comment so that each print has bytes of its own. */
function blankPdf(pageCount: number, html: string) {
  const numbers = Array.from({ length: pageCount }, (_, index) => index + 3);
  const kids = numbers.map((number) => `${number} 0 R`).join(' ');
  const lines = [
    '%PDF-1.4',
    `%${Buffer.from(html).toString('hex')}`,
    '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
    `2 0 obj <</Type /Pages /Count ${pageCount} /Kids [${kids}] /MediaBox [0 0 595 842]>> endobj`,
    ...numbers.map((number) => `${number} 0 obj <</Type /Page /Parent 2 0 R>> endobj`),
    'trailer <</Root 1 0 R>>',
    '%%EOF',
  ];
  return new Uint8Array(Buffer.from(lines.join('\n')));
}

const ROWS_A_SHEET = 40;

/** Lays nothing out: a sheet holds a fixed number of table rows and list items. */
export function createFakePrinter() {
  const printed: { html: string; paper: Paper }[] = [];
  const saved: { pdf: Uint8Array; name: string }[] = [];
  return {
    async toPdf(html: string, paper: Paper) {
      printed.push({ html, paper });
      const rows = html.match(/<(tr|li)\b/g)?.length ?? 1;
      return blankPdf(Math.ceil(rows / ROWS_A_SHEET), html);
    },
    async savePdf(pdf: Uint8Array, name: string) {
      saved.push({ pdf, name });
      return true;
    },
    printed,
    saved,
  };
}
