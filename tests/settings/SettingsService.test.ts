import {TestPhone} from 'dev/standIns/TestPhone';
import {selectGroupName, selectSettings} from 'src/redux/selectors';
import type {SettingsForm} from 'src/settings/settingsForm';

const FORM: SettingsForm = {
  band: '5',
  nameSuffix: 'home',
  passphrase: 'correct horse',
  tunnelPort: '2000',
};

test('a first launch uses 2.4 GHz and port 51820', async () => {
  const phone = await TestPhone.launch();

  expect(selectSettings(phone.getState())).toMatchObject({
    band: '2.4',
    tunnelPort: 51820,
  });
});

test('a first launch generates a group name', async () => {
  const phone = await TestPhone.launch();

  expect(selectGroupName(phone.getState())).toMatch(/^DIRECT-TL-[a-z2-9]{4}$/);
});

test('each change increments settingsVersion', async () => {
  const phone = await TestPhone.launch();

  await phone.runtime.settings.saveSettings(FORM);
  await phone.runtime.settings.setBand('2.4');

  expect(selectSettings(phone.getState()).settingsVersion).toBe(3);
});

test('Start uses a change that is still being written', async () => {
  const phone = await TestPhone.launchWithClients('Laptop');
  const {secrets, sharing} = phone.services;
  secrets.script.setNextResults('writeSecret', {kind: 'delay', delayMs: 2000});

  void phone.runtime.settings.saveSettings(FORM);
  void phone.runtime.session.startSharing();
  await phone.timer.advanceTime(2000);

  expect(sharing.group).toMatchObject({
    band: '5',
    name: 'DIRECT-TL-home',
    passphrase: 'correct horse',
  });
});

test('rejects a change during a session', async () => {
  const phone = await TestPhone.launchSharing('Laptop');

  await expect(phone.runtime.settings.saveSettings(FORM)).rejects.toMatchObject(
    {
      code: 'SESSION_RUNNING',
    },
  );
});

test('replaces a passphrase that the key store has lost', async () => {
  const phone = await TestPhone.launch();
  const {passphraseRef} = selectSettings(phone.getState());
  phone.services.secrets.entries.delete(passphraseRef);

  await phone.runtime.settings.saveSettings(FORM);

  expect(await phone.runtime.settings.readPassphrase()).toBe('correct horse');
});
