import {decodeQrCode} from './support/decodeQrCode';
import {expect, test} from './support/fixtures';

test.use({deviceScaleFactor: 2});

test('Home leads through the choice of a client to its steps', async ({
  app,
}) => {
  await app.openScenario('idle');

  await app.press(/^Connect a device/);
  await app.press(/^Steam Deck/);

  await expect(app.getOption('Steam Deck')).toBeChecked();
  await expect(
    app.getText(
      'nmcli connection modify Steam-Deck-3 connection.autoconnect no',
    ),
  ).toBeVisible();
});

test('the passphrase and its QR code are hidden until asked for', async ({
  app,
}) => {
  await app.openScenario('active');
  await app.openGuide('Laptop');
  await expect(app.getByTestId('wifi-passphrase')).toHaveText(/^•+$/);
  await expect(app.getImage('Wi-Fi QR code')).toHaveCount(0);

  await app.press(/^Show passphrase/);

  await expect(app.getByTestId('wifi-passphrase')).toHaveText(
    /^\w{4}(-\w{4}){3}$/,
  );
  await expect(app.getImage('Wi-Fi QR code')).toBeVisible();
});

test('the Wi-Fi QR code escapes special characters', async ({app}) => {
  await app.openScenario('one-client');
  await app.saveSettings({'Network name': 'cabin', Passphrase: 'a\\b;c,d:e"f'});
  await app.openGuide('Laptop');

  await app.press(/^Show passphrase/);

  await expect
    .poll(() => decodeQrCode(app.getImage('Wi-Fi QR code')))
    .toBe(String.raw`WIFI:T:WPA;S:DIRECT-TL-cabin;P:a\\b\;c\,d\:e\"f;;`);
});

test('the work VPN option exports a file without the /0 route', async ({
  app,
}) => {
  await app.openScenario('one-client');
  await app.openGuide('Laptop');

  await app.root.getByRole('switch', {name: 'Works with a work VPN'}).click();
  const {fileName, text} = await app.exportFile();

  expect(text).toContain('AllowedIPs = 0.0.0.0/1, 128.0.0.0/1\n');
  await expect(app.getText(`pick ${fileName}`)).toBeVisible();
});

test('the work VPN option does not carry over to another platform', async ({
  app,
}) => {
  await app.openScenario('one-client');
  await app.openGuide('Laptop');
  await app.root.getByRole('switch', {name: 'Works with a work VPN'}).click();

  await app.getOption('macOS').click();

  expect((await app.exportFile()).text).toContain('AllowedIPs = 0.0.0.0/0\n');
});

test('progress follows a device from waiting to traffic', async ({
  app,
  page,
}) => {
  await app.openScenario('one-client');
  await page.evaluate(() => {
    scenarioPhone.services.sharing.getLoad = () => null;
  });
  await app.openGuide('Laptop');
  const progress = app.getByTestId('connection-progress');
  const setOpenFlows = (openFlows: number) =>
    page.evaluate(
      load => {
        scenarioPhone.services.sharing.getLoad = () => load;
      },
      {rxBytes: 148, txBytes: 92, openFlows},
    );

  await app.press('Start sharing');
  await expect(progress).toContainText('Waiting for Laptop');
  await page.evaluate(() =>
    scenarioPhone.services.sharing.changeGroup({stationCount: 1}),
  );
  await expect(progress).toContainText('A device joined the Wi-Fi');
  await setOpenFlows(0);
  await expect(progress).toContainText('The handshake worked');
  await setOpenFlows(4);
  await expect(progress).toContainText('Traffic is flowing');
});

test('a failed start shows its cause and fix in the guide', async ({
  app,
  page,
}) => {
  await app.openScenario('one-client');
  await page.evaluate(() =>
    scenarioPhone.services.sharing.script.setNextResults('checkRadio', {
      kind: 'fail',
      code: 'WIFI_DISABLED',
    }),
  );
  await app.openGuide('Laptop');

  await app.press('Start sharing');

  await expect(app.getText('Wi-Fi is turned off')).toBeVisible();
  await expect(app.getButton('Open Wi-Fi settings')).toBeVisible();
});

test('a client that is off can be turned on in the guide', async ({app}) => {
  await app.openScenario('active');
  await app.openGuide('Guest phone');

  await app.press('Turn on');

  await expect(app.getText('Waiting for Guest phone')).toBeVisible();
});

test('progress reports no traffic while the phone has no upstream', async ({
  app,
}) => {
  await app.openScenario('no-upstream');

  await app.openGuide('Laptop');

  await expect(app.getText('No internet upstream')).toBeVisible();
  await expect(app.getImage('2 of 3 stages reached')).toBeVisible();
});

test('an outdated client is told to replace its tunnel', async ({app}) => {
  await app.openScenario('idle');

  await app.openGuide('Kitchen iPad');

  await expect(app.getText('Its configuration has changed')).toBeVisible();
});
