import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStore } from './types';

/** A file system stops taking writes a little before its last byte. */
const RESERVED_BYTES = 16 * 1024 * 1024;

/** On a full disk, `File.write` crashes on iOS when appending, and stops short unseen on Android. */
function appendTo(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    if (bytes.length > 0) handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

/** iOS words its errors in the user's language, so a full disk is told by measuring it. */
function namingFullDisk(bytes: Uint8Array, write: () => void): void {
  try {
    write();
  } catch (cause) {
    const isFull = Paths.availableDiskSpace < bytes.length + RESERVED_BYTES;
    throw isFull ? new Error('The disk is full.', { cause }) : cause;
  }
}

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
      namingFullDisk(bytes, () => {
        file.create({ intermediates: true, overwrite: true });
        appendTo(file, bytes);
      });
    },
    async append(path, bytes) {
      namingFullDisk(bytes, () => appendTo(new File(root, path), bytes));
    },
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
