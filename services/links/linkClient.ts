import { linkIdOf } from '@/domain/handout/link';
import { LinkError, type LinkFailure, type LinkService } from './types';

const TIME_LIMITS_MS = { PUT: 30_000, DELETE: 10_000 };

const FAILURES: Record<number, LinkFailure> = { 413: 'tooLarge', 429: 'busy', 507: 'busy' };

type Send = (url: string, request: RequestInit) => Promise<Response>;

function expectStatus({ status }: Response, ...expected: number[]): void {
  if (!expected.includes(status)) throw new LinkError(FAILURES[status] ?? 'unreachable');
}

async function readExpiry(response: Response): Promise<string> {
  expectStatus(response, 200, 201);
  const { expiresAt } = await response.json();
  return new Date(expiresAt).toISOString();
}

export function createLinkClient(address: string | undefined, send: Send): LinkService {
  const url = address ? address.replace(/\/+$/, '') : null;

  async function call<Answer>(
    ownerToken: string,
    request: { method: keyof typeof TIME_LIMITS_MS; body?: BodyInit },
    read: (response: Response) => Answer | Promise<Answer>,
  ): Promise<Answer> {
    if (!url) throw new LinkError('unreachable');
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIME_LIMITS_MS[request.method]);
    try {
      const response = await send(`${url}/handouts/${linkIdOf(ownerToken)}`, {
        ...request,
        headers: {
          Authorization: `Bearer ${ownerToken}`,
          'Content-Type': 'application/octet-stream',
        },
        signal: timeout.signal,
      });
      return await read(response);
    } catch (error) {
      if (error instanceof LinkError) throw error;
      throw new LinkError(timeout.signal.aborted ? 'slow' : 'unreachable');
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    url,
    upload: (ownerToken, sealed) =>
      call(ownerToken, { method: 'PUT', body: new Uint8Array(sealed) }, readExpiry),
    // A Wi-Fi login page answers 200 to anything, so only the service's own 204 counts.
    revoke: (ownerToken) =>
      call(ownerToken, { method: 'DELETE' }, (response) => expectStatus(response, 204)),
  };
}
