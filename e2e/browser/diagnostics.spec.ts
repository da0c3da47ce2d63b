import type {AppPage} from './support/AppPage';
import {expect, test} from './support/fixtures';

async function openDiagnostics(app: AppPage, scenarioName: string) {
  await app.openScenario(scenarioName);
  await app.press(/^Diagnostics/);
}

test('finds no problem in a healthy session', async ({app}) => {
  await openDiagnostics(app, 'active');

  await expect(app.getText('No problem found on this phone')).toBeVisible();
});

test('opens the system page that fixes a problem', async ({app, page}) => {
  await openDiagnostics(app, 'several-problems');

  await app.press('Open battery settings');

  expect(
    await page.evaluate(() => scenarioPhone.services.device.openedPages),
  ).toEqual(['battery']);
});

test('drops a problem once it is fixed', async ({app, page}) => {
  await openDiagnostics(app, 'wifi-off-before-start');
  await app.getText('Wi-Fi is turned off').waitFor();

  await page.evaluate(() =>
    scenarioPhone.services.sharing.script.setDefaultResult('checkRadio', {
      kind: 'succeed',
    }),
  );

  await expect(app.getText('Wi-Fi is turned off')).toBeHidden();
});

test('explains a drop counter', async ({app}) => {
  await openDiagnostics(app, 'several-problems');

  await expect(app.getByTestId('icmpPacketCount')).toHaveText(
    /Ping never works.*12$/,
  );
});

test("shows a client's last handshake", async ({app}) => {
  await openDiagnostics(app, 'active');

  await expect(app.getText('10.66.0.4 · Handshake 3 days ago')).toBeVisible();
});

test('leads from an offline client to its guide', async ({app}) => {
  await openDiagnostics(app, 'active');

  await app.press('Open its setup steps: Kitchen iPad');

  await expect(app.getHeading('Connect Kitchen iPad')).toBeVisible();
});

test('shares exactly the report that it showed first', async ({app, page}) => {
  await openDiagnostics(app, 'several-problems');
  await app.press('Share report');
  const shownText = await app.getByTestId('report').textContent();

  await app.press('Share');

  expect(
    await page.evaluate(() => scenarioPhone.services.device.sharedTexts),
  ).toEqual([shownText]);
});
