import { Hono, type HonoRequest } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { createHash } from 'node:crypto';
import { withBody } from './bodies';
import type { HandoutStore } from './store';

const LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const BYTES = 'application/octet-stream';
const BEARER_TOKEN = /^Bearer ([0-9a-f]{64})$/i;

/** An id is the start of its owner token's hash, so the owner is known with no stored secret. */
function ownedId(request: HonoRequest<'/handouts/:id'>): string {
  const id = request.param('id');
  const token = BEARER_TOKEN.exec(request.header('Authorization') ?? '')?.[1];
  if (!token || createHash('sha256').update(token).digest('hex').slice(0, 32) !== id) {
    throw new HTTPException(403, { message: 'not the owner' });
  }
  return id;
}

export function createHandoutRoutes(store: HandoutStore, now: () => Date): Hono {
  const routes = new Hono();
  const endOfLife = (): Date => new Date(now().getTime() + LIFETIME_MS);

  routes.put('/handouts/:id', async (c) => {
    const id = ownedId(c.req);
    if (!c.req.header('Content-Type')?.toLowerCase().startsWith(BYTES)) {
      return c.text(`not ${BYTES}`, 415);
    }
    const result = await withBody(c.req.raw.body, (body) =>
      store.put({ id, body, expiresAt: endOfLife() }, now()),
    );
    if (result.outcome === 'conflict') return c.text('id already used', 409);
    if (result.outcome === 'full') return c.text('storage full', 507);
    return c.json({ expiresAt: result.expiresAt }, result.outcome === 'created' ? 201 : 200);
  });

  routes.get('/handouts/:id{[0-9a-f]{32}}', async (c) => {
    const body = await store.get(c.req.param('id'), now());
    return body ? c.body(body, 200, { 'Content-Type': BYTES }) : c.text('not available', 404);
  });

  routes.delete('/handouts/:id', async (c) => {
    await store.revoke(ownedId(c.req), endOfLife());
    return c.body(null, 204);
  });

  return routes;
}
