import { LabFileError } from '@/domain/labs/refusal';
import type { LabCandidate } from '@/domain/labs/types';
import { readDocument } from './readDocument';
import {
  checkFileSize,
  type PagedSource,
  type ReadingServices,
  type ReadOptions,
} from './readPages';

/** Paths in `services.cache`. */
export type LabSource = PagedSource | { kind: 'record'; path: string };

/** Gives null when the user cancels or gives up on the password. Throws `LabFileError`. */
export async function readLabFile(
  services: ReadingServices,
  source: LabSource,
  options: ReadOptions,
): Promise<LabCandidate[] | null> {
  if (source.kind === 'record') {
    await checkFileSize(services, source.path);
    const { readRecord } = await import('@/domain/labs/records/readRecord');
    return readRecord(await services.cache.read(source.path));
  }
  const document = await readDocument(services, source, options);
  if (document?.candidates.length === 0) throw new LabFileError('unrelated');
  return document?.candidates ?? null;
}
