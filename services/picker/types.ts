/** The folder of `services.cache` that holds every picked file. */
export const PICKED_FOLDER = 'picked';

/** A copy of something that the user chose. Whoever asked for it removes it when done. */
export interface PickedFile {
  /** In `services.cache`. */
  path: string;
  /** What the user knows it as. A photo has no such name. */
  name: string | null;
}

/** The system's own choosers. Each gives null, or nothing, when the user backs out. */
export interface Picker {
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
  /** In the order in which they were chosen. */
  pickPhotos(): Promise<PickedFile[] | 'denied'>;
  takePhoto(): Promise<PickedFile | null | 'denied'>;
}
