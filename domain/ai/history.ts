import type { Timestamp } from '../calendar';
import { chunk } from '../collections';
import { wholeText, type Message } from './conversation';
import type { EarlierReply, Turn } from './requests';

/** These keep a request's size, and so its cost, the same however long the conversation. */
export const MAX_HISTORY_MESSAGES = 20;
const MAX_HISTORY_LENGTH = 24_000;
const MAX_REPLY_LENGTH = 12_000;

interface History {
  /** Oldest first. */
  turns: Turn[];
  inputIds: string[];
}

/** The latest exchanges that fit, with each question as it was confirmed and never as it was typed. */
export function historyToSend(newestFirst: Message[], ageOf: (at: Timestamp) => number): History {
  const history: History = { turns: [], inputIds: [] };
  let length = 0;

  for (const [reply, question] of chunk(newestFirst, 2)) {
    if (!reply || !question || reply.withdrawn) continue;
    const replyText = wholeText(reply).slice(0, MAX_REPLY_LENGTH) as EarlierReply;
    length += replyText.length + (question.redactedSent?.length ?? 0);
    if (length > MAX_HISTORY_LENGTH) break;

    history.turns.unshift(
      { role: 'user', text: question.redactedSent, daysAgo: ageOf(question.createdAt) },
      { role: 'ai', text: replyText },
    );
    history.inputIds.push(...reply.inputIds);
  }
  return history;
}
