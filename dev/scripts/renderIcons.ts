/** Renders every icon and splash from assets/mark.svg. */
import { readFileSync } from 'node:fs';
import { colorsFor } from '@/theme/colors';
import { launchChromium } from '../host/chromium';

interface Picture {
  path: string;
  pixels: number;
  /** The mark's share of the picture's width. */
  scale: number;
  color: string;
  background?: string;
}

const light = colorsFor('light', 'teal');
const dark = colorsFor('dark', 'teal');
const onAccent = {
  color: light.onAccent,
  background: `linear-gradient(160deg, ${light.glow}, ${light.accent} 55%, color-mix(in srgb, ${light.accent} 70%, black))`,
};

const PICTURES: Picture[] = [
  { path: 'assets/icon.png', pixels: 1024, scale: 0.64, ...onAccent },
  { path: 'assets/watch-icon.png', pixels: 1024, scale: 0.68, ...onAccent },
  // Android shows only the middle two thirds of this one.
  { path: 'assets/adaptive-icon.png', pixels: 1024, scale: 0.44, color: light.onAccent },
  { path: 'assets/splash-light.png', pixels: 512, scale: 1, color: light.accent },
  { path: 'assets/splash-dark.png', pixels: 512, scale: 1, color: dark.accent },
  {
    path: 'modules/android-system/android/src/main/res/drawable-nodpi/nadilo_mark.png',
    pixels: 192,
    scale: 0.92,
    color: light.glow,
  },
];

function pageOf({ scale, color, background = 'none' }: Picture): string {
  return `<!doctype html>
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; color: ${color}; background: ${background}">
      <style>svg { width: ${scale * 100}vw }</style>
      ${readFileSync('assets/mark.svg', 'utf8')}
    </body>`;
}

async function main(): Promise<void> {
  const browser = await launchChromium();
  for (const picture of PICTURES) {
    const page = await browser.newPage({
      viewport: { width: picture.pixels, height: picture.pixels },
    });
    await page.setContent(pageOf(picture));
    await page.screenshot({ path: picture.path, omitBackground: !picture.background });
    console.log(picture.path);
  }
  await browser.close();
}

void main();
