import { AiError } from '@/domain/ai/state';
import type { Clock } from '../clock/types';
import type { AiTransport } from './types';

/** A model may think for a long while before its first word. A list of models needs no thought. */
const REPLY_SILENCE_MS = 90_000;
const LIST_SILENCE_MS = 20_000;

/** One request's way to the provider. */
export interface Line {
  fetch: typeof fetch;
  clock: Clock;
  signal: AbortSignal;
  /** Call it on each sign of life, or the request is given up. */
  heard(): void;
}

/** Stop must work at once, however long the phone's network stack takes to close a stream. */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

/** `send` has to stream its response bodies, as `expo/fetch` does. The SDK loads on first use. */
export function createHttpTransport(send: typeof fetch, clock: Clock): AiTransport {
  async function overLine<Reply>(
    request: (line: Line) => Promise<Reply>,
    silenceMs: number,
    cancel?: AbortSignal,
  ): Promise<Reply> {
    if (cancel?.aborted) throw new AiError('cancelled');
    const controller = new AbortController();
    const hangUp = (): void => controller.abort();
    let timer = setTimeout(hangUp, silenceMs);
    cancel?.addEventListener('abort', hangUp);

    const line: Line = {
      // A redirect would carry the key and the text to an address that the user never chose.
      fetch: (url, options) => send(url, { ...options, redirect: 'error', credentials: 'omit' }),
      clock,
      signal: controller.signal,
      heard() {
        clearTimeout(timer);
        if (!controller.signal.aborted) timer = setTimeout(hangUp, silenceMs);
      },
    };
    try {
      return await Promise.race([request(line), rejectOnAbort(line.signal)]);
    } catch (error) {
      hangUp();
      if (cancel?.aborted) throw new AiError('cancelled');
      // The SDK's own errors hold the prompt, so none gets past here.
      throw error instanceof AiError ? error : new AiError('unreachable');
    } finally {
      clearTimeout(timer);
      cancel?.removeEventListener('abort', hangUp);
    }
  }

  return {
    async listModels(account) {
      const { fetchModels } = await import('./fetchModels');
      return overLine((line) => fetchModels(account, line), LIST_SILENCE_MS);
    },
    async complete(prompt, call) {
      const { streamReply } = await import('./streamReply');
      return overLine((line) => streamReply(prompt, call, line), REPLY_SILENCE_MS, call.signal);
    },
  };
}
