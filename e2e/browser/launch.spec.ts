import {expect, test} from './support/fixtures';

test('granting both permissions leads to Home', async ({app}) => {
  await app.openScenario('permissions-not-asked');

  await app.press('Grant: Nearby devices');
  await expect(app.getText('One permission to go')).toBeVisible();
  await app.press('Grant: Notifications');

  await expect(app.sessionState).toHaveText('Not sharing');
});

test('a permanent denial turns Grant into Open system settings', async ({
  app,
  page,
}) => {
  await app.openScenario('permissions-denied');
  await page.evaluate(() => {
    scenarioPhone.services.permissions.promptAnswer = 'blocked';
  });

  await app.press('Grant: Nearby devices');
  await app.press('Open system settings: Nearby devices');

  expect(
    await page.evaluate(() => scenarioPhone.services.device.openedPages),
  ).toEqual(['app']);
});

test('returning from system settings with the permission leads to Home', async ({
  app,
  page,
}) => {
  await app.openScenario('permissions-blocked');

  await page.evaluate(() => {
    scenarioPhone.services.permissions.statuses.wifi = 'granted';
    scenarioPhone.services.lifecycle.setInForeground(true);
  });

  await expect(app.sessionState).toBeVisible();
});

test('an older Android asks for Location', async ({app}) => {
  await app.openScenario('permissions-older-android');

  await expect(app.getButton('Grant: Location')).toBeVisible();
});

test('a phone without Wi-Fi Direct has no way to continue', async ({app}) => {
  await app.openScenario('launch-unsupported');

  await expect(app.getHeading('This phone has no Wi-Fi Direct')).toBeVisible();
  await expect(app.root.getByRole('button')).toHaveCount(0);
});

test('Retry opens the app after the key store failed once', async ({app}) => {
  await app.openScenario('launch-keystore-unavailable');

  await app.press('Retry');

  await expect(app.sessionState).toBeVisible();
});

test('Erase is the way out of unreadable data', async ({app}) => {
  await app.openScenario('launch-record-corrupt');

  await app.press('Erase data');
  await app.pressInDialog('Erase');

  await expect(app.getHeading('Get your first device online')).toBeVisible();
});
