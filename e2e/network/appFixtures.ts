import {chromium} from '@playwright/test';

import {AppPage} from '../browser/support/AppPage';
import {PHONE_VIEWPORT, getLaunchOptions} from '../browser/support/chromium';
import type {Host} from '../testbed/Host';
import {GROUP_OWNER_ADDRESS} from '../testbed/addresses';
import {startDnsServer} from '../testbed/dns';
import {waitForOutput} from '../testbed/processes';
import {startWgQuick} from '../testbed/wireGuard';
import {test as base, expect} from './fixtures';

const DEV_URL = 'http://localhost:8081';
/** Metro's first bundle is slow on a small machine. */
const APP_LAUNCH_TIMEOUT_MS = 300_000;

type AppFixtures = {
  /** `npm run dev` and Chromium, both on the phone host. */
  app: AppPage;
  /** A host that uses the file saved for "Laptop", while the app is sharing. */
  laptopHost: Host;
};

async function startDevServer(phone: Host): Promise<void> {
  const server = phone.spawnTree([
    ...['env', 'CI=1', 'EXPO_UNSTABLE_HEADLESS=1'],
    `TETHERLINE_TUNNEL_ADDRESS=${GROUP_OWNER_ADDRESS}`,
    ...['npm', 'run', 'dev'],
  ]);
  await waitForOutput(server, DEV_URL);
}

export const test = base.extend<AppFixtures>({
  app: [
    async ({phone, internet}, provide) => {
      await startDnsServer(internet);
      await startDevServer(phone);
      const browser = await chromium.launch({
        executablePath: phone.createLauncher(
          getLaunchOptions().executablePath!,
        ),
      });
      const page = await browser.newPage({viewport: PHONE_VIEWPORT});
      const pageErrors: Error[] = [];
      page.on('pageerror', error => pageErrors.push(error));
      await page.goto(DEV_URL, {timeout: APP_LAUNCH_TIMEOUT_MS});
      await expect(
        page.getByText(`Real engine on ${GROUP_OWNER_ADDRESS}`),
      ).toBeVisible();
      await provide(new AppPage(page));
      await browser.close();
      expect(pageErrors).toEqual([]);
    },
    {timeout: APP_LAUNCH_TIMEOUT_MS},
  ],
  laptopHost: async ({app, testbed}, provide) => {
    await app.addClient('Laptop');
    const {fileName, text} = await app.exportFile();
    await app.startSharing();
    const host = await testbed.addClientHost();
    await startWgQuick(host, fileName, text);
    await provide(host);
  },
});
