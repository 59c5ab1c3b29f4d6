import type { Services } from '@/services/types';
import { today } from '../time';

/**
 * Where a file waits in the cache for the share sheet. Android's sheet returns before the other
 * app has read it, so it stays until the next launch or deletion.
 */
export const OUTGOING_FOLDER = 'outgoing';

export function outgoingPath(services: Services, subject: string, extension: string): string {
  return `${OUTGOING_FOLDER}/nadilo-${subject}-${today(services)}.${extension}`;
}

export async function shareOutgoing(
  { cache, sharing }: Services,
  path: string,
  mimeType: string,
): Promise<void> {
  const name = path.slice(OUTGOING_FOLDER.length + 1);
  await sharing.shareFile({ uri: await cache.uri(path), name, mimeType });
}
