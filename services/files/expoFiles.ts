import { Directory, File, FileMode } from 'expo-file-system';
import type { FileStore } from './types';

export function createExpoFiles(root: Directory): FileStore {
  const entryAt = (path: string): Directory | File | undefined =>
    [new Directory(root, path), new File(root, path)].find(({ exists }) => exists);

  return {
    read: (path) => new File(root, path).bytes(),
    async readPart(path, offset, length) {
      const handle = new File(root, path).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    async write(path, bytes) {
      const file = new File(root, path);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    },
    append: async (path, bytes) => new File(root, path).write(bytes, { append: true }),
    async size(path) {
      const file = new File(root, path);
      return file.exists ? file.size : null;
    },
    async list(folder) {
      const directory = new Directory(root, folder);
      const entries = directory.exists ? directory.list() : [];
      return entries.map((entry) => entry.name).sort();
    },
    remove: async (path) => entryAt(path)?.delete(),
    async moveInto(path, folder) {
      const destination = new Directory(root, folder);
      destination.create({ intermediates: true, idempotent: true });
      await entryAt(path)?.move(destination);
    },
    uri: async (path) => new File(root, path).uri,
  };
}
