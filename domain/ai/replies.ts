import { z } from 'zod';
import type { Explanation, Writing } from './requests';

const MOST_QUESTIONS = 8;

const sentence = z.string().trim().min(1);

const writing = z.object({
  summary: sentence,
  questions: z.array(sentence).transform((all) => [...new Set(all)].slice(0, MOST_QUESTIONS)),
});

const explanation = writing.extend({
  explanations: z.array(z.object({ item: z.coerce.number(), text: sentence })),
});

/** Models often wrap their JSON in a code fence or a polite sentence. */
function objectIn(reply: string): unknown {
  try {
    return JSON.parse(reply.slice(reply.indexOf('{'), reply.lastIndexOf('}') + 1));
  } catch {
    return null;
  }
}

export function parseWriting(reply: string): Writing | null {
  return writing.safeParse(objectIn(reply)).data ?? null;
}

/** Matches by item number, not by order, so that no explanation can end up beside another's value. */
export function parseExplanation(reply: string, itemCount: number): Explanation | null {
  const { data } = explanation.safeParse(objectIn(reply));
  if (data?.explanations.length !== itemCount) return null;

  const inOrder = [...data.explanations].sort((a, b) => a.item - b.item);
  if (inOrder.some(({ item }, index) => item !== index + 1)) return null;
  return { ...data, explanations: inOrder.map(({ text }) => text) };
}
