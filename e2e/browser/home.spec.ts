import {getErrorScenarioName} from 'dev/scenarios/errorScenarios';

import {expect, test} from './support/fixtures';

for (const [code, fixLabel, expectedPage] of [
  ['NOTIFICATION_DENIED', 'Turn on notifications', 'notifications'],
  ['NO_UPSTREAM', 'Open network settings', 'network'],
  ['WIFI_DISABLED', 'Open Wi-Fi settings', 'wifi'],
  ['LOCATION_DISABLED', 'Open location settings', 'location'],
  ['INTERRUPTED', 'Open battery settings', 'battery'],
] as const) {
  test(`the fix of ${code} opens the ${expectedPage} settings`, async ({
    app,
    page,
  }) => {
    await app.openScenario(getErrorScenarioName(code));

    await app.press(fixLabel);

    expect(
      await page.evaluate(() => scenarioPhone.services.device.openedPages),
    ).toEqual([expectedPage]);
  });
}

for (const [scenarioName, fixLabel, expectedHeading] of [
  ['error-no-enabled-clients', 'Add a client', 'Add client'],
  ['error-port-in-use', 'Change the port', 'Settings'],
  ['error-client-key-lost', 'Open the client', 'Laptop'],
  ['error-tunnel-failed', 'Open Diagnostics', 'Diagnostics'],
  ['error-permission-denied', 'Review permissions', /^Share this phone’s/],
] as const) {
  test(`"${fixLabel}" leads to the screen that fixes ${scenarioName}`, async ({
    app,
  }) => {
    await app.openScenario(scenarioName);

    await app.press(fixLabel);

    await expect(app.getHeading(expectedHeading)).toBeVisible();
  });
}

test('"Use 2.4 GHz" starts sharing on that band', async ({app}) => {
  await app.openScenario('error-band-unsupported');

  await app.press('Use 2.4 GHz');

  await expect(app.sessionState).toHaveText(/^Sharing/);
  await expect(app.getText(' · 2.4 GHz')).toBeVisible();
});

test('Retry starts sharing and clears the error', async ({app}) => {
  await app.openScenario('error-group-busy');

  await app.press('Retry');

  await expect(app.sessionState).toHaveText(/^Sharing/);
  await expect(app.getText('GROUP_BUSY')).toHaveCount(0);
});

test('an error can be dismissed', async ({app}) => {
  await app.openScenario('error-group-busy');

  await app.press('Dismiss');

  await expect(app.getText('GROUP_BUSY')).toHaveCount(0);
});

test('Stop cancels a start at its current step', async ({app}) => {
  await app.openScenario('starting');
  await expect(app.getByTestId('step-running')).toContainText(
    'Create the Wi-Fi network',
  );

  await app.press('Stop');

  await expect(app.sessionState).toHaveText('Not sharing');
});

test('an incomplete cleanup names its failed step and can be retried', async ({
  app,
}) => {
  await app.openScenario('cleanup-incomplete');
  await expect(app.getByTestId('step-failed')).toContainText(
    'Remove the Wi-Fi network',
  );

  await app.press('Retry cleanup');

  await expect(app.sessionState).toHaveText('Not sharing');
});

test('the upstream notice goes when the upstream returns', async ({
  app,
  page,
}) => {
  await app.openScenario('no-upstream');
  await expect(app.getText('No internet upstream')).toBeVisible();

  await page.evaluate(() =>
    scenarioPhone.services.sharing.setUpstream({
      networkId: '101',
      transport: 'wifi',
      isVpn: false,
    }),
  );

  await expect(app.getText('No internet upstream')).toHaveCount(0);
  await expect(app.sessionState).toHaveText(/^Sharing/);
});

test('a tap on the notification returns to Home', async ({app, page}) => {
  await app.openScenario('active');
  await app.openGuide('Laptop');

  await page.getByRole('button', {name: 'Notification body'}).click();

  await expect(app.sessionState).toBeVisible();
});

test('with two paused clients, Home leads to their rows to resume one', async ({
  app,
}) => {
  await app.openScenario('two-clients-paused');
  await expect(app.getText('2 clients are paused')).toBeVisible();

  await app.press('Show clients');
  await app.press('Resume Steam Deck');

  await app.goHome();
  await expect(app.getText('Laptop is paused')).toBeVisible();
});
