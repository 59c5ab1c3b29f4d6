import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Timestamp } from '../calendar';
import type { Handout } from './types';

/** Only the token's holder can name this id, so the service needs no secret to know the owner. */
export function linkIdOf(ownerToken: string): string {
  return bytesToHex(sha256(utf8ToBytes(ownerToken))).slice(0, 32);
}

/** A browser never sends what follows the `#`, so the service never sees the key. */
export function linkUrlOf(serviceUrl: string, id: string, key: Uint8Array): string {
  return `${serviceUrl}/#${id}${bytesToHex(key)}`;
}

export function isUnexpired(expiresAt: Timestamp | null, now: Date): boolean {
  return expiresAt !== null && new Date(expiresAt) > now;
}

export type LinkState = 'none' | 'live' | 'expired' | 'revoked';

export function linkStateOf({ linkUrl, linkExpiresAt, revoked }: Handout, now: Date): LinkState {
  if (revoked) return 'revoked';
  if (!linkUrl) return 'none';
  return isUnexpired(linkExpiresAt, now) ? 'live' : 'expired';
}
