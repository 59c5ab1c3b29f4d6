import { LabFileError } from '@/domain/labs/refusal';
import type { Pdf, StoredFile } from '@/services/documents/types';
import type { Services } from '@/services/types';

/** In `services.cache`. */
export const DRAWN_PAGES_FOLDER = 'pages';

/** Resolves to null when the user gives up. */
export type AskPassword = (prompt: { lastWasWrong: boolean }) => Promise<string | null>;

export interface UnlockedPdf extends Pdf {
  password?: string;
}

export function refuseAsDamaged(cause: unknown): never {
  throw new LabFileError('damaged', { cause });
}

/** Asks for the password until it is right. Gives null when the user gives up. */
export async function unlockPdf(
  { documents }: Pick<Services, 'documents'>,
  { store, path }: StoredFile,
  askPassword: AskPassword,
): Promise<UnlockedPdf | null> {
  let password: string | null | undefined;
  while (password !== null) {
    const pdf = await documents.openPdf(await store.read(path), password).catch(refuseAsDamaged);
    if (pdf !== 'locked') return { ...pdf, password };
    password = await askPassword({ lastWasWrong: password !== undefined });
  }
  return null;
}

export async function countPdfPages({ documents }: Services, bytes: Uint8Array): Promise<number> {
  const pdf = await documents.openPdf(new Uint8Array(bytes));
  if (pdf === 'locked') throw new Error('The PDF is locked.');
  await pdf.close();
  return pdf.pageCount;
}
