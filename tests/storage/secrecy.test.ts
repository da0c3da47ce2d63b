import {TestPhone} from 'dev/standIns/TestPhone';

const CONSOLE_METHODS = ['debug', 'log', 'info', 'warn', 'error'] as const;

afterEach(() => jest.restoreAllMocks());

/** Uses every feature that touches a secret. */
async function runJourney(phone: TestPhone) {
  const {clients, exporter, session, settings} = phone.runtime;
  const id = await phone.addClient('Laptop');
  await settings.saveSettings({
    band: '5',
    nameSuffix: 'home',
    passphrase: settings.generatePassphrase(),
    tunnelPort: '2000',
  });
  await settings.readPassphrase();
  await exporter.saveConfiguration(id);
  await session.startSharing();
  await clients.regenerateKeys(id);
  await exporter.shareConfiguration(id);
  await phone.timer.advanceTime(10 * 60_000);
  phone.services.sharing.reportFailure('ENGINE_EXITED');
  await session.stopSharing();
}

test('a full journey leaves secrets nowhere but in the key store', async () => {
  const consoleSpies = CONSOLE_METHODS.map(name => jest.spyOn(console, name));
  const phone = await TestPhone.launch();
  const {records, secrets, files, sharing} = phone.services;
  const knownSecrets = [...secrets.entries.values()];
  const writeSecret = jest.spyOn(secrets, 'writeSecret');
  const setItem = jest.spyOn(records, 'setItem');
  const dispatch = jest.spyOn(phone.runtime.store, 'dispatch');
  const updateNotification = jest.spyOn(sharing, 'updateNotification');

  await runJourney(phone);

  knownSecrets.push(...writeSecret.mock.calls.map(([, secret]) => secret));
  const observedText = JSON.stringify([
    [setItem, dispatch, updateNotification, ...consoleSpies].map(
      spy => spy.mock.calls,
    ),
    [...files.cachedFiles],
  ]);
  expect(knownSecrets).toHaveLength(7);
  expect(knownSecrets.filter(secret => observedText.includes(secret))).toEqual(
    [],
  );
});
