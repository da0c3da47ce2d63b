import {defineConfig} from '@playwright/test';

const TIMEOUT_TESTS = 'timeouts.spec.ts';

export default defineConfig({
  globalSetup: './globalSetup.ts',
  outputDir: '../../test-results/network',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 4,
  expect: {timeout: 15_000},
  projects: [
    // These wait out the engine's real timeouts, beside the other tests.
    {name: 'timeouts', testMatch: TIMEOUT_TESTS, timeout: 240_000},
    {name: 'traffic', testIgnore: TIMEOUT_TESTS, timeout: 90_000, workers: 2},
  ],
});
