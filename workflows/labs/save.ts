import { readResultsLike, type StoredResult } from '@/db/labResults';
import { insertResults, toStoredResult, updateResult } from '@/db/saveLabResults';
import { insertSourceDocument } from '@/db/sourceDocuments';
import { writeAll } from '@/db/writes';
import type { ReviewedResult } from '@/domain/labs/review/draft';
import { findDuplicates } from '@/domain/labs/review/duplicates';
import type { Services } from '@/services/types';
import type { LabSource } from '../documents/readLabFile';
import { timestamp } from '../time';
import { keepPicked, sourceFolder } from './sourceFiles';

export type DuplicateAnswer = 'skip' | 'keep' | 'cancel';

export type AskAboutDuplicates = (duplicates: StoredResult[]) => Promise<DuplicateAnswer>;

async function settleDuplicates(
  { db }: Services,
  results: StoredResult[],
  ask: AskAboutDuplicates,
): Promise<StoredResult[] | null> {
  const duplicates = new Set(findDuplicates(results, await readResultsLike(db, results)));
  const answer = duplicates.size === 0 ? 'keep' : await ask([...duplicates]);
  if (answer === 'cancel') return null;
  return answer === 'keep' ? results : results.filter((result) => !duplicates.has(result));
}

/**
 * Saves the results with a copy of their source, whole or not at all. The picked files are left as
 * they are, so a failed save can be tried again. Gives what was saved, or null if the user cancels.
 */
export async function saveImport(
  services: Services,
  source: LabSource,
  reviewed: readonly ReviewedResult[],
  ask: AskAboutDuplicates,
): Promise<StoredResult[] | null> {
  const { cipher, db, files } = services;
  const id = cipher.newId();
  const all = reviewed.map((result) =>
    toStoredResult({ ...result, id: cipher.newId(), sourceDocId: id }),
  );
  const results = await settleDuplicates(services, all, ask);
  if (!results || results.length === 0) return results;

  const localPath = sourceFolder(id);
  const document = { id, kind: source.kind, localPath, importedAt: timestamp(services) };
  try {
    await keepPicked(services, source, localPath);
    await writeAll(db, [insertSourceDocument(db, document), ...insertResults(db, results)]);
  } catch (error) {
    await files.remove(localPath);
    throw error;
  }
  return results;
}

/** Adds a typed result, or replaces `edited` with it. False if the user cancels. */
export async function saveResult(
  services: Services,
  reviewed: ReviewedResult,
  edited: StoredResult | undefined,
  ask: AskAboutDuplicates,
): Promise<boolean> {
  const { cipher, db } = services;
  const { id, sourceDocId } = edited ?? { id: cipher.newId(), sourceDocId: null };
  const result = toStoredResult({ ...reviewed, id, sourceDocId });
  const kept = await settleDuplicates(services, [result], ask);
  if (!kept?.length) return false;
  await writeAll(db, edited ? [updateResult(db, result)] : insertResults(db, kept));
  return true;
}
