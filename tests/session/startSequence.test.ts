import type {BackendMethodName} from 'dev/standIns/FakeSharingBackend';
import {TestPhone} from 'dev/standIns/TestPhone';
import type {SessionErrorCode} from 'src/services/appError';
import {CALL_TIMEOUT_MS} from 'src/services/timer';

const START_CALLS = [
  'checkRadio',
  'getUpstream',
  'startForeground',
  'startGroup',
  'startTunnel',
  'getStats',
] as const;

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.launchWithClients('Laptop', 'Tablet');
});

function recordStates() {
  const states = new Set<string>();
  phone.runtime.store.subscribe(() => {
    states.add(phone.getState().session.state);
  });
  return states;
}

function expectFailedStart(code: SessionErrorCode) {
  expect(phone.getState().session).toMatchObject({
    state: 'idle',
    failure: {code},
  });
  expect(phone.listHeldResources()).toEqual([]);
}

test('goes from starting to active', async () => {
  const states = recordStates();

  await phone.runtime.session.startSharing();

  expect([...states]).toEqual(['starting', 'active']);
});

test('starts the notification, then the group, then the tunnel', async () => {
  await phone.runtime.session.startSharing();

  expect(
    phone.services.sharing.script.calls.filter(name =>
      name.startsWith('start'),
    ),
  ).toEqual(['startForeground', 'startGroup', 'startTunnel']);
});

test("binds the tunnel to the group's owner IP", async () => {
  phone.services.sharing.ownerIp = '192.168.16.1';

  await phone.runtime.session.startSharing();

  expect(phone.services.sharing.getTunnel().endpoint).toMatchObject({
    listenAddress: '192.168.16.1',
    listenPort: 51820,
  });
});

test('loads only enabled clients as peers', async () => {
  await phone.runtime.clients.setClientEnabled(
    phone.getClient('Laptop').id,
    false,
  );

  await phone.runtime.session.startSharing();

  expect(phone.listPeerAddresses()).toEqual(['10.66.0.3']);
});

test('a second tap starts no second session', async () => {
  const {session} = phone.runtime;

  await Promise.all([session.startSharing(), session.startSharing()]);

  expect(
    phone.services.sharing.script.calls.filter(name => name === 'startGroup'),
  ).toHaveLength(1);
});

test('requests no permission', async () => {
  await phone.runtime.session.startSharing();

  expect(phone.services.permissions.requests).toEqual([]);
});

test("needs no client's private key", async () => {
  for (const client of phone.getClients()) {
    phone.services.secrets.entries.delete(client.privateKeyRef);
  }

  await phone.runtime.session.startSharing();

  expect(phone.getState().session.state).toBe('active');
});

describe('with a slow key store', () => {
  test('shows how many keys are loaded', async () => {
    phone.services.secrets.script.setDefaultResult('readSecret', {
      kind: 'delay',
      delayMs: 2000,
    });

    void phone.runtime.session.startSharing();
    await phone.timer.advanceTime(6000);

    expect(phone.getState().session).toEqual({
      state: 'starting',
      progress: {step: 'keys', loadedCount: 1, totalCount: 2},
    });
  });

  test('gives each read its own timeout', async () => {
    phone.services.secrets.script.setDefaultResult('readSecret', {
      kind: 'delay',
      delayMs: 10_000,
    });

    void phone.runtime.session.startSharing();
    await phone.timer.advanceTime(40_000);

    expect(phone.getState().session.state).toBe('active');
  });
});

describe('a failed start', () => {
  test('passes through error on its way to idle', async () => {
    phone.services.sharing.script.setNextResults('startGroup', {kind: 'fail'});
    const states = recordStates();

    await phone.runtime.session.startSharing();

    expect([...states]).toEqual(['starting', 'error', 'idle']);
  });

  test.each<[BackendMethodName, SessionErrorCode]>([
    ['checkRadio', 'WIFI_DISABLED'],
    ['checkRadio', 'LOCATION_DISABLED'],
    ['startForeground', 'NOTIFICATION_DENIED'],
    ['startGroup', 'BAND_UNSUPPORTED'],
    ['startGroup', 'GROUP_BUSY'],
    ['startGroup', 'GROUP_FAILED'],
    ['startTunnel', 'PORT_IN_USE'],
    ['startTunnel', 'TUNNEL_FAILED'],
  ])('reports a refusal of %s as %s', async (methodName, code) => {
    phone.services.sharing.script.setNextResults(methodName, {
      kind: 'fail',
      code,
    });

    await phone.runtime.session.startSharing();

    expectFailedStart(code);
  });

  test.each(START_CALLS)(
    'reports TIMEOUT after 15 s in %s',
    async methodName => {
      phone.services.sharing.script.setNextResults(methodName, {kind: 'hang'});

      void phone.runtime.session.startSharing();
      await phone.timer.advanceTime(CALL_TIMEOUT_MS);

      expectFailedStart('TIMEOUT');
    },
  );

  test.each([
    ['wifi', 'PERMISSION_DENIED'],
    ['notifications', 'NOTIFICATION_DENIED'],
  ] as const)('reports a denied %s permission as %s', async (name, code) => {
    phone.services.permissions.statuses[name] = 'denied';

    await phone.runtime.session.startSharing();

    expectFailedStart(code);
  });

  test('reports NO_ENABLED_CLIENTS', async () => {
    for (const {id} of phone.getClients()) {
      await phone.runtime.clients.setClientEnabled(id, false);
    }

    await phone.runtime.session.startSharing();

    expectFailedStart('NO_ENABLED_CLIENTS');
  });

  test('reports NO_UPSTREAM', async () => {
    phone.services.sharing.setUpstream(null);

    await phone.runtime.session.startSharing();

    expectFailedStart('NO_UPSTREAM');
  });

  test('reports a full disk as STORAGE_FAILED', async () => {
    phone.services.records.script.setDefaultResult('setItem', {kind: 'fail'});

    await phone.runtime.session.startSharing();

    expectFailedStart('STORAGE_FAILED');
  });

  test('names the client whose key is lost', async () => {
    const tablet = phone.getClient('Tablet');
    phone.services.secrets.entries.delete(tablet.presharedKeyRef);

    await phone.runtime.session.startSharing();

    expect(phone.getState().session).toMatchObject({
      failure: {code: 'KEYSTORE_UNAVAILABLE', clientId: tablet.id},
    });
  });

  test('names no client when the whole key store refuses', async () => {
    phone.services.secrets.script.setDefaultResult('readSecret', {
      kind: 'fail',
    });

    await phone.runtime.session.startSharing();

    expectFailedStart('KEYSTORE_UNAVAILABLE');
    expect(phone.getState().session).not.toHaveProperty('failure.clientId');
  });

  test('keeps its cause until it is dismissed', async () => {
    phone.services.sharing.setUpstream(null);
    await phone.runtime.session.startSharing();

    phone.runtime.session.dismissFailure();

    expect(phone.getState().session).toEqual({state: 'idle', failure: null});
  });
});

test.each(START_CALLS)('Stop during %s cancels the start', async methodName => {
  const {script} = phone.services.sharing;
  script.setNextResults(methodName, {kind: 'delay', delayMs: 5000});
  void phone.runtime.session.startSharing();
  await phone.timer.advanceTime(1000);

  await phone.runtime.session.stopSharing();
  await phone.timer.advanceTime(CALL_TIMEOUT_MS);

  expect(phone.getState().session).toEqual({state: 'idle', failure: null});
  expect(phone.listHeldResources()).toEqual([]);
});

test('the late failure of a cancelled start leaves the next session running', async () => {
  const {session} = phone.runtime;
  phone.services.sharing.script.setNextResults('startGroup', {kind: 'hang'});
  void session.startSharing();
  await phone.timer.advanceTime(1000);
  await session.stopSharing();

  await session.startSharing();
  await phone.timer.advanceTime(CALL_TIMEOUT_MS);

  expect(phone.getState().session.state).toBe('active');
});

test('keeps a group change that arrives before the session is active', async () => {
  const {sharing} = phone.services;
  sharing.script.setNextResults('startTunnel', {kind: 'delay', delayMs: 500});
  void phone.runtime.session.startSharing();
  await phone.timer.advanceTime(0);

  sharing.changeGroup({stationCount: 1});
  await phone.timer.advanceTime(500);

  expect(phone.getState().session).toMatchObject({group: {stationCount: 1}});
});
