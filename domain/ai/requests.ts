import type { ReadKind } from '../reads/window';
import type { ConfirmedText } from '../redaction/confirmedText';
import type { LabSummary, Summary } from './summaries';

declare const written: unique symbol;

/** What the AI itself wrote earlier. Only `history.ts` makes one. */
export type EarlierReply = string & { readonly [written]: true };

export type WriteKind = ReadKind | 'visit' | 'document';

export interface Material {
  summaries: Summary[];
  /** A visit's reason or a document's text. */
  text?: ConfirmedText;
  medications?: ConfirmedText[];
}

export type ExplainItem =
  { kind: 'labs'; items: LabSummary[] } | { kind: 'medication'; items: ConfirmedText[] };

/** A user's turn has no text when it was a tap on Explain. */
export type Turn =
  | { role: 'user'; text: ConfirmedText | null; daysAgo: number }
  | { role: 'ai'; text: EarlierReply };

export interface Writing {
  summary: string;
  questions: string[];
}

export interface Explanation extends Writing {
  /** One for each item, in the items' order. */
  explanations: string[];
}

/** Every word of one request. */
export interface Prompt {
  instructions: string;
  messages: { role: 'user' | 'assistant'; content: string }[];
}
