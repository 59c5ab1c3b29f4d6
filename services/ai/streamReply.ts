import { createAnthropic } from '@ai-sdk/anthropic';
import { createOpenAI } from '@ai-sdk/openai';
import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { APICallError, streamText, type LanguageModel } from 'ai';
import { errorFor, type FailedResponse } from '@/domain/ai/providerErrors';
import type { Prompt } from '@/domain/ai/requests';
import { AiError } from '@/domain/ai/state';
import type { Line } from './httpTransport';
import type { AiCall } from './types';

/** Several times the longest reply asked for, since a model's reasoning counts against it. */
const MAX_OUTPUT_TOKENS = 8000;

/** Always an object with an address. The SDK sends a model named by a string to a hosted gateway. */
function modelFor({ account, model }: AiCall, { fetch }: Line): LanguageModel {
  const settings = { baseURL: account.address, apiKey: account.key, fetch };
  switch (account.provider) {
    case 'anthropic':
      return createAnthropic(settings)(model);
    case 'openai':
      return createOpenAI(settings)(model);
    case 'compatible':
      return createOpenAICompatible({ ...settings, name: 'compatible' })(model);
  }
}

function responseBehind(error: unknown): FailedResponse {
  if (APICallError.isInstance(error)) {
    const { statusCode = 0, responseHeaders = {}, responseBody = '' } = error;
    return { status: statusCode, headers: responseHeaders, body: responseBody };
  }
  // An error event inside a stream arrives as the provider's own object.
  return { status: 0, headers: {}, body: error instanceof Error ? '' : JSON.stringify(error) };
}

export async function streamReply(prompt: Prompt, call: AiCall, line: Line): Promise<string> {
  const { fullStream } = streamText({
    model: modelFor(call, line),
    system: prompt.instructions,
    messages: prompt.messages,
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    maxRetries: 0,
    providerOptions: { openai: { store: false } },
    abortSignal: line.signal,
    // The default logs the error, with the prompt inside it.
    onError: () => undefined,
  });

  let text = '';
  for await (const part of fullStream) {
    line.heard();
    if (part.type === 'error') throw errorFor(responseBehind(part.error), line.clock.now());
    if (part.type === 'text-delta') {
      text += part.text;
      call.onText(text);
    }
    if (part.type !== 'finish') continue;
    if (part.finishReason === 'stop') return text;
    if (part.finishReason === 'content-filter') throw new AiError('refused');
    if (part.finishReason === 'length') throw new AiError('malformed');
  }
  // A stream that was cut just ends.
  throw new AiError('unreachable');
}
