export interface Cipher {
  randomBytes(count: number): Uint8Array;
  /** A random UUID, for a new record. */
  newId(): string;
  /** AES-256-GCM. The result is a random 12-byte nonce, the ciphertext, and the 16-byte tag. */
  seal(plain: Uint8Array, key: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
  /** Throws unless the key, the bytes and the associated data are all as they were sealed. */
  unseal(sealed: Uint8Array, key: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
}
