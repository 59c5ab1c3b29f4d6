import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import type { Cipher } from '@/services/cipher/types';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

const join = (parts: Uint8Array[]) => new Uint8Array(Buffer.concat(parts));

/** Real AES-GCM from Node, in the layout that expo-crypto writes. */
export function createNodeCipher(): Cipher {
  return {
    randomBytes: (count) => new Uint8Array(randomBytes(count)),
    newId: () => randomUUID(),
    async seal(plain, key, associatedData) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(associatedData);
      return join([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    },
    async unseal(sealed, key, associatedData) {
      const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_BYTES));
      decipher.setAAD(associatedData).setAuthTag(sealed.subarray(-TAG_BYTES));
      return join([decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
    },
  };
}
