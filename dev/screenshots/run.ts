/**
 * Pictures each scene in scenes/, or those whose names contain an argument.
 *
 *   npm run screenshots -- today --dark --language de --width 320 --text-scale 1.6 --no-build
 */
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { closestLanguage } from '@/domain/language';
import { translatorFor } from '@/locales/translator';
import { launchChromium } from '../host/chromium';
import { createHost } from '../host/host';
import { runExpo } from '../scripts/expo';
import { createPhone, type Scene } from './scene';
import { enlargeText } from './textScale';

/** Long enough for the cards to rise and the charts to draw. */
const SETTLE_MS = 1100;
const HEIGHTS: Record<string, number> = { 320: 693, 390: 844, 430: 932 };

const { values: options, positionals: wanted } = parseArgs({
  allowPositionals: true,
  options: {
    dark: { type: 'boolean', default: false },
    language: { type: 'string', default: 'en' },
    width: { type: 'string', default: '390' },
    height: { type: 'string' },
    'text-scale': { type: 'string' },
    'no-build': { type: 'boolean', default: false },
    out: { type: 'string', default: 'screenshots' },
  },
});

function listen(app: Hono): Promise<number> {
  return new Promise((resolve) =>
    serve({ fetch: app.fetch, port: 0, hostname: '127.0.0.1' }, ({ port }) => resolve(port)),
  );
}

async function wantedScenes(): Promise<Scene[]> {
  const names = readdirSync(join(__dirname, 'scenes'));
  const files: { scenes: Scene[] }[] = await Promise.all(
    names.map((name) => import(`./scenes/${name}`)),
  );
  const scenes = files.flatMap((file) => file.scenes);
  return scenes.filter(
    ({ name }) => wanted.length === 0 || wanted.some((part) => name.includes(part)),
  );
}

async function picture(browser: Browser, address: string, scene: Scene): Promise<void> {
  const page = await browser.newPage({
    viewport: {
      width: Number(options.width),
      height: Number(options.height ?? HEIGHTS[options.width] ?? 844),
    },
    colorScheme: options.dark ? 'dark' : 'light',
    locale: options.language === 'en' ? 'en-US' : options.language,
  });
  function complain(problem: unknown): void {
    console.error(`${scene.name}: ${String(problem).slice(0, 600)}`);
    process.exitCode = 1;
  }
  page.setDefaultTimeout(20_000);
  page.on('pageerror', complain);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 24 } });

  try {
    await page.goto(`${address}&${new URLSearchParams({ time: '08:00', ...scene.scenario })}`);
    await page.getByRole('heading').first().waitFor();
    await scene.steps?.(createPhone(page, translatorFor(closestLanguage([options.language])).t));
    if (options['text-scale']) {
      await page.waitForTimeout(SETTLE_MS);
      await enlargeText(page, Number(options['text-scale']));
    }
  } catch (error) {
    complain(error);
  }
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ animations: 'disabled', path: join(options.out, `${scene.name}.png`) });
  await page.close();
}

async function main(): Promise<void> {
  if (!options['no-build']) await runExpo(['export', 'dev', '--platform', 'web']);
  const hostPort = await listen(createHost());
  const previewPort = await listen(new Hono().use(serveStatic({ root: 'dev/dist' })));
  const address = `http://localhost:${previewPort}/?panel=off&hostPort=${hostPort}&language=${options.language}`;

  const browser = await launchChromium();
  const scenes = await wantedScenes();
  for (const scene of scenes) await picture(browser, address, scene);
  await browser.close();
  console.log(`${scenes.length} pictures in ${options.out}/`);
  process.exit();
}

void main();
