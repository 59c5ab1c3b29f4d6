import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context, MiddlewareHandler } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';
import { isIPv6 } from 'node:net';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { RateLimits } from './config';

/** Only the entries that the operator's own proxies added count. A client can write the rest. */
function addressOf(c: Context, trustedProxies: number): string {
  const forwarded =
    trustedProxies && c.req.header('X-Forwarded-For')?.split(',').at(-trustedProxies);
  return forwarded ? forwarded.trim() : (getConnInfo(c).remote.address ?? '');
}

/** One IPv6 subscriber holds a whole /64. */
function subscriberOf(address: string): string {
  const unmapped = address.replace(/^::ffff:/, '');
  return isIPv6(unmapped) ? expandIPv6(unmapped).split(':', 4).join(':') : unmapped;
}

/** Revoking has an allowance of its own, so that no flood of reads or uploads can block it. */
export function rateLimit(limits: RateLimits): MiddlewareHandler {
  const perHour = { points: limits.uploadsPerHour, duration: 3600 };
  const reads = new RateLimiterMemory({ points: limits.readsPerMinute, duration: 60 });
  const writes: Record<string, RateLimiterMemory> = {
    PUT: new RateLimiterMemory(perHour),
    DELETE: new RateLimiterMemory(perHour),
  };

  return async (c, next) => {
    const limiter = writes[c.req.method] ?? reads;
    const used = await limiter.penalty(subscriberOf(addressOf(c, limits.trustedProxies)));
    if (used.consumedPoints <= limiter.points) return next();
    const retryAfter = String(Math.ceil(used.msBeforeNext / 1000));
    return c.text('too many requests', 429, { 'Retry-After': retryAfter });
  };
}
