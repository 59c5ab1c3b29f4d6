export interface Network {
  isOnline(): boolean;
  /** Fires on going online or offline and on moving to another kind of connection. */
  onChange(listener: () => void): () => void;
}
