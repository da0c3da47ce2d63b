import {TestPhone} from 'dev/standIns/TestPhone';
import {toLimitsForm} from 'src/clients/limitsForm';
import {selectClientStatus, selectPeerStats} from 'src/redux/clientSelectors';

const MEGABYTE = 1_000_000;

let phone: TestPhone;
let laptopId: string;

beforeEach(async () => {
  phone = await TestPhone.launchSharing('Laptop', 'Tablet');
  laptopId = phone.getClient('Laptop').id;
  phone.services.sharing.getLoad = () => ({
    rxBytes: 2.5 * MEGABYTE,
    txBytes: 2.5 * MEGABYTE,
    openFlows: 1,
  });
});

const setLimits = (limits: Parameters<typeof toLimitsForm>[0]) =>
  phone.runtime.clients.setClientLimits(laptopId, toLimitsForm(limits));
const getLaptopStatus = () =>
  selectClientStatus(phone.getState(), phone.getClient('Laptop'));
const listRateLimits = () =>
  phone.services.sharing
    .getTunnel()
    .listEnabledPeers()
    .map(peer => peer.rateLimitBitsPerSecond);

describe('a speed limit', () => {
  beforeEach(() => setLimits({speedLimitBitsPerSecond: 5_000_000}));

  test("applies at once to that client's peer only", () => {
    expect(listRateLimits()).toEqual([5_000_000, undefined]);
  });

  test('applies without removing the peer', () => {
    expect(phone.services.sharing.script.calls).not.toContain('setPeerEnabled');
  });

  test('is lifted at once', async () => {
    await setLimits({});

    expect(listRateLimits()).toEqual([undefined, undefined]);
  });
});

test.each([
  ['one direction', 0],
  ['both directions', 50 * MEGABYTE],
])(
  'a client that is fast in %s stops within 0.25 MB of its data limit',
  async (_name, rxBytes) => {
    phone.services.sharing.getLoad = () => ({
      rxBytes,
      txBytes: 50 * MEGABYTE,
      openFlows: 1,
    });
    await setLimits({dataLimitBytes: 60 * MEGABYTE});

    await phone.timer.advanceTime(30_000);

    const stats = selectPeerStats(phone.getState(), phone.getClient('Laptop'));
    expect(getLaptopStatus()).toBe('paused');
    expect(stats.rxBytes + stats.txBytes).toBeLessThanOrEqual(60.25 * MEGABYTE);
  },
);

test('a speed limit holds beside a data limit', async () => {
  await setLimits({
    speedLimitBitsPerSecond: 5_000_000,
    dataLimitBytes: 100 * MEGABYTE,
  });

  expect(listRateLimits()[0]).toBe(5_000_000);
});

test('a data limit applies while the app is in the background', async () => {
  await setLimits({dataLimitBytes: 10 * MEGABYTE});
  phone.services.lifecycle.setInForeground(false);

  await phone.timer.advanceTime(2000);

  expect(phone.listPeerAddresses()).toEqual(['10.66.0.3']);
});

describe('a client at its data limit', () => {
  beforeEach(async () => {
    await setLimits({dataLimitBytes: 10 * MEGABYTE});
    await phone.timer.advanceTime(2000);
  });

  test('is paused', () => {
    expect(getLaptopStatus()).toBe('paused');
  });

  test('is the only one that loses its peer', () => {
    expect(phone.listPeerAddresses()).toEqual(['10.66.0.3']);
  });

  test('is named in the notification', () => {
    expect(phone.services.sharing.notification?.text).toMatch(
      /^Laptop is paused at its data limit/,
    );
  });

  test('gets the same amount again from Resume', async () => {
    await phone.runtime.session.resumeClient(laptopId);

    await phone.timer.advanceTime(1000);
    expect(getLaptopStatus()).toBe('connected');
    await phone.timer.advanceTime(1000);
    expect(getLaptopStatus()).toBe('paused');
  });

  test('counts the whole session against a limit set after Resume', async () => {
    await phone.runtime.session.resumeClient(laptopId);

    await setLimits({dataLimitBytes: 15 * MEGABYTE});
    await phone.timer.advanceTime(1000);

    expect(getLaptopStatus()).toBe('paused');
  });

  test('resumes when the limit is raised', async () => {
    await setLimits({dataLimitBytes: 100 * MEGABYTE});

    expect(phone.listPeerAddresses()).toContain('10.66.0.2');
  });

  test('stays paused when switched off and on', async () => {
    await phone.runtime.clients.setClientEnabled(laptopId, false);
    await phone.runtime.clients.setClientEnabled(laptopId, true);

    expect(getLaptopStatus()).toBe('paused');
  });

  test('is served again in the next session', async () => {
    await phone.runtime.session.stopSharing();

    await phone.runtime.session.startSharing();

    expect(phone.listPeerAddresses()).toContain('10.66.0.2');
  });
});
