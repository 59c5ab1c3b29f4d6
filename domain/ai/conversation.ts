import type { Timestamp } from '../calendar';
import type { LabFlag } from '../labs/types';
import type { ConfirmedText } from '../redaction/confirmedText';
import type { Source } from './context';

export const MAX_QUESTION_LENGTH = 8000;
export const MAX_TITLE_LENGTH = 60;
export const MESSAGES_A_PAGE = 20;

export interface Conversation {
  id: string;
  title: string;
  /** A question that has had no answer. It goes back into the field. */
  draft: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface ExplainedResult {
  resultId: string;
  /** As the AI was told it, so that a later edit of the result can be pointed out. */
  flag: LabFlag | null;
  text: string;
}

/** A question and its reply are saved together, so roles always alternate. */
export interface Message {
  id: string;
  conversationId: string;
  role: 'user' | 'ai';
  /** A question is kept as it was typed, and that never leaves the phone. */
  text: string;
  redactedSent: ConfirmedText | null;
  createdAt: Timestamp;
  /** On a question: what the summaries sent with it were made from. */
  sources: Source[];
  /** On the reply to an Explain. */
  explained: ExplainedResult[];
  followUps: string[];
  /** The user stopped the reply part way. */
  stopped: boolean;
  /** The records behind it, including those behind the earlier turns that were sent with it. */
  inputIds: string[];
  /** One of those records was deleted, so this is never sent again. */
  withdrawn: boolean;
}

const FIRST_SENTENCE = /^.+?[?？!！。।\n]/s;
const UNFINISHED_WORD = / \S{0,15}$/;

export function titleFor(question: string): string {
  const text = question.trim();
  const sentence = (FIRST_SENTENCE.exec(text)?.[0] ?? text).replace(/\s+/g, ' ').trim();
  const characters = [...sentence];
  if (characters.length <= MAX_TITLE_LENGTH) return sentence;
  const start = characters.slice(0, MAX_TITLE_LENGTH - 1).join('');
  return `${start.replace(UNFINISHED_WORD, '')}…`;
}

export function wholeText({ text, explained }: Message): string {
  return [text, ...explained.map((result) => result.text)].join('\n\n');
}
