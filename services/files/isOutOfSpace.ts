/** How SQLite, Android and iOS each word a full disk. None of them gives JavaScript a code. */
const OUT_OF_SPACE = /disk is full|ENOSPC|no space left|out of space|enough space/i;

export function isOutOfSpace(error: unknown): boolean {
  return error instanceof Error && (OUT_OF_SPACE.test(error.message) || isOutOfSpace(error.cause));
}
