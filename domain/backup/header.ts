import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { BackupError } from './refusal';

// Every format keeps this header: magic, format, salt, code check, checksum.
const MAGIC = utf8ToBytes('NADILOBK');
const FORMAT = 1;
export const SALT_BYTES = 16;
const CHECK_BYTES = 16;
const KEY_BYTES = 32;

const SALT_START = MAGIC.length + 1;
const CODE_CHECK_START = SALT_START + SALT_BYTES;
const CHECKSUM_START = CODE_CHECK_START + CHECK_BYTES;
export const HEADER_BYTES = CHECKSUM_START + CHECK_BYTES;

const same = (one: Uint8Array, other: Uint8Array): boolean => bytesToHex(one) === bytesToHex(other);
const checksumOf = (bytes: Uint8Array): Uint8Array => sha256(bytes).subarray(0, CHECK_BYTES);

function derive(
  code: string,
  salt: Uint8Array,
  purpose: 'key' | 'check',
  length: number,
): Uint8Array {
  return hkdf(sha256, utf8ToBytes(code), salt, utf8ToBytes(`nadilo backup ${purpose}`), length);
}

export function makeHeader(code: string, salt: Uint8Array, format = FORMAT): Uint8Array {
  const start = concatBytes(
    MAGIC,
    Uint8Array.of(format),
    salt,
    derive(code, salt, 'check', CHECK_BYTES),
  );
  return concatBytes(start, checksumOf(start));
}

/** The checksum is what tells a damaged header from a wrong code or a newer format. */
export function checkHeader(header: Uint8Array): void {
  if (!same(header.subarray(0, MAGIC.length), MAGIC)) throw new BackupError('notABackup');
  const checksum = checksumOf(header.subarray(0, CHECKSUM_START));
  if (!same(header.subarray(CHECKSUM_START), checksum)) throw new BackupError('damaged');
  if (header[MAGIC.length] !== FORMAT) throw new BackupError('newerFormat');
}

/** The key that seals the frames after this header. */
export function keyFrom(header: Uint8Array, code: string): Uint8Array {
  checkHeader(header);
  const salt = header.subarray(SALT_START, CODE_CHECK_START);
  const codeCheck = header.subarray(CODE_CHECK_START, CHECKSUM_START);
  if (!same(codeCheck, derive(code, salt, 'check', CHECK_BYTES)))
    throw new BackupError('wrongCode');
  return derive(code, salt, 'key', KEY_BYTES);
}
