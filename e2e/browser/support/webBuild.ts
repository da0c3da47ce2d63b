import type {BrowserContext} from '@playwright/test';
import {execFileSync} from 'node:child_process';
import path from 'node:path';

import {REPOSITORY_DIRECTORY} from 'e2e/testbed/executables';

/** Requests to this origin are answered from disk; nothing listens on it. */
export const WEB_BUILD_ORIGIN = 'http://tetherline.localhost';

const PREBUILT_DIRECTORY = process.env.TETHERLINE_WEB_BUILD;
const WEB_BUILD_DIRECTORY = PREBUILT_DIRECTORY
  ? path.resolve(PREBUILT_DIRECTORY)
  : path.join(REPOSITORY_DIRECTORY, 'build/web');

/** Exports the dev entry, unless TETHERLINE_WEB_BUILD names an export. */
export function exportWebBuild(): void {
  if (PREBUILT_DIRECTORY) {
    return;
  }
  execFileSync(
    'npx',
    ['expo', 'export', '-p', 'web', '--output-dir', WEB_BUILD_DIRECTORY, 'dev'],
    {
      cwd: REPOSITORY_DIRECTORY,
      env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

export async function serveWebBuild(context: BrowserContext): Promise<void> {
  await context.route(`${WEB_BUILD_ORIGIN}/**`, route => {
    const {pathname} = new URL(route.request().url());
    const file = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
    return route.fulfill({path: path.join(WEB_BUILD_DIRECTORY, file)});
  });
}
