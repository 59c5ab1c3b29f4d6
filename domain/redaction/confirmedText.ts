declare const confirmed: unique symbol;

/** Text exactly as the user saw and confirmed it in the Redaction Preview. Nothing else makes one. */
export type ConfirmedText = string & { readonly [confirmed]: true };

/** The most characters that one preview takes, over all its texts: about 40 printed pages. */
export const MAX_PREVIEW_LENGTH = 100_000;
