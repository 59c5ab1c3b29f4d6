export interface Upload {
  id: string;
  body: Buffer;
  expiresAt: Date;
}

export type UploadResult =
  | { outcome: 'created' | 'repeated'; expiresAt: Date }
  /** The id holds other bytes, or has been revoked, or has expired. */
  | { outcome: 'conflict' }
  | { outcome: 'full' };

/** Where the encrypted handouts are kept. A call returns only once its change is durable. */
export interface HandoutStore {
  put(upload: Upload, now: Date): Promise<UploadResult>;
  /** Null for an id that is unknown, expired or revoked. */
  get(id: string, now: Date): Promise<Uint8Array<ArrayBuffer> | null>;
  /** Erases the bytes and bars the id until `barredUntil`, also when no upload has arrived yet. */
  revoke(id: string, barredUntil: Date): Promise<void>;
  /** Throws when the store is out of reach. */
  check(): Promise<void>;
}
