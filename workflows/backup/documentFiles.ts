import type { FileStore } from '@/services/files/types';

/** Each holds a folder for each record, named by its id. */
export const DOCUMENT_FOLDERS = ['sources', 'handouts'];

const DOCUMENT_PATH = new RegExp(`^(?:${DOCUMENT_FOLDERS.join('|')})/[\\w-]+/\\w[\\w.-]*$`);

/** A backup may put files in these folders and nowhere else. */
export const isDocumentPath = (path: string): boolean => DOCUMENT_PATH.test(path);

async function pathsInside(files: FileStore, folders: string[]): Promise<string[]> {
  const listings = folders.map(async (folder) =>
    (await files.list(folder)).map((name) => `${folder}/${name}`),
  );
  return (await Promise.all(listings)).flat();
}

export async function listDocumentFiles(files: FileStore): Promise<string[]> {
  const recordFolders = await pathsInside(files, DOCUMENT_FOLDERS);
  return (await pathsInside(files, recordFolders)).filter(isDocumentPath);
}
