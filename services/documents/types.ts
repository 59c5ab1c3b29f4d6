import type { TextBox } from '@/domain/documents/types';
import type { FileStore } from '../files/types';

export interface StoredFile {
  store: FileStore;
  path: string;
}

export interface Pdf {
  pageCount: number;
  /** Pages are counted from 1. A scanned page has no text. */
  readText(page: number): Promise<TextBox[]>;
  close(): Promise<void>;
}

export interface PageDrawing {
  page: number;
  /** In pixels. */
  longSide: number;
  password?: string;
}

export interface Documents {
  /** Takes the bytes over. Gives 'locked' without the right password, and throws if it is damaged. */
  openPdf(bytes: Uint8Array, password?: string): Promise<Pdf | 'locked'>;
  /** Gives a JPEG. */
  drawPdfPage(pdf: StoredFile, drawing: PageDrawing): Promise<Uint8Array>;
  recogniseText(picture: StoredFile): Promise<TextBox[]>;
}
