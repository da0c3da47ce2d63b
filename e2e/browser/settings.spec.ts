import {expect, test} from './support/fixtures';

test('the name and port are trimmed, and the passphrase is kept exactly', async ({
  app,
  page,
}) => {
  await app.openScenario('one-client');

  await app.saveSettings({
    'Network name': ' cabin ',
    Passphrase: ' two  words ',
    'Tunnel port': ' 4500 ',
  });
  await app.startSharing();

  const backend = await page.evaluate(() => {
    const {group, tunnel} = scenarioPhone.services.sharing;
    return {...group, port: tunnel?.endpoint.listenPort};
  });
  expect(backend).toMatchObject({
    name: 'DIRECT-TL-cabin',
    passphrase: ' two  words ',
    port: 4500,
  });
});

for (const [fieldName, value, expectedMessage] of [
  ['Passphrase', 'it’s a secret', 'the curly quote ’'],
  ['Passphrase', 'café au lait', '“é”'],
  ['Network name', 'my phone', 'Remove the space'],
  ['Tunnel port', '80', 'from 1024 to 65535'],
] as const) {
  test(`${fieldName} "${value}" gets an inline error`, async ({app}) => {
    await app.openScenario('one-client');
    await app.openSettings();

    await app.getField(fieldName).fill(value);

    await expect(app.root.getByRole('alert')).toContainText(expectedMessage);
    await expect(app.getButton('Save')).toBeDisabled();
  });
}

test('the passphrase is masked until it is asked for', async ({app}) => {
  await app.openScenario('one-client');
  await app.openSettings();
  await expect(app.getField('Passphrase')).toHaveAttribute('type', 'password');

  await app.press('Show passphrase');

  await expect(app.getField('Passphrase')).toHaveJSProperty('type', 'text');
});

test('Generate replaces an invalid passphrase with a valid one', async ({
  app,
}) => {
  await app.openScenario('one-client');
  await app.openSettings();
  await app.getField('Passphrase').fill('short');

  await app.press('Generate');

  await expect(app.getField('Passphrase')).toHaveValue(/^\w{4}(-\w{4}){3}$/);
  await expect(app.getButton('Save')).toBeEnabled();
});

test('Discard leaves the stored settings unchanged', async ({app}) => {
  await app.openScenario('one-client');
  await app.openSettings();
  await app.getOption('5 GHz').click();

  await app.goBack();
  await app.pressInDialog('Discard');

  await expect(app.getText(' · 2.4 GHz')).toBeVisible();
});

test('a failed save shows its cause and keeps the typed values', async ({
  app,
  page,
}) => {
  await app.openScenario('one-client');
  await page.evaluate(() =>
    scenarioPhone.services.records.script.setNextResults('setItem', {
      kind: 'fail',
    }),
  );
  await app.openSettings();

  await app.getField('Network name').fill('cabin');
  await app.press('Save');

  await expect(app.getText(/storage didn’t respond/)).toBeVisible();
  await expect(app.getField('Network name')).toHaveValue('cabin');
});

test('an unreadable passphrase can be replaced', async ({app, page}) => {
  await app.openScenario('one-client');
  await page.evaluate(() =>
    scenarioPhone.services.secrets.script.setNextResults('readSecret', {
      kind: 'fail',
    }),
  );
  await app.openSettings();
  await expect(app.getText('The saved passphrase can’t be read')).toBeVisible();

  await app.press('Generate');
  await app.press('Save');

  await expect(app.getText('Settings saved')).toBeVisible();
});

test('a new port marks exported clients as outdated', async ({app}) => {
  await app.openScenario('one-client');
  await app.openClient('Laptop');
  await app.exportFile();

  await app.saveSettings({'Tunnel port': '4500'});

  await app.openClients();
  await expect(app.getClientRow('Laptop')).toContainText(
    'Needs its new configuration',
  );
});

test('Stop sharing in the note unlocks the fields', async ({app}) => {
  await app.openScenario('active');
  await app.openSettings();

  await app.press('Stop sharing');

  await expect(app.getField('Network name')).toBeEditable();
});

test('Erase is unavailable during a session', async ({app}) => {
  await app.openScenario('active');

  await app.openSettings();

  await expect(app.getButton(/^Erase all credentials/)).toBeDisabled();
});

test('Erase removes the clients and replaces the passphrase', async ({app}) => {
  await app.openScenario('idle');
  await app.openSettings();
  await expect(app.getField('Passphrase')).toHaveValue(/.{8}/);
  const oldPassphrase = await app.getField('Passphrase').inputValue();

  await app.press('Erase all credentials');
  await app.pressInDialog('Erase');

  await expect(app.getText('All credentials erased')).toBeVisible();
  await expect(app.getField('Passphrase')).toHaveValue(/.{8}/);
  await expect(app.getField('Passphrase')).not.toHaveValue(oldPassphrase);
  await app.openClients();
  await expect(app.getHeading('Add a client to share with')).toBeVisible();
});
