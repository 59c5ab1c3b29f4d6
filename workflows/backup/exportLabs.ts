import { utf8ToBytes } from '@noble/hashes/utils.js';
import { readExportableResults } from '@/db/labExport';
import type { Services } from '@/services/types';
import { outgoingPath, shareOutgoing } from './outgoing';

const FORMATS = {
  csv: {
    extension: 'csv',
    mimeType: 'text/csv',
    load: async () => (await import('@/domain/labs/export/csv')).labsToCsv,
  },
  fhir: {
    extension: 'json',
    mimeType: 'application/json',
    load: async () => (await import('@/domain/labs/export/fhir')).labsToFhir,
  },
};

export type ExportFormat = keyof typeof FORMATS;

/** Hands every confirmed result to the share sheet. False when there are none. */
export async function exportLabs(services: Services, format: ExportFormat): Promise<boolean> {
  const results = await readExportableResults(services.db);
  if (results.length === 0) return false;

  const { extension, mimeType, load } = FORMATS[format];
  const path = outgoingPath(services, 'labs', extension);
  const write = await load();
  await services.cache.write(path, utf8ToBytes(write(results)));
  await shareOutgoing(services, path, mimeType);
  return true;
}
