import { z } from 'zod';
import type { AiAccount } from '@/domain/ai/account';
import { errorFor } from '@/domain/ai/providerErrors';
import type { Line } from './httpTransport';

const ANTHROPIC_VERSION = '2023-06-01';

const modelList = z.object({
  data: z.array(z.object({ id: z.string(), created: z.number().catch(0) })),
});

function requestModels({ provider, address, key }: AiAccount, line: Line): Promise<Response> {
  const { signal } = line;
  if (provider === 'anthropic') {
    const headers = { 'x-api-key': key, 'anthropic-version': ANTHROPIC_VERSION };
    return line.fetch(`${address}/models?limit=1000`, { headers, signal });
  }
  return line.fetch(`${address}/models`, { headers: { authorization: `Bearer ${key}` }, signal });
}

/** Newest first: Anthropic lists them that way, and the others date them. */
export async function fetchModels(account: AiAccount, line: Line): Promise<string[]> {
  const response = await requestModels(account, line);
  const body = await response.text();
  if (!response.ok) {
    const headers = Object.fromEntries(response.headers);
    throw errorFor({ status: response.status, headers, body }, line.clock.now());
  }
  const { data } = modelList.parse(JSON.parse(body));
  return data.sort((a, b) => b.created - a.created).map(({ id }) => id);
}
