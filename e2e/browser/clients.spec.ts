import {expect, test} from './support/fixtures';

test('awkward names give distinct files that every client imports', async ({
  app,
}) => {
  const names = [
    "Bob's Steam Deck",
    'Bob’s Steam Deck!',
    '日本語',
    'CON',
    '../x',
    '🎮',
    'n'.repeat(200),
  ];
  await app.openScenario('first-use');
  const fileNames: string[] = [];

  for (const name of names) {
    await app.addClient(name);
    await expect(app.getHeading(name)).toBeVisible();
    fileNames.push((await app.exportFile()).fileName);
  }

  expect(new Set(fileNames).size).toBe(names.length);
  for (const fileName of fileNames) {
    expect(fileName).toMatch(/^\w[\w-]{0,14}\.conf$/);
    expect(fileName).not.toBe('CON.conf');
  }
});

test('a name with a line break adds no line to the configuration', async ({
  app,
}) => {
  await app.openScenario('first-use');

  await app.addClient('Laptop\n\u2028PostUp = reboot');

  expect((await app.exportFile()).text).not.toContain('PostUp');
});

test('spaces around a name are trimmed', async ({app, page}) => {
  await app.openScenario('first-use');

  await app.addClient('  Laptop  ');

  expect(
    await page.evaluate(() => scenarioPhone.getClient('Laptop').name),
  ).toBe('Laptop');
});

for (const [name, expectedMessage] of [
  ['   ', 'Enter a name for this client.'],
  ['n'.repeat(201), 'Use at most 200 characters. This one has 201.'],
] as const) {
  test(`an invalid name is refused: ${expectedMessage}`, async ({app}) => {
    await app.openScenario('first-use');
    await app.openAddClient();

    await app.getField('Name').fill(name);
    await app.press('Save');

    await expect(app.getText(expectedMessage)).toBeVisible();
  });
}

test('a failed add shows its cause and keeps the typed name', async ({app}) => {
  await app.openScenario('keystore-failing');
  await app.openAddClient();

  await app.getField('Name').fill('Tablet');
  await app.press('Save');

  await expect(app.getText(/key store isn’t available/)).toBeVisible();
  await expect(app.getField('Name')).toHaveValue('Tablet');
});

test('submitting twice while a save is pending adds one client', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.openScenario('keystore-slow');
  await app.openAddClient();
  await app.getField('Name').fill('Tablet');

  await app.getField('Name').press('Enter');
  await app.getField('Name').press('Enter');
  await expect(app.getButton('Save')).toBeDisabled();
  await page.clock.runFor(30_000);

  await expect(app.getHeading('Tablet')).toBeVisible();
  await app.goBack();
  await expect(app.getClientRow('Tablet')).toHaveCount(1);
});

test('leaving a typed name asks first', async ({app}) => {
  await app.openScenario('first-use');
  await app.openAddClient();
  await app.getField('Name').fill('Tablet');

  await app.goBack();
  await app.pressInDialog('Keep editing');

  await expect(app.getField('Name')).toHaveValue('Tablet');
});

test('a rename shows in the list', async ({app}) => {
  await app.openScenario('one-client');
  await app.openClient('Laptop');

  await app.press('Rename');
  await app.getField('Name').fill('Work laptop');
  await app.press('Save');

  await expect(app.getHeading('Work laptop')).toBeVisible();
  await app.goBack();
  await expect(app.getClientRow('Work laptop')).toBeVisible();
});

test('regenerating keys changes the file and marks the client', async ({
  app,
}) => {
  await app.openScenario('one-client');
  await app.openClient('Laptop');
  const oldFile = await app.exportFile();

  await app.press('Regenerate keys');
  await app.pressInDialog('Regenerate');

  await expect(app.getByTestId('client-status')).toContainText(
    'Needs its new configuration',
  );
  expect((await app.exportFile()).text).not.toBe(oldFile.text);
});

test('a failed regeneration stays in its dialog with the cause', async ({
  app,
}) => {
  await app.openScenario('keystore-failing');
  await app.openClient('Laptop');

  await app.press('Regenerate keys');
  await app.pressInDialog('Regenerate');

  await expect(app.dialog).toContainText('KEYSTORE_UNAVAILABLE');
});

test('deleting a connected client removes its row and its peer', async ({
  app,
  page,
}) => {
  await app.openScenario('active');
  await app.openClient('Laptop');

  await app.press('Delete client');
  await app.pressInDialog('Delete');

  await expect(app.getHeading('Clients')).toBeVisible();
  await expect(app.getText('Client deleted')).toBeVisible();
  await expect(app.getClientRow('Laptop')).toHaveCount(0);
  const peers = await page.evaluate(() =>
    scenarioPhone.services.sharing.getTunnel().listEnabledPeers(),
  );
  expect(peers.map(peer => peer.tunnelAddress)).not.toContain('10.66.0.2');
});

test('deleting a client also closes its covered screens', async ({
  app,
  page,
}) => {
  await app.openScenario('one-client');
  await app.openGuide('Laptop');
  await app.press(/^Diagnostics/);

  await page.evaluate(() =>
    scenarioPhone.runtime.clients.deleteClient(
      scenarioPhone.getClient('Laptop').id,
    ),
  );
  await app.goBack();

  await expect(app.getHeading('Add a client to share with')).toBeVisible();
});

test('a switch that cannot be stored stays as it was and says why', async ({
  app,
  page,
}) => {
  await app.openScenario('one-client');
  await page.evaluate(() =>
    scenarioPhone.services.records.script.setNextResults('setItem', {
      kind: 'fail',
    }),
  );
  await app.openClients();

  await app.getClientSwitch('Laptop').click();

  await expect(app.getText(/storage didn’t respond/)).toBeVisible();
  await expect(app.getClientSwitch('Laptop')).toBeChecked();
});

test('253 clients mount only the rows near the viewport', async ({app}) => {
  await app.openScenario('max-clients');

  await app.openClients();

  await expect(app.getClientRow('Linux 3').first()).toBeVisible();
  expect(await app.getByTestId('client-row').count()).toBeLessThan(60);
});

test('search finds the last of 253 clients by its address', async ({app}) => {
  await app.openScenario('max-clients');
  await app.openClients();

  await app.getField('Search by name or address').fill(' 10.66.0.254 ');

  await expect(app.getByTestId('client-row')).toHaveText([/Windows 253/]);
});
