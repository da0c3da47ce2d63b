import type {Page} from '@playwright/test';
import axeCore from 'axe-core';

declare const axe: typeof axeCore;

const MIN_TOUCH_SIZE = 48;

/** Returns the WCAG A and AA violations of the page, contrast included. */
export async function findAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  if (await page.evaluate(() => typeof axe === 'undefined')) {
    await page.evaluate(axeCore.source);
  }
  return page.evaluate(async () => {
    const {violations} = await axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
      resultTypes: ['violations'],
      // About scrolling with a keyboard in a browser; TalkBack scrolls by itself.
      rules: {'scrollable-region-focusable': {enabled: false}},
    });
    return violations.flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
  });
}

/** Returns the text and controls that are cut off or extend past a side. */
export function findHorizontalOverflows(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const elements = document.querySelectorAll<HTMLElement>(
      '[dir="auto"], [dir="ltr"], input, button, [role="img"], [role="switch"]',
    );
    return [...elements]
      .filter(element => element.checkVisibility({visibilityProperty: true}))
      .filter(element => {
        const {left, right} = element.getBoundingClientRect();
        const isTextCut =
          element.tagName !== 'INPUT' &&
          element.hasAttribute('dir') &&
          element.scrollWidth > element.clientWidth + 1;
        return isTextCut || left < -1 || right > innerWidth + 1;
      })
      .map(element => element.ariaLabel ?? element.innerText);
  });
}

export function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page.evaluate(minSize => {
    const elements = document.querySelectorAll<HTMLElement>(
      'input, [role="button"], [role="radio"], [role="switch"]',
    );
    return [...elements]
      .filter(element => element.checkVisibility({visibilityProperty: true}))
      .filter(
        ({offsetWidth, offsetHeight}) =>
          Math.min(offsetWidth, offsetHeight) < minSize,
      )
      .map(element => element.ariaLabel ?? element.innerText);
  }, MIN_TOUCH_SIZE);
}
