/** Links that open the app: from a widget, a shortcut, an assistant or another app. */
export interface IncomingLinks {
  /** The latest link, including one that started the app, until it is cleared. */
  waiting(): string | null;
  clear(): void;
  onArrival(listener: () => void): () => void;
}
