import {TestPhone} from 'dev/standIns/TestPhone';
import {
  selectConnectedClients,
  selectPeerStats,
} from 'src/redux/clientSelectors';
import {CONNECTION_TIMEOUT_MS} from 'src/session/peerStats';

const LOAD = {rxBytes: 1000, txBytes: 500_000, openFlows: 3};

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.launchSharing('Laptop', 'Tablet');
  phone.services.sharing.getLoad = () => LOAD;
  await phone.timer.advanceTime(2000);
});

const getLaptopStats = () =>
  selectPeerStats(phone.getState(), phone.getClient('Laptop'));
const listConnectedNames = () =>
  selectConnectedClients(phone.getState()).map(client => client.name);

test('sums the rates and totals of all clients', () => {
  expect(phone.getState().traffic).toMatchObject({
    rxRate: 2000,
    txRate: 1_000_000,
    rxBytes: 4000,
    txBytes: 2_000_000,
  });
});

test("divides by the engine's uptime when a tick is missed", () => {
  const {sharing} = phone.services;
  sharing.getTunnel().addTick(() => LOAD, phone.timer.getTime());

  sharing.emitTicks(1);

  expect(getLaptopStats().txRate).toBe(500_000);
});

test('keeps the latest 60 samples', async () => {
  await phone.timer.advanceTime(100_000);

  const {samples} = phone.getState().traffic;
  expect(samples).toHaveLength(60);
  expect(samples.at(-1)?.at).toBe(phone.timer.getTime());
});

test('a disabled client leaves the connected count at once', async () => {
  await phone.runtime.clients.setClientEnabled(
    phone.getClient('Laptop').id,
    false,
  );

  expect(listConnectedNames()).toEqual(['Tablet']);
});

test("a disabled client's rates are 0 at the next tick", async () => {
  await phone.runtime.clients.setClientEnabled(
    phone.getClient('Laptop').id,
    false,
  );

  await phone.timer.advanceTime(1000);

  expect(getLaptopStats()).toMatchObject({rxRate: 0, txRate: 0, openFlows: 0});
});

test('a silent client counts as connected for 60 s', async () => {
  phone.services.sharing.getLoad = () => null;

  await phone.timer.advanceTime(CONNECTION_TIMEOUT_MS - 1000);
  expect(listConnectedNames()).toHaveLength(2);
  await phone.timer.advanceTime(1000);
  expect(listConnectedNames()).toHaveLength(0);
});

test('bytes sent to a silent client do not keep it connected', async () => {
  phone.services.sharing.getLoad = () => ({...LOAD, rxBytes: 0});

  await phone.timer.advanceTime(CONNECTION_TIMEOUT_MS);

  expect(listConnectedNames()).toEqual([]);
});

test('a client leaves the connected count while its record waits to be written', async () => {
  phone.services.records.script.setNextResults('setItem', {
    kind: 'delay',
    delayMs: 5000,
  });

  void phone.runtime.clients.setClientEnabled(
    phone.getClient('Laptop').id,
    false,
  );
  await phone.timer.advanceTime(1000);

  expect(listConnectedNames()).toEqual(['Tablet']);
});

test('a re-keyed client is not connected until its new keys are used', async () => {
  phone.services.sharing.getLoad = () => null;

  await phone.runtime.clients.regenerateKeys(phone.getClient('Laptop').id);
  await phone.timer.advanceTime(1000);

  expect(listConnectedNames()).toEqual(['Tablet']);
});

test("a client's usage survives new keys", async () => {
  await phone.runtime.clients.regenerateKeys(phone.getClient('Laptop').id);

  await phone.timer.advanceTime(1000);

  expect(getLaptopStats().txBytes).toBe(1_500_000);
});

test("the totals keep a deleted client's bytes", async () => {
  await phone.runtime.clients.deleteClient(phone.getClient('Laptop').id);

  await phone.timer.advanceTime(1000);

  expect(phone.getState().traffic.txBytes).toBe(2_500_000);
});

test('no client counts as connected while the session stops', () => {
  phone.services.sharing.script.setNextResults('removeGroup', {kind: 'hang'});

  void phone.runtime.session.stopSharing();

  expect(listConnectedNames()).toEqual([]);
});

test('the next session starts from zero', async () => {
  await phone.runtime.session.stopSharing();

  await phone.runtime.session.startSharing();

  expect(phone.getState().traffic).toMatchObject({txBytes: 0, samples: []});
});

describe('a tick', () => {
  test("keeps an idle client's statistics object", async () => {
    phone.services.sharing.getLoad = () => null;
    await phone.timer.advanceTime(1000);
    const statsBefore = getLaptopStats();

    await phone.timer.advanceTime(1000);

    expect(getLaptopStats()).toBe(statsBefore);
  });

  test('touches no storage', async () => {
    const {records, secrets} = phone.services;
    const listCalls = () => [...records.script.calls, ...secrets.script.calls];
    const callsBefore = listCalls();

    await phone.timer.advanceTime(300_000);

    expect(listCalls()).toEqual(callsBefore);
  });

  test('leaves the store alone in the background', async () => {
    phone.services.lifecycle.setInForeground(false);
    await phone.timer.advanceTime(0);
    const stateBefore = phone.getState();

    await phone.timer.advanceTime(10_000);

    expect(phone.getState()).toBe(stateBefore);
  });

  test('from the background is shown on return', async () => {
    phone.services.lifecycle.setInForeground(false);
    await phone.timer.advanceTime(10_000);

    phone.services.lifecycle.setInForeground(true);

    expect(phone.getState().traffic.samples).toHaveLength(12);
  });
});
