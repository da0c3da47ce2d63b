import {SCENARIOS} from 'dev/scenarios/scenarios';

import type {AppPage} from './AppPage';

/** A state of a screen: a scenario, and the taps that lead there from it. */
export type View = {
  name: string;
  scenarioName: string;
  navigate?: (app: AppPage) => Promise<void>;
};

function defineView(
  name: string,
  scenarioName: string,
  navigate: (app: AppPage) => Promise<unknown>,
): View {
  return {
    name,
    scenarioName,
    navigate: async app => void (await navigate(app)),
  };
}

function defineClientAction(
  name: string,
  scenarioName: string,
  buttonName: string | RegExp,
  dialogButtonName?: string,
): View {
  return defineView(name, scenarioName, async app => {
    await app.openClient('Laptop');
    await app.press(buttonName);
    if (dialogButtonName) {
      await app.pressInDialog(dialogButtonName);
    }
  });
}

const CLIENT_LIST_VIEWS = [
  defineView('clients-empty', 'first-use', app => app.openClients()),
  defineView('clients-one', 'one-client', app => app.openClients()),
  defineView('clients-active', 'active', app => app.openClients()),
  defineView('clients-long-names', 'long-names', app => app.openClients()),
  defineView('clients-253', 'max-clients', app => app.openClients()),
  ...Object.entries({'clients-search': 'deck 1', 'clients-no-match': 'tv'}).map(
    ([name, query]) =>
      defineView(name, 'max-clients', async app => {
        await app.openClients();
        await app.getField('Search by name or address').fill(query);
      }),
  ),
];

const CLIENT_FORM_VIEWS = [
  defineView('add-client', 'first-use', app => app.openAddClient()),
  defineView('add-client-invalid', 'first-use', async app => {
    await app.openAddClient();
    await app.press('Save');
  }),
  ...Object.entries({
    'add-client-pending': 'keystore-slow',
    'add-client-failed': 'keystore-failing',
  }).map(([name, scenarioName]) =>
    defineView(name, scenarioName, async app => {
      await app.openAddClient();
      await app.getField('Name').fill('Steam Deck');
      await app.getOption('Steam Deck').click();
      await app.press('Save');
    }),
  ),
  defineClientAction('edit-client', 'one-client', 'Rename'),
];

const CLIENT_DETAIL_VIEWS = [
  defineView('client-new', 'one-client', app => app.openClient('Laptop')),
  defineView('client-connected', 'active', app => app.openClient('Laptop')),
  defineView('client-outdated', 'active', app => app.openClient('iPad')),
  defineView('client-off', 'active', app => app.openClient('Guest')),
  defineView('client-long-name', 'long-names', app => app.openClient('Laptop')),
  defineClientAction('key-warning', 'active', 'Show QR'),
  defineClientAction('qr-code', 'active', 'Show QR', 'Confirm'),
  defineClientAction('qr-code-pending', 'keystore-slow', 'Show QR', 'Confirm'),
  defineClientAction(
    'qr-code-failed',
    'keystore-failing',
    'Show QR',
    'Confirm',
  ),
  defineClientAction('file-saved', 'one-client', 'Save file', 'Confirm'),
  defineClientAction('file-renamed', 'file-name-taken', 'Save file', 'Confirm'),
  defineClientAction('regenerate', 'active', 'Regenerate keys'),
  defineClientAction(
    'regenerate-failed',
    'keystore-failing',
    'Regenerate keys',
    'Regenerate',
  ),
  defineClientAction('delete', 'active', 'Delete client'),
];

const GUIDE_VIEWS = [
  defineView('guide-outdated', 'active', app => app.openGuide('iPad')),
  defineView('guide-no-upstream', 'no-upstream', async app => {
    await app.openGuide('Laptop');
    await app.getByTestId('connection-progress').scrollIntoViewIfNeeded();
  }),
  defineView('choose-client', 'active', app => app.press(/^Connect a device/)),
  ...Object.entries({
    windows: 'Windows',
    macos: 'macOS',
    linux: 'Linux',
    'steam-deck': 'Steam Deck',
    ios: 'iPhone or iPad',
    android: 'Android',
  }).map(([name, label]) =>
    defineView(`guide-for-${name}`, 'one-client', async app => {
      await app.openGuide('Laptop');
      await app.getOption(label).click();
    }),
  ),
  ...['waiting', 'joined', 'handshake', 'traffic'].map(stage =>
    defineView(`guide-stage-${stage}`, `guide-${stage}`, async app => {
      await app.openGuide('Laptop');
      await app.press(/^Show passphrase/);
      await app.getByTestId('connection-progress').scrollIntoViewIfNeeded();
    }),
  ),
];

const SETTINGS_VIEWS = [
  defineView('settings', 'idle', app => app.openSettings()),
  defineView('settings-locked', 'active', app => app.openSettings()),
  defineView('settings-unreadable', 'keystore-failing', app =>
    app.openSettings(),
  ),
  defineView('settings-invalid', 'idle', async app => {
    await app.openSettings();
    await app.getField('Passphrase').fill('1234567');
  }),
  defineView('settings-generated', 'idle', async app => {
    await app.openSettings();
    await app.press('Generate');
  }),
  defineView('settings-unsaved', 'idle', async app => {
    await app.openSettings();
    await app.getOption('2.4 GHz').click();
    await app.goBack();
  }),
  defineView('settings-erase', 'idle', async app => {
    await app.openSettings();
    await app.press('Erase all credentials');
  }),
  defineView('privacy', 'idle', async app => {
    await app.openSettings();
    await app.press('Privacy and limits');
  }),
];

const LIMIT_VIEWS = [
  defineView('clients-paused', 'data-limit-reached', app => app.openClients()),
  defineView('client-paused', 'data-limit-reached', app =>
    app.openClient('Laptop'),
  ),
  defineClientAction('limits-none', 'one-client', /^Speed limit/),
  defineClientAction('limits-set', 'data-limit-reached', /^Speed limit/),
  defineView('limits-invalid', 'data-limit-reached', async app => {
    await app.openClient('Laptop');
    await app.press(/^Data limit/);
    await app.getField('Data per session').fill('1,500');
    await app.press('Save');
  }),
];

const DIAGNOSTICS_VIEWS = [
  ...['first-use', 'active', 'several-problems', 'wifi-off-before-start'].map(
    scenarioName =>
      defineView(`diagnostics-${scenarioName}`, scenarioName, app =>
        app.press(/^Diagnostics/),
      ),
  ),
  defineView('report', 'several-problems', async app => {
    await app.press(/^Diagnostics/);
    await app.press('Share report');
  }),
];

const NAVIGATED_VIEWS = [
  ...CLIENT_LIST_VIEWS,
  ...CLIENT_FORM_VIEWS,
  ...CLIENT_DETAIL_VIEWS,
  ...GUIDE_VIEWS,
  ...SETTINGS_VIEWS,
  ...LIMIT_VIEWS,
  ...DIAGNOSTICS_VIEWS,
];

/** The first screen of every scenario, then the states that take taps. */
export const VIEWS: View[] = [
  ...[...SCENARIOS.keys()].map(name => ({name, scenarioName: name})),
  ...NAVIGATED_VIEWS,
];

/** Resolves once the view is on screen and its finite animations have ended. */
export async function openView(app: AppPage, view: View): Promise<void> {
  await app.openScenario(view.scenarioName, false);
  await view.navigate?.(app);
  await app.page.mouse.move(0, 0);
  await app.page.waitForFunction(
    () =>
      document.querySelector('[data-paper-ripple]') === null &&
      document
        .getAnimations()
        .every(({effect}) => effect?.getTiming().iterations === Infinity),
  );
}
