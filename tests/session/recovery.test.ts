import {TestPhone} from 'dev/standIns/TestPhone';
import {SESSION_KEY} from 'src/storage/sessionRecord';

test('mirrors the active session to its record', async () => {
  const phone = await TestPhone.launchSharing('Laptop');
  await phone.timer.advanceTime(0);

  const record = phone.services.records.entries.get(SESSION_KEY);

  expect(JSON.parse(String(record))).toMatchObject({
    state: 'active',
    band: '2.4',
    groupName: phone.services.sharing.group?.name,
    ownerIp: '192.168.49.1',
    settingsVersion: 1,
    ownedResources: ['notification', 'group', 'tunnel', 'sockets'],
  });
});

test('removes the group that a killed process left', async () => {
  const phone = await TestPhone.launchSharing('Laptop');

  const relaunched = await phone.relaunch();

  expect(relaunched.services.sharing.group).toBeNull();
});

test('tells the owner that sharing was interrupted, and stays idle', async () => {
  const phone = await TestPhone.launchSharing('Laptop');

  const relaunched = await phone.relaunch();

  expect(relaunched.getState().session).toMatchObject({
    state: 'idle',
    failure: {code: 'INTERRUPTED'},
  });
});

test('removes a group that was still being created', async () => {
  const phone = await TestPhone.launchWithClients('Laptop');
  phone.services.sharing.script.setNextResults('startGroup', {kind: 'hang'});
  void phone.runtime.session.startSharing();
  await phone.timer.advanceTime(0);

  const relaunched = await phone.relaunch();

  expect(relaunched.services.sharing.script.calls).toContain('removeGroup');
});

test('ends in cleanupIncomplete when a step fails', async () => {
  const phone = await TestPhone.launchSharing('Laptop');

  const relaunched = await phone.relaunch(({sharing}) =>
    sharing.script.setDefaultResult('removeGroup', {kind: 'fail'}),
  );

  expect(relaunched.getState().session.state).toBe('cleanupIncomplete');
});

test('holds the launch until the cleanup has run', async () => {
  const phone = await TestPhone.launchSharing('Laptop');

  const relaunched = await phone.relaunch(({sharing}) =>
    sharing.script.setDefaultResult('removeGroup', {kind: 'hang'}),
  );

  expect(relaunched.getState().launch.status).toBe('loading');
});

test('runs no cleanup after a normal stop', async () => {
  const phone = await TestPhone.launchSharing('Laptop');
  await phone.runtime.session.stopSharing();

  const relaunched = await phone.relaunch();

  expect(relaunched.services.sharing.script.calls).not.toContain('removeGroup');
});

describe('an unreadable session record', () => {
  const launchWithUnreadableRecord = () =>
    TestPhone.launch(({records}) => records.entries.set(SESSION_KEY, '{"sta'));

  test('causes a cleanup', async () => {
    const phone = await launchWithUnreadableRecord();

    expect(phone.services.sharing.script.calls).toContain('removeGroup');
  });

  test('is replaced', async () => {
    const phone = await launchWithUnreadableRecord();

    const record = phone.services.records.entries.get(SESSION_KEY);

    expect(JSON.parse(String(record))).toMatchObject({state: 'idle'});
  });
});

test('ignores Start until the record has been read', async () => {
  const phone = await TestPhone.launchSharing('Laptop');
  const relaunched = await phone.relaunch(({records}) =>
    records.script.setNextResults('getItem', {kind: 'delay', delayMs: 500}),
  );

  await relaunched.runtime.session.startSharing();
  await relaunched.timer.advanceTime(500);

  expect(relaunched.services.sharing.group).toBeNull();
});
