import { Hono } from 'hono';
import { cors } from 'hono/cors';

/** What the dev entry needs and only a computer can do. */
export function createHost(): Hono {
  const host = new Hono();
  // The preview is served from another port.
  host.use(cors());
  return host;
}
