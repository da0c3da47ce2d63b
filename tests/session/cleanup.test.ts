import {TestPhone} from 'dev/standIns/TestPhone';
import {CALL_TIMEOUT_MS} from 'src/services/timer';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.launchSharing('Laptop');
});

function listFailedResources() {
  const {session} = phone.getState();
  const results = session.state === 'cleanupIncomplete' ? session.results : [];
  return results.filter(({failure}) => failure).map(({resource}) => resource);
}

test('releases flows, tunnel, group and notification in that order', async () => {
  await phone.runtime.session.stopSharing();

  expect(phone.services.sharing.script.calls.slice(-4)).toEqual([
    'closeFlows',
    'stopTunnel',
    'removeGroup',
    'stopForeground',
  ]);
});

test("the notification's Stop ends the session", async () => {
  phone.services.sharing.tapNotificationStop();
  await phone.timer.advanceTime(0);

  expect(phone.getState().session).toEqual({state: 'idle', failure: null});
  expect(phone.listHeldResources()).toEqual([]);
});

test.each(['GROUP_LOST', 'ENGINE_EXITED'] as const)(
  '%s ends the session with that cause',
  async code => {
    phone.services.sharing.reportFailure(code);
    await phone.timer.advanceTime(0);

    expect(phone.getState().session).toMatchObject({
      state: 'idle',
      failure: {code},
    });
    expect(phone.listHeldResources()).toEqual([]);
  },
);

test('shows the current step', async () => {
  phone.services.sharing.script.setNextResults('removeGroup', {kind: 'hang'});

  void phone.runtime.session.stopSharing();
  await phone.timer.advanceTime(0);

  expect(phone.getState().session).toEqual({state: 'stopping', step: 'group'});
});

test.each([
  ['stopTunnel', 'tunnel'],
  ['removeGroup', 'group'],
  ['stopForeground', 'notification'],
] as const)(
  'lists a failed %s and releases the rest',
  async (methodName, resource) => {
    phone.services.sharing.script.setNextResults(methodName, {kind: 'fail'});

    await phone.runtime.session.stopSharing();

    expect(listFailedResources()).toEqual([resource]);
    expect(phone.listHeldResources()).toEqual([resource]);
  },
);

test('gives up on a step after 15 s', async () => {
  phone.services.sharing.script.setNextResults('removeGroup', {kind: 'hang'});

  void phone.runtime.session.stopSharing();
  await phone.timer.advanceTime(CALL_TIMEOUT_MS);

  expect(listFailedResources()).toEqual(['group']);
});

test('counts the flows as closed once the engine has exited', async () => {
  phone.services.sharing.script.setNextResults('closeFlows', {kind: 'fail'});

  await phone.runtime.session.stopSharing();

  expect(phone.getState().session.state).toBe('idle');
});

test('stops with a full disk', async () => {
  phone.services.records.script.setDefaultResult('setItem', {kind: 'fail'});

  await phone.runtime.session.stopSharing();

  expect(phone.listHeldResources()).toEqual([]);
});

describe('an incomplete cleanup', () => {
  beforeEach(async () => {
    phone.services.sharing.script.setNextResults('removeGroup', {kind: 'fail'});
    await phone.runtime.session.stopSharing();
  });

  test('blocks Start', async () => {
    await phone.runtime.session.startSharing();

    expect(phone.getState().session.state).toBe('cleanupIncomplete');
  });

  test('is finished by a retry', async () => {
    await phone.runtime.session.retryCleanup();

    expect(phone.getState().session.state).toBe('idle');
    expect(phone.listHeldResources()).toEqual([]);
  });

  test('is finished by the next launch', async () => {
    const relaunched = await phone.relaunch();

    expect(relaunched.getState().session).toEqual({
      state: 'idle',
      failure: null,
    });
    expect(relaunched.listHeldResources()).toEqual([]);
  });
});

test("the notification's Stop retries a cleanup that left it behind", async () => {
  const {sharing} = phone.services;
  sharing.script.setNextResults('stopForeground', {kind: 'fail'});
  await phone.runtime.session.stopSharing();

  sharing.tapNotificationStop();
  await phone.timer.advanceTime(0);

  expect(sharing.notification).toBeNull();
});

describe('the cause of a session that did not fully stop', () => {
  const EXPECTED_SESSION = {state: 'idle', failure: {code: 'ENGINE_EXITED'}};

  beforeEach(async () => {
    phone.services.sharing.script.setNextResults('removeGroup', {kind: 'fail'});
    phone.services.sharing.reportFailure('ENGINE_EXITED');
    await phone.timer.advanceTime(0);
  });

  test('survives a retry', async () => {
    await phone.runtime.session.retryCleanup();

    expect(phone.getState().session).toMatchObject(EXPECTED_SESSION);
  });

  test('survives a relaunch', async () => {
    const relaunched = await phone.relaunch();

    expect(relaunched.getState().session).toMatchObject(EXPECTED_SESSION);
  });
});
