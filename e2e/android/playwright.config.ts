import {defineConfig} from '@playwright/test';

export default defineConfig({
  outputDir: '../../test-results/android',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // Metro, kotlinc and the Go compiler start with empty caches.
  timeout: 600_000,
  expect: {timeout: 30_000},
});
