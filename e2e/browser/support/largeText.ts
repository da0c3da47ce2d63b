import type {Page} from '@playwright/test';

/**
 * Doubles all text now on the page, as Android's largest font size does. Icons
 * keep their size, and 24 dp titles grow by half, as on the phone.
 */
export async function doubleFontSize(page: Page): Promise<void> {
  await page.evaluate(() => {
    const elements = document.querySelectorAll<HTMLElement>(
      'input, [dir="auto"], [dir="auto"] span, [dir="ltr"]',
    );
    const measurements = [...elements].map(element => {
      const {fontFamily, fontSize, lineHeight} = getComputedStyle(element);
      return {element, fontFamily, fontSize, lineHeight};
    });
    for (const {element, fontFamily, fontSize, lineHeight} of measurements) {
      if (!fontFamily.includes('material')) {
        const scale = fontSize === '24px' ? 1.5 : 2;
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    }
  });
}
