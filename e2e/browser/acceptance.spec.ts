import {expect, test} from './support/fixtures';

const KEY_PATTERN = '[A-Za-z0-9+/]{43}=';

test('1. an empty app asks for a client and refuses to start', async ({
  app,
}) => {
  await app.openScenario('first-use');

  await app.openClients();
  await expect(app.getHeading('Add a client to share with')).toBeVisible();
  await expect(app.getButton('Add')).toBeVisible();

  await app.goHome();
  await app.press('Start');
  await expect(app.getText('NO_ENABLED_CLIENTS')).toBeVisible();
});

test('2. a new client has 10.66.0.2, is enabled and shows a public key', async ({
  app,
}) => {
  await app.openScenario('first-use');

  await app.addClient('Laptop');

  await expect(app.getText(/^[\w+/]{22}\s[\w+/]{21}=$/)).toBeVisible();
  await app.goBack();
  await expect(app.getClientRow('Laptop')).toContainText('10.66.0.2');
  await expect(app.getClientSwitch('Laptop')).toBeChecked();
});

test('3. the QR code appears only after the warning is confirmed', async ({
  app,
}) => {
  await app.openScenario('one-client');
  await app.openClient('Laptop');

  await app.press('Show QR');
  await expect(app.dialog).toContainText('This code holds a private key');
  await expect(app.getImage('Configuration QR code')).toHaveCount(0);

  await app.pressInDialog('Confirm');
  await expect(app.getImage('Configuration QR code')).toBeVisible();
});

test('4. the saved file has the interface and the peer', async ({
  app,
  page,
}) => {
  await app.openScenario('one-client');
  await app.openClient('Laptop');
  const serverKey = await page.evaluate(
    () => scenarioPhone.runtime.store.getState().profile?.identity.publicKey,
  );

  const {fileName, text} = await app.exportFile();

  const [interfaceSection, peerSection] = text.split('[Peer]');
  expect(fileName).toBe('Laptop-2.conf');
  expect(interfaceSection).toContain('[Interface]\nAddress = 10.66.0.2/32\n');
  expect(interfaceSection).toMatch(new RegExp(`PrivateKey = ${KEY_PATTERN}\n`));
  expect(peerSection).toContain(`PublicKey = ${serverKey}\n`);
  expect(peerSection).toContain('Endpoint = 192.168.49.1:51820\n');
  expect(peerSection).toContain('AllowedIPs = 0.0.0.0/0\n');
});

test('5. Start goes from starting to active, with Stop in the notification', async ({
  app,
  page,
}) => {
  await app.openScenario('one-client');
  await expect(app.getText(' · 2.4 GHz')).toBeVisible();
  await page.clock.install();
  await page.evaluate(() =>
    scenarioPhone.services.sharing.script.setNextResults('startGroup', {
      kind: 'delay',
      delayMs: 10_000,
    }),
  );

  await app.press('Start');
  await expect(app.sessionState).toHaveText('Starting');
  await page.clock.fastForward(10_000);

  await expect(app.sessionState).toHaveText(/^Sharing/);
  await expect(
    app.notification.getByRole('button', {name: 'Notification Stop'}),
  ).toHaveText('Stop');
});

test('6. Stop in the notification ends the session and removes the group', async ({
  app,
  page,
}) => {
  await app.openScenario('active');

  await page.getByRole('button', {name: 'Notification Stop'}).click();

  await expect(app.sessionState).toHaveText('Not sharing');
  await expect(app.notification).toHaveCount(0);
  expect(
    await page.evaluate(() => scenarioPhone.services.sharing.group),
  ).toBeNull();
});

test('7. turning a client off zeroes its rates and lowers the count', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.openScenario('active');
  await app.openClients();
  const rates = app.getClientRow('Laptop').getByRole('img');
  await expect(rates).toHaveAccessibleName(/Mbps down/);
  await expect(app.getText('2 of 3 enabled clients connected')).toBeVisible();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 30_000));

  await app.getClientSwitch('Laptop').dispatchEvent('click');
  await page.clock.runFor(2000);

  await expect(rates).toHaveAccessibleName('0 kbps down · 0 kbps up');
  await expect(app.getText('1 of 2 enabled clients connected')).toBeVisible();
});

test('8. 5 GHz on a phone without it reports BAND_UNSUPPORTED and ends idle', async ({
  app,
  page,
}) => {
  await app.openScenario('one-client');
  await page.evaluate(() =>
    scenarioPhone.services.sharing.script.setDefaultResult('startGroup', {
      kind: 'fail',
      code: 'BAND_UNSUPPORTED',
    }),
  );
  await app.openSettings();
  await app.getOption('5 GHz').click();
  await app.press('Save');
  await expect(app.getText('Settings saved')).toBeVisible();
  await app.goHome();

  await app.press('Start');

  await expect(app.getText('BAND_UNSUPPORTED')).toBeVisible();
  await expect(app.sessionState).toHaveText('Not sharing');
  await expect(app.notification).toHaveCount(0);
});

test('9. settings are locked during a session, with a note', async ({app}) => {
  await app.openScenario('active');

  await app.openSettings();

  await expect(app.getText('Locked while sharing')).toBeVisible();
  for (const name of ['Network name', 'Passphrase', 'Tunnel port']) {
    await expect(app.getField(name)).not.toBeEditable();
  }
  await expect(app.getOption('2.4 GHz')).toBeDisabled();
  await expect(app.getButton('Generate')).toBeDisabled();
});

test('10. a relaunch after a kill runs the cleanup and ends idle', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await app.addClient('Laptop');
  await app.startSharing();

  await page.reload();

  await expect(app.getText('Sharing was interrupted')).toBeVisible();
  await expect(app.sessionState).toHaveText('Not sharing');
  // The cleanup replaced the stored session, so the next launch finds none.
  await page.reload();
  await expect(app.sessionState).toHaveText('Not sharing');
  await expect(app.getText('Sharing was interrupted')).toHaveCount(0);
});

test('11. a granted permission is not requested after a restart', async ({
  app,
  page,
}) => {
  await app.openScenario('restart-after-grant');

  await app.startSharing();

  expect(
    await page.evaluate(() => scenarioPhone.services.permissions.requests),
  ).toEqual(['wifi']);
});

test('12. a 7-character passphrase blocks Save with an inline error', async ({
  app,
}) => {
  await app.openScenario('idle');
  await app.openSettings();

  await app.getField('Passphrase').fill('1234567');

  await expect(
    app.getText('Use at least 8 characters. This one has 7.'),
  ).toBeVisible();
  await expect(app.getButton('Save')).toBeDisabled();
});
