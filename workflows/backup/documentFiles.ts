import { listHandoutIds } from '@/db/deletion';
import { readSourceFolders } from '@/db/sourceDocuments';
import type { Services } from '@/services/types';
import { handoutFolder } from '../handout/files';

/** Each holds a folder for each record, named by its id. */
export const DOCUMENT_FOLDERS = ['sources', 'handouts'];

const DOCUMENT_PATH = new RegExp(`^(?:${DOCUMENT_FOLDERS.join('|')})/[\\w-]+/\\w[\\w.-]*$`);

/** A backup may put files in these folders and nowhere else. */
export const isDocumentPath = (path: string): boolean => DOCUMENT_PATH.test(path);

/** The files that belong to a record. Any other was left by a job that was cut off. */
export async function listDocumentFiles({ db, files }: Services): Promise<string[]> {
  const sourceFolders = await readSourceFolders(db);
  const handoutFolders = (await listHandoutIds(db)).map(handoutFolder);
  const listings = [...sourceFolders, ...handoutFolders].map(async (folder) =>
    (await files.list(folder)).map((name) => `${folder}/${name}`),
  );
  return (await Promise.all(listings)).flat().filter(isDocumentPath);
}
