import type { Paper } from '@/domain/settings';

export interface Printer {
  /** Lays HTML out as a PDF, on as many sheets as it takes, with no margins of its own. */
  toPdf(html: string, paper: Paper): Promise<Uint8Array>;
  /** Asks for a folder and saves `<name>.pdf` there. False when the user backs out. */
  savePdf(pdf: Uint8Array, name: string): Promise<boolean>;
}
