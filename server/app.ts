import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { DEFAULT_RATE_LIMITS, type RateLimits } from './config';
import { createHandoutRoutes } from './handoutRoutes';
import { causeOf, type Log } from './log';
import { rateLimit } from './rateLimit';
import type { HandoutStore } from './store';
import { createViewerRoutes } from './viewerRoutes';

interface Parts {
  store: HandoutStore;
  log: Log;
  rateLimits?: RateLimits;
  now?: () => Date;
}

export function createApp({
  store,
  log,
  rateLimits = DEFAULT_RATE_LIMITS,
  now = () => new Date(),
}: Parts): Hono {
  const app = new Hono();

  app.use(async (c, next) => {
    const start = performance.now();
    c.header('Cache-Control', 'no-store');
    c.header('X-Content-Type-Options', 'nosniff');
    await next();
    // No path is logged: that of a mangled link holds its key.
    const ms = Math.round(performance.now() - start);
    log('request', { method: c.req.method, status: c.res.status, ms });
  });

  app.get('/health', async (c) => {
    await store.check();
    return c.text('ok');
  });

  app.use(rateLimit(rateLimits));
  app.route('/', createHandoutRoutes(store, now));
  app.route('/', createViewerRoutes());

  app.notFound((c) => c.text('not available', 404));
  app.onError((error, c) => {
    if (error instanceof HTTPException) return c.text(error.message, error.status);
    log('failed', { cause: causeOf(error) });
    return c.text('try again later', 503);
  });
  return app;
}
