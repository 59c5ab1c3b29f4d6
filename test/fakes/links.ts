import { createMemoryStore } from '@/dev/host/memoryStore';
import { createHandoutRoutes } from '@/server/handoutRoutes';
import type { Clock } from '@/services/clock/types';
import { createLinkClient } from '@/services/links/linkClient';
import { createNodeCipher } from './cipher';

type Line = (deliver: () => Promise<Response>, request: RequestInit) => Promise<Response>;

const clearLine: Line = (deliver) => deliver();
const deadLine: Line = () => Promise.reject(new TypeError('Network request failed'));

/** The real client and the real routes, joined by a line that a test can cut or delay. */
export function createFakeLinks(clock: Pick<Clock, 'now'>) {
  const routes = createHandoutRoutes(createMemoryStore(), () => clock.now());
  const requests: (RequestInit & { url: string })[] = [];
  let line = clearLine;

  return {
    ...createLinkClient('https://links.example', (url, request) => {
      requests.push({ url, ...request });
      return line(async () => routes.request(url, request), request);
    }),
    requests,
    setDown: (down: boolean) => void (line = down ? deadLine : clearLine),
    setLine: (next: Line) => void (line = next),
    /** How many of the uploads that were ever sent can still be downloaded. */
    async countHosted() {
      const urls = [...new Set(requests.map(({ url }) => url))];
      const answers = await Promise.all(urls.map((url) => routes.request(url)));
      return answers.filter(({ ok }) => ok).length;
    },
    /** What a clinician gets from a link: the PDF, or the service's words. */
    async open(link: string) {
      const [, id = '', key = ''] = /#(\w{32})(\w{64})$/.exec(link) ?? [];
      const response = await routes.request(`/handouts/${id}`);
      if (!response.ok) return response.text();
      const sealed = new Uint8Array(await response.arrayBuffer());
      return createNodeCipher().unseal(sealed, Buffer.from(key, 'hex'), Buffer.from(id));
    },
  };
}
