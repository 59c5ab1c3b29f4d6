import type { Page } from 'playwright-core';

/** A browser has no system text size, so this enlarges the text as a phone would. */
export async function enlargeText(page: Page, scale: number): Promise<void> {
  await page.evaluate((wanted) => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')];
    const sizes = texts.map((text) => {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(text);
      const fixed =
        fontFamily.includes('ionicons') || text.closest('[role="tab"], [role="slider"]');
      const inTitle = text.parentElement?.closest('[role="heading"]');
      const factor = fixed ? 1 : Math.min(wanted, inTitle ? 1.15 : wanted);
      return {
        fontSize: `${parseFloat(fontSize) * factor}px`,
        lineHeight: `${parseFloat(lineHeight) * factor}px`,
      };
    });
    texts.forEach((text, index) => Object.assign(text.style, sizes[index]));
  }, scale);
}
