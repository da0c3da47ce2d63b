import {expect, test} from './support/fixtures';

const TILE = {name: 'Quick Settings tile'};

test('the tile starts sharing', async ({app, page}) => {
  await app.openScenario('idle');

  await page.getByRole('button', TILE).click();

  await expect(app.sessionState).toHaveText(/^Sharing/);
});

test('the tile stops sharing', async ({app, page}) => {
  await app.openScenario('active');

  await page.getByRole('button', TILE).click();

  await expect(app.sessionState).toHaveText('Not sharing');
});

test('a start from the tile that fails shows its cause', async ({
  app,
  page,
}) => {
  await app.openScenario('all-clients-off');

  await page.getByRole('button', TILE).click();

  await expect(app.getText('NO_ENABLED_CLIENTS')).toBeVisible();
});
