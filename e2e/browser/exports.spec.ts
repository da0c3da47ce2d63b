import {decodeQrCode} from './support/decodeQrCode';
import {expect, test} from './support/fixtures';

test.use({deviceScaleFactor: 2});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the QR code decodes to the saved file in the ${colorScheme} theme`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({colorScheme});
    await app.openScenario('one-client');
    await app.openClient('Laptop');
    const {text} = await app.exportFile();

    const qrCode = await app.showQrCode();

    expect(await decodeQrCode(qrCode)).toBe(text);
  });
}

test('Share hands over the same file as Save', async ({app}) => {
  await app.openScenario('one-client');
  await app.openClient('Laptop');

  expect(await app.exportFile('Share')).toEqual(await app.exportFile());
});

for (const action of ['Show QR', 'Save file', 'Share']) {
  test(`cancelling the warning of ${action} reads no key`, async ({
    app,
    page,
  }) => {
    await app.openScenario('one-client');
    await app.openClient('Laptop');

    await app.press(action);
    await expect(app.dialog).toContainText('holds a private key');
    await app.pressInDialog('Cancel');

    await expect(app.dialog).toHaveCount(0);
    expect(
      await page.evaluate(() => scenarioPhone.services.secrets.script.calls),
    ).not.toContain('readSecret');
  });
}

test('a save names the file that it wrote', async ({app}) => {
  await app.openScenario('one-client');
  await app.openClient('Laptop');

  await app.exportFile();

  await expect(app.getText('Saved as Laptop-2.conf')).toBeVisible();
});

test('a save under a name that WireGuard refuses asks for a rename', async ({
  app,
}) => {
  await app.openScenario('file-name-taken');
  await app.openClient('Laptop');

  await app.exportFile();

  await expect(app.getText(/Rename it to “Laptop-2\.conf”/)).toBeVisible();
});

test('a failed save shows its cause', async ({app, page}) => {
  await app.openScenario('one-client');
  await page.evaluate(() =>
    scenarioPhone.services.files.script.setNextResults('saveFile', {
      kind: 'fail',
    }),
  );
  await app.openClient('Laptop');

  await app.press('Save file');
  await app.pressInDialog('Confirm');

  await expect(
    app.getText('The file couldn’t be saved or shared'),
  ).toBeVisible();
});

test('Retry shows the QR code after the key store failed once', async ({
  app,
  page,
}) => {
  await app.openScenario('one-client');
  await page.evaluate(() =>
    scenarioPhone.services.secrets.script.setNextResults('readSecret', {
      kind: 'fail',
    }),
  );
  await app.openClient('Laptop');
  const qrCode = await app.showQrCode();
  await expect(app.getHeading(/key store isn’t available/)).toBeVisible();

  await app.press('Retry');

  await expect(qrCode).toBeVisible();
});
