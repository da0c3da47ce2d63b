import type {AppPage} from './support/AppPage';
import {expect, test} from './support/fixtures';

async function openLimits(app: AppPage, scenarioName: string) {
  await app.openScenario(scenarioName);
  await app.openClient('Laptop');
  await app.press(/^Speed limit/);
}

async function enterLimit(
  app: AppPage,
  limitName: string,
  fieldName: string,
  amount: string,
) {
  await app.root.getByRole('switch', {name: limitName}).click();
  await app.getField(fieldName).fill(amount);
}

test('saves a data limit typed with a decimal comma', async ({app}) => {
  await openLimits(app, 'one-client');
  await enterLimit(app, 'Data limit', 'Data per session', '1,5');

  await app.press('Save');

  await expect(app.getButton('Data limit, 1.5 GB per session')).toBeVisible();
});

test('saves a speed limit in the selected unit', async ({app}) => {
  await openLimits(app, 'one-client');
  await enterLimit(app, 'Speed limit', 'Maximum speed', '500');
  await app.getOption('kbps').click();

  await app.press('Save');

  await expect(app.getButton('Speed limit, 500 kbps')).toBeVisible();
});

test('a speed limit slows a connected client at once', async ({app}) => {
  await openLimits(app, 'active');
  await enterLimit(app, 'Speed limit', 'Maximum speed', '1.5');

  await app.press('Save');

  await expect(app.getByTestId('client-status')).toContainText('1.5 Mbps down');
});

test('shows the error of an ambiguous amount and keeps the text', async ({
  app,
}) => {
  await openLimits(app, 'one-client');
  await enterLimit(app, 'Data limit', 'Data per session', '1,500');

  await app.press('Save');

  await expect(app.getText(/can be read two ways/)).toBeVisible();
  await expect(app.getField('Data per session')).toHaveValue('1,500');
});

test('clears a range error when the unit makes the amount valid', async ({
  app,
}) => {
  await openLimits(app, 'one-client');
  await enterLimit(app, 'Data limit', 'Data per session', '2000');
  await app.press('Save');
  await app.getText(/^Choose a limit/).waitFor();

  await app.getOption('MB').click();

  await expect(app.getText(/^Choose a limit/)).toBeHidden();
});

test('stays on the form when the save fails', async ({app, page}) => {
  await openLimits(app, 'one-client');
  await enterLimit(app, 'Data limit', 'Data per session', '2');
  await page.evaluate(() =>
    scenarioPhone.services.records.script.setNextResults('setItem', {
      kind: 'fail',
    }),
  );

  await app.press('Save');

  await expect(app.getText(/Free up some space/)).toBeVisible();
  await expect(app.getField('Data per session')).toHaveValue('2');
});

test('asks before discarding an unsaved limit', async ({app}) => {
  await openLimits(app, 'one-client');
  await enterLimit(app, 'Data limit', 'Data per session', '2');

  await app.goBack();

  await expect(app.dialog).toContainText('Discard your changes?');
});

test('removes a limit that is switched off', async ({app}) => {
  await openLimits(app, 'data-limit-reached');
  await app.root.getByRole('switch', {name: 'Data limit'}).click();

  await app.press('Save');

  await expect(app.getButton('Data limit, None')).toBeVisible();
});

test.describe('a client at its data limit', () => {
  test.beforeEach(async ({app}) => {
    await app.openScenario('data-limit-reached');
    await app.openClients();
  });

  test('has the reason in its row', async ({app}) => {
    await expect(app.getClientRow('Laptop')).toContainText(/data limit/i);
  });

  test('has the reason in the notification', async ({app}) => {
    await expect(app.notification).toContainText(
      'Laptop is paused at its data limit',
    );
  });

  test('is connected again after Resume', async ({app}) => {
    await app.press('Resume Laptop');

    await expect(app.getClientRow('Laptop')).toContainText('Mbps');
  });
});
