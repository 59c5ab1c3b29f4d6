import { lineText } from '@/domain/documents/page';
import { LabFileError } from '@/domain/labs/refusal';
import type { LabCandidate } from '@/domain/labs/types';
import { readPages, type PagedSource, type ReadingServices, type ReadOptions } from './readPages';

export interface DocumentContents {
  /** Every line but those that became `candidates`. */
  text: string;
  candidates: LabCandidate[];
  pageCount: number;
}

/** Gives null when the user cancels or gives up on the password. Throws `LabFileError`. */
export async function readDocument(
  services: ReadingServices,
  source: PagedSource,
  options: ReadOptions,
): Promise<DocumentContents | null> {
  const pages = await readPages(services, source, options);
  if (!pages) return null;
  if (pages.every(({ lines }) => lines.length === 0)) throw new LabFileError('empty');

  const { readReport } = await import('@/domain/labs/reader/readReport');
  const { candidates, otherLines } = readReport(pages);
  return { text: otherLines.map(lineText).join('\n'), candidates, pageCount: pages.length };
}
