import { fetch } from 'expo/fetch';
import type { AiAccount } from '@/domain/ai/account';
import { AiError } from '@/domain/ai/state';
import { HOUR_MS, MINUTE_MS } from '@/domain/calendar';
import { createHttpTransport } from '@/services/ai/httpTransport';
import type { AiCall, AiClient, AiTransport } from '@/services/ai/types';
import type { Clock } from '@/services/clock/types';
import { scenario, type Scenario } from '../scenario';
import { answeringOver } from './aiAnswers';

export const STAND_IN_MODELS = ['claude-sonnet-5', 'claude-haiku-4-5', 'claude-opus-5'] as const;

/** The stand-in answers for it. Nothing is ever sent to its address. */
export const SAMPLE_ACCOUNT: AiAccount = {
  provider: 'anthropic',
  address: 'https://stand-in.invalid',
  key: 'sample-key',
};

const THINKING_MS = 600;
const SLOW_THINKING_MS = 15_000;
const CHUNK_MS = 25;
const CHUNK_LENGTH = 6;

const pause = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

function scenarioError(clock: Clock): AiError | undefined {
  const after = (ms: number): string => new Date(clock.now().getTime() + ms).toISOString();
  const errors: Partial<Record<Scenario['ai'], AiError>> = {
    rejectedKey: new AiError('keyRejected'),
    quotaSpent: new AiError('usageSpent', after(6 * HOUR_MS)),
    quotaNoReset: new AiError('usageSpent'),
    rateLimited: new AiError('rateLimited', after(MINUTE_MS)),
    unreachable: new AiError('unreachable'),
    refused: new AiError('refused'),
  };
  return errors[scenario.get().ai];
}

async function stream(reply: string, { signal, onText }: AiCall): Promise<string> {
  for (let length = CHUNK_LENGTH; length < reply.length; length += CHUNK_LENGTH) {
    if (signal?.aborted) throw new AiError('cancelled');
    onText(reply.slice(0, length));
    // Nobody watches JSON arrive.
    if (!reply.startsWith('{')) await pause(CHUNK_MS);
  }
  return reply;
}

function transportSaying(reply: string, clock: Clock): AiTransport {
  return {
    async listModels() {
      await pause(THINKING_MS);
      const error = scenarioError(clock);
      if (error?.failure === 'keyRejected' || error?.failure === 'unreachable') throw error;
      return [...STAND_IN_MODELS];
    },
    async complete(_prompt, call) {
      await pause(scenario.get().ai === 'slow' ? SLOW_THINKING_MS : THINKING_MS);
      const error = scenarioError(clock);
      if (error) throw error;
      return stream(scenario.get().ai === 'malformed' ? '' : reply, call);
    },
  };
}

/** Anthropic answers a browser only when asked to with this header. */
const fetchFromAnywhere: typeof globalThis.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  if (headers.has('x-api-key')) headers.set('anthropic-dangerous-direct-browser-access', 'true');
  return fetch(url, { ...options, headers });
};

export function createScenarioAi(clock: Clock): AiClient {
  return answeringOver(({ key }, answer) => {
    const real = scenario.get().ai === 'real' && key !== SAMPLE_ACCOUNT.key;
    return real ? createHttpTransport(fetchFromAnywhere, clock) : transportSaying(answer, clock);
  });
}
