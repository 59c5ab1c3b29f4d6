import { chatPrompt, explainPrompt, withReminder, writePrompt } from '@/domain/ai/prompts';
import type { Prompt } from '@/domain/ai/requests';
import { AiError } from '@/domain/ai/state';
import type { AiCall, AiClient, AiTransport } from './types';

type Parse<Reply> = (reply: string) => Reply | null;

const parseProse: Parse<string> = (reply) => reply.trim() || null;

export function createAiClient(transport: AiTransport): AiClient {
  async function send(prompt: Prompt, call: AiCall): Promise<string> {
    if (call.signal?.aborted) throw new AiError('cancelled');
    await call.beforeSend(prompt);
    return transport.complete(prompt, call);
  }

  /** Only a whole reply in the wrong shape is retried. Any other failure throws from `send`. */
  async function ask<Reply>(prompt: Prompt, call: AiCall, parse: Parse<Reply>): Promise<Reply> {
    const reply = parse(await send(prompt, call)) ?? parse(await send(withReminder(prompt), call));
    if (reply === null) throw new AiError('malformed');
    return reply;
  }

  return {
    listModels: transport.listModels,

    chat: (messages, context, call) =>
      ask(chatPrompt(messages, context, call.language), call, parseProse),

    async write(summary, kind, call) {
      const prompt = writePrompt(summary, kind, call.language);
      if (kind !== 'visit' && kind !== 'document') {
        return { summary: await ask(prompt, call, parseProse), questions: [] };
      }
      const { parseWriting } = await import('@/domain/ai/replies');
      return ask(prompt, call, parseWriting);
    },

    async explain(item, call) {
      const { parseExplanation } = await import('@/domain/ai/replies');
      return ask(explainPrompt(item, call.language), call, (reply) =>
        parseExplanation(reply, item.items.length),
      );
    },
  };
}
