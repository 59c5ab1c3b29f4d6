import type { Services } from '@/services/types';

export function handoutFolder(handoutId: string): string {
  return `handouts/${handoutId}`;
}

/** Removes the PDFs and previews, and the copies that were made for the share sheet. */
export async function removeHandoutFiles(
  { files, cache }: Services,
  handoutIds: readonly string[],
): Promise<void> {
  for (const id of handoutIds) {
    await files.remove(handoutFolder(id));
    await cache.remove(handoutFolder(id));
  }
}
