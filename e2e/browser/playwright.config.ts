import {defineConfig} from '@playwright/test';

import {PHONE_VIEWPORT, getLaunchOptions} from './support/chromium';
import {WEB_BUILD_ORIGIN} from './support/webBuild';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../../test-results/browser',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: WEB_BUILD_ORIGIN,
    viewport: PHONE_VIEWPORT,
    launchOptions: getLaunchOptions(),
    contextOptions: {reducedMotion: 'reduce'},
  },
});
