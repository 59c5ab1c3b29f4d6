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
  /** The same for all spans that stand for one person or thing. Without it, their text decides. */
  identity?: string;
}

export type Finding = Span & { identity: string };

export interface RedactionOptions {
  today: IsoDate;
  /** The app's language. It only settles doubts, since the text may be in any other. */
  language: Language;
  hiddenWords: readonly string[];
}
