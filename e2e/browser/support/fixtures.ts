import {test as baseTest, expect} from '@playwright/test';

import {AppPage} from './AppPage';
import {serveWebBuild} from './webBuild';

/** `app` also fails its test on any uncaught error in the page. */
export const test = baseTest.extend<{app: AppPage}>({
  app: async ({context, page}, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await serveWebBuild(context);
    await runTest(new AppPage(page));
    expect(pageErrors).toEqual([]);
  },
});

export {expect};
