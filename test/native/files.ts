import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');

export const readSource = (path: string) => readFileSync(join(ROOT, path), 'utf8');

/** Our own native files with that ending, without what a local build left beside them. */
export function nativeFiles(ending: string) {
  return ['modules', 'targets']
    .flatMap((folder) =>
      readdirSync(join(ROOT, folder), { recursive: true }).map((path) => join(folder, path)),
    )
    .filter((path) => path.endsWith(ending) && !path.includes('/build/'));
}
