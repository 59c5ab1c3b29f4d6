import type { Paper } from '@/domain/settings';
import { pdfOf } from '../documents/pdfOf';

const ROWS_A_SHEET = 40;

/** Lays nothing out: a sheet holds a fixed number of table rows and list items. */
export function createFakePrinter() {
  const printed: { html: string; paper: Paper; pdf: Uint8Array }[] = [];
  const saved: { pdf: Uint8Array; name: string }[] = [];
  return {
    async toPdf(html: string, paper: Paper) {
      const rows = html.match(/<(tr|li)\b/g)?.length ?? 1;
      const pdf = pdfOf(Array(Math.ceil(rows / ROWS_A_SHEET)).fill(`Print ${printed.length}`));
      printed.push({ html, paper, pdf });
      return pdf;
    },
    async savePdf(pdf: Uint8Array, name: string) {
      saved.push({ pdf, name });
      return true;
    },
    printed,
    saved,
  };
}
