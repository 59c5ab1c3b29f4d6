import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { documentRoutes } from './documents';
import { createHandoutHost } from './handouts';

/** What the dev entry needs and only a computer can do. */
export function createHost(): Hono {
  const host = new Hono();
  // The preview is served from another port.
  host.use(cors());
  host.route('/', documentRoutes);
  // Last, because the link service answers every other path.
  host.route('/', createHandoutHost());
  return host;
}
