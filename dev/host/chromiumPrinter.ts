import type { Browser } from 'playwright-core';
import { PAPER_SIZES } from '@/domain/handout/page';
import type { Paper } from '@/domain/settings';

const inches = (points: number): string => `${points / 72}in`;

/** What expo-print does with the phone's web view. The page runs no script and loads nothing. */
export async function printInChromium(
  browser: Browser,
  html: string,
  paper: Paper,
): Promise<Uint8Array<ArrayBuffer>> {
  const { width, height } = PAPER_SIZES[paper];
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return new Uint8Array(await page.pdf({ width: inches(width), height: inches(height) }));
  } finally {
    await page.close();
  }
}
