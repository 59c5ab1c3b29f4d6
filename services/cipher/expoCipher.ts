import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';
import type { Cipher } from './types';

export const expoCipher: Cipher = {
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  newId: () => randomUUID(),
  async seal(plain, key, additionalData) {
    const sealed = await aesEncryptAsync(plain, await AESEncryptionKey.import(key), {
      additionalData,
    });
    return sealed.combined();
  },
  async unseal(sealed, key, additionalData) {
    const data = AESSealedData.fromCombined(sealed);
    const plain = await aesDecryptAsync(data, await AESEncryptionKey.import(key), {
      additionalData,
    });
    // Android hands back its whole output buffer, which Java allows to be longer than the text.
    return plain.slice(0, sealed.length - data.ivSize - data.tagSize);
  },
};
