import {
  findAccessibilityViolations,
  findHorizontalOverflows,
  findSmallTouchTargets,
} from './support/audits';
import {LANDSCAPE_VIEWPORT, NARROW_VIEWPORT} from './support/chromium';
import {expect, test} from './support/fixtures';
import {doubleFontSize} from './support/largeText';
import {VIEWS, openView} from './support/views';

for (const view of VIEWS) {
  test(`${view.name} is accessible in each theme and layout`, async ({
    app,
    page,
  }) => {
    await openView(app, view);

    for (const colorScheme of ['light', 'dark'] as const) {
      await test.step(`contrast and labels, ${colorScheme}`, async () => {
        await page.emulateMedia({colorScheme});
        await app.waitForRender();
        await expect.poll(() => findAccessibilityViolations(page)).toEqual([]);
      });
    }
    await test.step('touch targets', async () => {
      expect(await findSmallTouchTargets(page)).toEqual([]);
    });
    for (const viewport of [LANDSCAPE_VIEWPORT, NARROW_VIEWPORT]) {
      await test.step(`${viewport.width} dp wide`, async () => {
        await page.setViewportSize(viewport);
        await page.waitForFunction(
          width => innerWidth === width,
          viewport.width,
        );
        await app.waitForRender();
        await expect.poll(() => findHorizontalOverflows(page)).toEqual([]);
      });
    }
    await test.step('320 dp wide at 200% font size', async () => {
      await doubleFontSize(page);
      expect(await findHorizontalOverflows(page)).toEqual([]);
    });
  });
}
