import type { FileStore } from '@/services/files/types';

/** A folder in memory. `contents` maps each file's path to its bytes. */
export function createMemoryFiles(name: string, contents = new Map<string, Uint8Array>()) {
  function bytesAt(path: string) {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`There is no file at ${name}/${path}.`);
    return bytes;
  }

  const pathsUnder = (target: string) =>
    [...contents.keys()].filter((path) => path === target || path.startsWith(`${target}/`));

  const store: FileStore = {
    read: async (path) => bytesAt(path).slice(),
    readPart: async (path, offset, length) => bytesAt(path).slice(offset, offset + length),
    write: async (path, bytes) => void contents.set(path, new Uint8Array(bytes)),
    async append(path, bytes) {
      const start = bytesAt(path);
      const joined = new Uint8Array(start.length + bytes.length);
      joined.set(start);
      joined.set(bytes, start.length);
      contents.set(path, joined);
    },
    size: async (path) => contents.get(path)?.length ?? null,
    async list(folder) {
      const prefix = folder && `${folder}/`;
      const inside = [...contents.keys()].filter((path) => path.startsWith(prefix));
      return [
        ...new Set(inside.map((path) => path.slice(prefix.length).replace(/\/.*/, ''))),
      ].sort();
    },
    remove: async (target) => pathsUnder(target).forEach((path) => contents.delete(path)),
    async moveInto(target, folder) {
      const prefix = folder && `${folder}/`;
      for (const path of pathsUnder(target)) {
        contents.set(prefix + path.slice(target.lastIndexOf('/') + 1), bytesAt(path));
        contents.delete(path);
      }
    },
    uri: async (path) => `memory://${name}/${path}`,
  };
  return { ...store, contents };
}
