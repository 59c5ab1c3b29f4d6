import type { AiAccount } from '@/domain/ai/account';
import type { Prompt } from '@/domain/ai/requests';
import { AiError, type AiFailure } from '@/domain/ai/state';
import { createAiClient } from '@/services/ai/client';
import type { AiCall } from '@/services/ai/types';

type Answer = (call: AiCall) => Promise<string>;

export const USUAL_REPLY = 'Here is what your summaries show.';

/** Every word of a request, as one string. */
function wordsOf({ instructions, messages }: Prompt) {
  return [instructions, ...messages.map(({ content }) => content)].join('\n');
}

/** A reply in whichever format the request asks for. */
export function usualReplyTo(request: string) {
  if (!request.includes('one JSON object')) return USUAL_REPLY;
  const explanations = [...request.matchAll(/<item>/g)].map((_, index) => ({
    item: index + 1,
    text: `Explanation ${index + 1}.`,
  }));
  return JSON.stringify({ summary: USUAL_REPLY, explanations, questions: ['What comes next?'] });
}

/**
 * The real client over a scripted wire, so the prompts and the retry are the app's own. Each
 * scripted answer serves one request, in order. After those, every request gets the usual reply.
 */
export function createFakeAi() {
  const script: Answer[] = [];
  const requests: (Prompt & { words: string; account: AiAccount; model: string })[] = [];
  const keyChecks: AiAccount[] = [];
  let models: string[] | AiError = ['claude-opus-5', 'claude-sonnet-5'];

  const client = createAiClient({
    async listModels(account) {
      keyChecks.push(account);
      if (models instanceof AiError) throw models;
      return models;
    },
    async complete(prompt, call) {
      const words = wordsOf(prompt);
      requests.push({ ...prompt, words, account: call.account, model: call.model });
      const reply = (await script.shift()?.(call)) ?? usualReplyTo(words);
      call.onText(reply);
      return reply;
    },
  });

  return {
    ...client,
    requests,
    keyChecks,
    answerKeyCheckWith: (answer: string[] | AiError) => void (models = answer),
    /** An object is sent as JSON. */
    replyWith(reply: string | object) {
      script.push(async () => (typeof reply === 'string' ? reply : JSON.stringify(reply)));
    },
    failWith(failure: AiFailure, resetsAt: string | null = null) {
      script.push(() => Promise.reject(new AiError(failure, resetsAt)));
    },
    /** The next reply stays open. Once it has `started`, the test writes it piece by piece. */
    replySlowly() {
      const reply = { write: (_more: string) => {}, end: () => {}, fail: (_how: AiFailure) => {} };
      const started = new Promise<void>((start) => {
        script.push(
          (call) =>
            new Promise((resolve, reject) => {
              let text = '';
              reply.write = (more) => call.onText((text += more));
              reply.end = () => resolve(text);
              reply.fail = (how) => reject(new AiError(how));
              call.signal?.addEventListener('abort', () => reply.fail('cancelled'));
              start();
            }),
        );
      });
      return Object.assign(reply, { started });
    },
  };
}
