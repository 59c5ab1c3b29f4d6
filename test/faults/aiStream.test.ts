import { listSent } from '@/db/ai/sentLog';
import { resume } from '@/workflows/ai/connection';
import { ask, savedMessages } from '../ai';
import { chatChunk, createHttpServices, sendEvents, startProvider } from '../aiProvider';

const HALF_A_REPLY = 'It is fine to';

let server;
let services;
let openResponse;

beforeEach(async () => {
  server = await startProvider();
  services = await createHttpServices('compatible', server.address);
  server.answerWith((response) => {
    openResponse = response;
    sendEvents(response, [chatChunk(HALF_A_REPLY)]);
  });
});
afterEach(() => server.stop());

describe.each([
  ['ends early', () => openResponse.end()],
  ['is dropped', () => openResponse.destroy()],
  ['turns to rubbish', () => openResponse.end('data: {"choi\n\n')],
])('when the stream %s', (_name, cut) => {
  beforeEach(() =>
    expect(ask(services, 'Is it fine?', { onText: cut })).rejects.toThrow('unreachable'),
  );

  test('half a reply is not kept as an answer', async () => {
    expect(await savedMessages(services)).toEqual([]);
  });

  test('the request is still in the sent log', async () => {
    expect(await listSent(services.db, 10)).toHaveLength(1);
  });

  test('a retry does not send the half reply back', async () => {
    server.answerJson(500, {});
    await resume(services);
    await ask(services, 'Is it fine?').catch(() => {});
    expect(server.requests[1].body).not.toContain(HALF_A_REPLY);
  });
});

test('stopping a reply closes the connection and keeps what had arrived', async () => {
  const controller = new AbortController();
  let closed;
  function stop() {
    closed = new Promise((resolve) => openResponse.on('close', resolve));
    controller.abort();
  }
  await ask(services, 'Is it fine?', { signal: controller.signal, onText: stop });
  await closed;
  expect((await savedMessages(services))[1]).toMatchObject({ text: HALF_A_REPLY, stopped: true });
});
