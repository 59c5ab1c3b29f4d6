import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Row, TableName } from '@/db/backup';
import { HEADER_BYTES, keyFrom, makeHeader, SALT_BYTES } from '@/domain/backup/header';
import { BackupError } from '@/domain/backup/refusal';
import type { Services } from '@/services/types';

/** What a backup holds, in order. A `file` entry is followed by a frame for each of its pieces. */
export type Entry =
  | { type: 'start'; schemaVersion: number }
  | { type: 'rows'; table: TableName; rows: Row[] }
  | { type: 'file'; path: string; pieces: number }
  | { type: 'end' };

const LENGTH_BYTES = 4;
/** Far above any real frame. It keeps a damaged length from exhausting memory. */
const MAX_FRAME_BYTES = 64 * 1024 * 1024;

function bigEndian(value: number): Uint8Array {
  const bytes = new Uint8Array(LENGTH_BYTES);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

export interface ArchiveWriter {
  addEntry(entry: Entry): Promise<void>;
  addBytes(bytes: Uint8Array): Promise<void>;
}

/** Each frame is sealed with its number, so that none can be dropped or moved unnoticed. */
export async function startArchive(
  { cache, cipher }: Services,
  path: string,
  code: string,
): Promise<ArchiveWriter> {
  const header = makeHeader(code, cipher.randomBytes(SALT_BYTES));
  const key = keyFrom(header, code);
  await cache.write(path, header);
  let frames = 0;

  async function addBytes(bytes: Uint8Array): Promise<void> {
    const sealed = await cipher.seal(bytes, key, bigEndian(frames));
    await cache.append(path, concatBytes(bigEndian(sealed.length), sealed));
    frames += 1;
  }

  return { addBytes, addEntry: (entry) => addBytes(utf8ToBytes(JSON.stringify(entry))) };
}

export interface ArchiveReader {
  nextEntry(): Promise<Entry>;
  nextBytes(): Promise<Uint8Array>;
  /** From 0 to 1. */
  shareRead(): number;
}

function refuseAsDamaged(): never {
  throw new BackupError('damaged');
}

export async function openArchive(
  { cache, cipher }: Services,
  path: string,
  code: string,
): Promise<ArchiveReader> {
  const key = keyFrom(await cache.readPart(path, 0, HEADER_BYTES), code);
  const size = (await cache.size(path)) ?? 0;
  let offset = HEADER_BYTES;
  let frames = 0;

  async function take(length: number): Promise<Uint8Array> {
    if (length > Math.min(size - offset, MAX_FRAME_BYTES)) refuseAsDamaged();
    const bytes = await cache.readPart(path, offset, length);
    offset += length;
    return bytes;
  }

  async function nextBytes(): Promise<Uint8Array> {
    const { buffer, byteOffset } = await take(LENGTH_BYTES);
    const sealed = await take(new DataView(buffer, byteOffset).getUint32(0));
    const bytes = await cipher.unseal(sealed, key, bigEndian(frames)).catch(refuseAsDamaged);
    frames += 1;
    return bytes;
  }

  return {
    nextBytes,
    nextEntry: async () => JSON.parse(new TextDecoder().decode(await nextBytes())) as Entry,
    shareRead: () => offset / size,
  };
}
