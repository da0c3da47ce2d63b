import {TestPhone} from 'dev/standIns/TestPhone';
import {selectAppPhase} from 'src/redux/selectors';
import {PROFILE_KEY} from 'src/storage/ProfileRepository';

describe('launch', () => {
  test('is blocked without Wi-Fi Direct', async () => {
    const phone = await TestPhone.launch(({device}) => {
      device.hasWifiDirect = false;
    });

    expect(phone.getState().launch).toEqual({status: 'unsupported'});
  });

  test('writes no profile when the key store refuses', async () => {
    const phone = await TestPhone.launch(({secrets}) =>
      secrets.script.setDefaultResult('writeSecret', {kind: 'fail'}),
    );

    expect(phone.getState().launch).toMatchObject({
      code: 'KEYSTORE_UNAVAILABLE',
    });
    expect(phone.services.records.entries.size).toBe(0);
  });

  test('succeeds on a retry after a failed read', async () => {
    const phone = await TestPhone.launchWithClients('Laptop');
    const relaunched = await phone.relaunch(({records}) =>
      records.script.setNextResults('getItem', {kind: 'fail'}, {kind: 'fail'}),
    );
    expect(relaunched.getState().launch).toMatchObject({
      code: 'STORAGE_FAILED',
    });

    await relaunched.runtime.launcher.loadData();

    expect(relaunched.getClients()).toEqual(phone.getClients());
  });

  test('notices a permission granted in system settings', async () => {
    const phone = await TestPhone.launch(({permissions}) => {
      permissions.statuses.wifi = 'blocked';
    });
    expect(selectAppPhase(phone.getState())).toBe('permissions');

    phone.services.permissions.statuses.wifi = 'granted';
    phone.services.lifecycle.setInForeground(true);
    await phone.timer.advanceTime(0);

    expect(selectAppPhase(phone.getState())).toBe('main');
  });

  test('keeps Stop reachable when a permission is revoked during a session', async () => {
    const phone = await TestPhone.launchSharing('Laptop');

    phone.services.permissions.statuses.notifications = 'blocked';
    await phone.runtime.deviceMonitor.refreshDevice();

    expect(selectAppPhase(phone.getState())).toBe('main');
  });
});

describe('erase', () => {
  test('removes every client', async () => {
    const phone = await TestPhone.launchWithClients('Laptop');

    await phone.runtime.launcher.eraseAllCredentials();

    expect(phone.getClients()).toEqual([]);
  });

  test('leaves only a new identity key and a new passphrase', async () => {
    const phone = await TestPhone.launchWithClients('Laptop');
    const {entries} = phone.services.secrets;
    const oldSecrets = [...entries.values()];

    await phone.runtime.launcher.eraseAllCredentials();

    const isOld = (secret: string) => oldSecrets.includes(secret);
    expect([...entries.values()].map(isOld)).toEqual([false, false]);
  });

  test("clears the last session's failure", async () => {
    const phone = await TestPhone.launch();
    await phone.runtime.session.startSharing();

    await phone.runtime.launcher.eraseAllCredentials();

    expect(phone.getState().session).toEqual({state: 'idle', failure: null});
  });

  test('is refused while the engine could not be stopped', async () => {
    const phone = await TestPhone.launchSharing('Laptop');
    phone.services.sharing.script.setNextResults('stopTunnel', {kind: 'fail'});
    await phone.runtime.session.stopSharing();

    await expect(
      phone.runtime.launcher.eraseAllCredentials(),
    ).rejects.toMatchObject({
      code: 'SESSION_RUNNING',
    });
  });

  test('is the way out of a corrupt record', async () => {
    const phone = await TestPhone.launch(({records}) =>
      records.entries.set(PROFILE_KEY, '{'),
    );

    await phone.runtime.launcher.eraseAllCredentials();

    expect(phone.getState().launch).toEqual({status: 'ready'});
  });

  test('hides the erased data when it fails halfway', async () => {
    const phone = await TestPhone.launchWithClients('Laptop');
    phone.services.secrets.script.setNextResults('writeSecret', {kind: 'fail'});

    await expect(
      phone.runtime.launcher.eraseAllCredentials(),
    ).rejects.toThrow();
    expect(selectAppPhase(phone.getState())).toBe('launch');
  });
});
