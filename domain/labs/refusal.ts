export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_PAGES = 200;
export const MAX_RESULTS = 50_000;

export type RefusalReason =
  | 'empty'
  /** A known format, but cut short or broken. */
  | 'damaged'
  /** Not a format that holds lab results. */
  | 'unsupported'
  /** Readable, with no lab results in it. */
  | 'unrelated'
  | 'tooLarge'
  | 'tooManyPages'
  | 'tooManyResults'
  /** Text that was not saved as UTF-8. */
  | 'notUtf8'
  /** A table whose headings don't say which column holds the names and which the values. */
  | 'ambiguousColumns';

/** A file that can't be imported. The reason picks the message that the user sees. */
export class LabFileError extends Error {
  constructor(
    readonly reason: RefusalReason,
    options?: ErrorOptions,
  ) {
    super(`The lab file was refused: ${reason}`, options);
    this.name = 'LabFileError';
  }
}
