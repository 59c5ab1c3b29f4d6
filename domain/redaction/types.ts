import type { IsoDate } from '../calendar';
import type { Language } from '../language';

/** JavaScript string indices. `end` is not included. */
export interface Range {
  start: number;
  end: number;
}

/** A `word` is one that the user chose to hide. */
export type Kind =
  'name' | 'date' | 'birthDate' | 'email' | 'link' | 'phone' | 'id' | 'address' | 'place' | 'word';

/** How far a date lies from today. The past is negative. A date with no day counts in months. */
export interface Offset {
  unit: 'days' | 'months';
  count: number;
}

/** A stretch of text to hide. */
export interface Span extends Range {
  kind: Kind;
  offset?: Offset;
}

/** Spans that stand for the same person or thing share a number, which counts from 1 in each kind. */
export interface Finding extends Span {
  number: number;
}

export interface RedactionOptions {
  today: IsoDate;
  /** The app's language. It only settles doubts, since the text may be in any other. */
  language: Language;
  hiddenWords: readonly string[];
}
