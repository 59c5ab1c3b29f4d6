import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FileStore } from '@/services/files/types';

/** A real folder, for files that must not count towards the process's memory. */
export function createDiskFiles(root: string): FileStore {
  const at = (path: string) => join(root, path);
  return {
    read: (path) => fs.readFile(at(path)),
    async readPart(path, offset, length) {
      const file = await fs.open(at(path));
      try {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await file.close();
      }
    },
    async write(path, bytes) {
      await fs.mkdir(dirname(at(path)), { recursive: true });
      await fs.writeFile(at(path), bytes);
    },
    append: (path, bytes) => fs.appendFile(at(path), bytes),
    size: async (path) => (existsSync(at(path)) ? (await fs.stat(at(path))).size : null),
    list: async (folder) => (existsSync(at(folder)) ? (await fs.readdir(at(folder))).sort() : []),
    remove: (path) => fs.rm(at(path), { recursive: true, force: true }),
    async moveInto(path, folder) {
      await fs.mkdir(at(folder), { recursive: true });
      if (existsSync(at(path))) await fs.rename(at(path), join(at(folder), basename(path)));
    },
    uri: async (path) => pathToFileURL(at(path)).href,
  };
}
