export interface SharedFile {
  /** From `FileStore.uri`. */
  uri: string;
  name: string;
  mimeType: string;
}

export interface Sharing {
  /** Opens the system's share sheet, which never tells whether the user went through with it. */
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
