import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Provider } from '@/domain/ai/account';
import { createAiClient } from '@/services/ai/client';
import { createHttpTransport } from '@/services/ai/httpTransport';
import { saveAccount } from '@/workflows/ai/connection';
import { usualReplyTo } from './fakes/ai';
import { createOnboardedServices } from './fakes/services';

export const KEY = 'sk-loopback-key';

const MODELS = { anthropic: 'claude-sonnet-4-5', openai: 'gpt-4.1-mini', compatible: 'local' };

const fetchOnLoopback: typeof fetch = (url, options) =>
  new URL(String(url)).hostname === '127.0.0.1'
    ? fetch(url, options)
    : Promise.reject(new Error('Tests stay on loopback.'));

/** A phone with the real AI client, connected to a provider on loopback. */
export async function createHttpServices(provider: Provider, address: string) {
  const phone = await createOnboardedServices();
  const ai = createAiClient(createHttpTransport(fetchOnLoopback, phone.clock));
  const services = { ...phone, ai };
  await saveAccount(services, { provider, address, key: KEY }, MODELS[provider]);
  return services;
}

export function sendEvents(response: ServerResponse, events: object[]) {
  response.writeHead(200, { 'content-type': 'text/event-stream' });
  for (const event of events) response.write(`data: ${JSON.stringify(event)}\n\n`);
}

/** One piece of a reply in the Chat Completions format. */
export const chatChunk = (content: string, finishReason: string | null = null) => ({
  choices: [{ index: 0, delta: { content }, finish_reason: finishReason }],
});

/** A server that keeps every byte it gets. It answers as a compatible provider until told otherwise. */
export async function startProvider() {
  const requests: { url: string; headers: IncomingHttpHeaders; body: string }[] = [];
  let answer = (response: ServerResponse, body: string): unknown => {
    sendEvents(response, [chatChunk(usualReplyTo(body), 'stop')]);
    return response.end();
  };
  const server = createServer(async (request, response) => {
    const body = await text(request);
    requests.push({ url: request.url ?? '', headers: request.headers, body });
    answer(response, body);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  return {
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    answerWith: (next: typeof answer) => void (answer = next),
    answerJson(status: number, body: object, headers = {}) {
      answer = (response) =>
        response
          .writeHead(status, { 'content-type': 'application/json', ...headers })
          .end(JSON.stringify(body));
    },
    stop() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}
