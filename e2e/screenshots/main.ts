/**
 * Captures every view in both themes into build/screenshots.
 *
 * Usage: npm run screenshots -- [--layout NAME] [--theme NAME] [NAME_PATTERN]
 */
import {type Browser, chromium} from '@playwright/test';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {z} from 'zod';

import {AppPage} from 'e2e/browser/support/AppPage';
import {
  LANDSCAPE_VIEWPORT,
  NARROW_VIEWPORT,
  PHONE_VIEWPORT,
  getLaunchOptions,
} from 'e2e/browser/support/chromium';
import {doubleFontSize} from 'e2e/browser/support/largeText';
import {VIEWS, type View, openView} from 'e2e/browser/support/views';
import {
  WEB_BUILD_ORIGIN,
  exportWebBuild,
  serveWebBuild,
} from 'e2e/browser/support/webBuild';
import {REPOSITORY_DIRECTORY} from 'e2e/testbed/executables';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'build/screenshots');

const VIEWPORTS = {
  phone: PHONE_VIEWPORT,
  narrow: NARROW_VIEWPORT,
  landscape: LANDSCAPE_VIEWPORT,
  // Tall enough to show what a phone would scroll to.
  'large-text': {width: 360, height: 1600},
};

const layoutSchema = z.enum(['phone', 'narrow', 'landscape', 'large-text']);
const themeSchema = z.enum(['light', 'dark']);

async function captureViews(
  browser: Browser,
  views: View[],
  layout: z.infer<typeof layoutSchema>,
  theme: z.infer<typeof themeSchema>,
): Promise<void> {
  const context = await browser.newContext({
    baseURL: WEB_BUILD_ORIGIN,
    viewport: VIEWPORTS[layout],
    deviceScaleFactor: 2,
    colorScheme: theme,
    reducedMotion: 'reduce',
  });
  await serveWebBuild(context);
  const app = new AppPage(await context.newPage());
  for (const view of views) {
    await openView(app, view);
    if (layout === 'large-text') {
      await doubleFontSize(app.page);
    }
    await app.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, layout, theme, `${view.name}.png`),
    });
  }
}

async function main(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      layout: {type: 'string', default: 'phone'},
      theme: {type: 'string', multiple: true, default: themeSchema.options},
    },
  });
  const layout = layoutSchema.parse(values.layout);
  const themes = themeSchema.array().parse(values.theme);
  const namePattern = new RegExp(positionals[0] ?? '');
  const views = VIEWS.filter(view => namePattern.test(view.name));

  exportWebBuild();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    await Promise.all(
      themes.map(theme => captureViews(browser, views, layout, theme)),
    );
  } finally {
    await browser.close();
  }
  console.log(`Captured ${views.length} views into ${OUTPUT_DIRECTORY}`);
}

void main();
