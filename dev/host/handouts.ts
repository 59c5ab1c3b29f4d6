import { Hono } from 'hono';
import type { Browser } from 'playwright-core';
import type { Paper } from '@/domain/settings';
import { createApp } from '@/server/app';
import { launchChromium } from './chromium';
import { printInChromium } from './chromiumPrinter';
import { createMemoryStore } from './memoryStore';

/** Chromium in place of expo-print, and the real link service on a store in memory. */
export function createHandoutHost(): Hono {
  let browser: Promise<Browser> | undefined;
  const host = new Hono();
  host.post('/print', async (c) => {
    const { html, paper } = await c.req.json<{ html: string; paper: Paper }>();
    browser ??= launchChromium();
    return c.body(await printInChromium(await browser, html, paper));
  });
  host.route('/', createApp({ store: createMemoryStore(), log: () => undefined }));
  return host;
}
