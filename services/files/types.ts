/** One folder. Paths are relative to it, because iOS moves an app's folders at each update. */
export interface FileStore {
  read(path: string): Promise<Uint8Array>;
  /** Fewer bytes come back at the end of the file. */
  readPart(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates the folders on the way, and replaces a file that is there. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Adds to the end of a file that exists. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** In bytes, or null when there is no such file. */
  size(path: string): Promise<number | null>;
  /** The names of what a folder holds, sorted. `''` is the store's own folder. */
  list(folder: string): Promise<string[]>;
  /** Removes a file, or a folder with all that it holds. A missing path is no error. */
  remove(path: string): Promise<void>;
  /** Moves a file or a folder into another folder, keeping its name. A missing path is no error. */
  moveInto(path: string, folder: string): Promise<void>;
  /** An address that an image view, the share sheet or a native module can open. */
  uri(path: string): Promise<string>;
}
