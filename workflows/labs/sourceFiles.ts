import { readSourceFolders } from '@/db/sourceDocuments';
import { PICKED_FOLDER } from '@/services/picker/types';
import type { Services } from '@/services/types';
import { DRAWN_PAGES_FOLDER } from '../documents/pdf';
import type { LabSource } from '../documents/readLabFile';

const SOURCES_FOLDER = 'sources';
const EXTENSION = /\.\w+$/;

export const sourceFolder = (sourceDocId: string): string => `${SOURCES_FOLDER}/${sourceDocId}`;

export const pathsOf = (source: LabSource): string[] =>
  source.kind === 'photo' ? source.paths : [source.path];

/** The copies are numbered, so that they list in order and carry nobody's name. */
export async function keepPicked(
  { cache, files }: Services,
  source: LabSource,
  folder: string,
): Promise<void> {
  for (const [index, path] of pathsOf(source).entries()) {
    const name = String(index + 1).padStart(3, '0') + (EXTENSION.exec(path)?.[0] ?? '');
    await files.write(`${folder}/${name}`, await cache.read(path));
  }
}

/** Never throws, since whatever stays behind goes at the next launch. */
export async function discardPicked({ cache }: Services, source: LabSource): Promise<void> {
  await Promise.allSettled(pathsOf(source).map((path) => cache.remove(path)));
}

/** Removes the files of an import that the app was closed in the middle of. Run it at launch. */
export async function clearUnfinishedImports({ cache, db, files }: Services): Promise<void> {
  await cache.remove(PICKED_FOLDER);
  await cache.remove(DRAWN_PAGES_FOLDER);
  const folders = (await files.list(SOURCES_FOLDER)).map(sourceFolder);
  const inUse = new Set(await readSourceFolders(db));
  for (const folder of folders) {
    if (!inUse.has(folder)) await files.remove(folder);
  }
}
