import {FOREIGN_GROUP_NAME} from 'dev/nativeModule/SimulatedRadio';
import {
  GROUP_NAME,
  PASSPHRASE,
  createBackendFixture,
} from 'dev/nativeModule/backendFixture';

async function createFixtureWithGroup() {
  const fixture = createBackendFixture();
  const {backend, phone, completeCall} = fixture;
  await completeCall(backend.startGroup('2.4', GROUP_NAME, PASSPHRASE));
  return {...fixture, radio: phone.radio};
}

function expectFailure(code: string) {
  return {kind: 'failed', error: expect.objectContaining({code})};
}

it('reports nothing while the group is unchanged', async () => {
  const {timer, changes} = await createFixtureWithGroup();
  await timer.advanceTime(10_000);
  expect(changes).toEqual([]);
});

it('reports a device that joins', async () => {
  const {radio, timer, changes} = await createFixtureWithGroup();
  radio.updateGroup({stationCount: 1});
  await timer.advanceTime(5000);
  expect(changes).toEqual([
    {
      kind: 'groupChanged',
      group: {ownerIp: '192.168.49.1', frequencyMhz: 2437, stationCount: 1},
    },
  ]);
});

it('reports GROUP_LOST as soon as the broadcast arrives', async () => {
  const {radio, timer, changes} = await createFixtureWithGroup();
  radio.setGroup(null);
  await timer.advanceTime(0);
  expect(changes).toEqual([expectFailure('GROUP_LOST')]);
});

it('reports GROUP_LOST within a second without a broadcast', async () => {
  const {radio, timer, changes} = await createFixtureWithGroup();
  radio.areBroadcastsDelivered = false;
  radio.setGroup(null);
  await timer.advanceTime(1000);
  expect(changes).toEqual([expectFailure('GROUP_LOST')]);
});

it("reports GROUP_LOST once when another app's group replaces it", async () => {
  const {radio, timer, changes} = await createFixtureWithGroup();
  radio.formGroup(FOREIGN_GROUP_NAME);
  await timer.advanceTime(5000);
  expect(changes).toEqual([expectFailure('GROUP_LOST')]);
});

it('reports GROUP_LOST when the owner address changes', async () => {
  const {radio, timer, changes} = await createFixtureWithGroup();
  radio.ownerIp = '192.168.50.1';
  await timer.advanceTime(1000);
  expect(changes).toEqual([expectFailure('GROUP_LOST')]);
});

it('reports WIFI_DISABLED when Wi-Fi is turned off', async () => {
  const {radio, timer, changes} = await createFixtureWithGroup();
  radio.turnWifiOff();
  await timer.advanceTime(0);
  expect(changes).toEqual([expectFailure('WIFI_DISABLED')]);
});

it('does not take an unreadable group for a lost one', async () => {
  const {radio, timer, changes} = await createFixtureWithGroup();
  radio.isGroupReadable = false;
  await timer.advanceTime(10_000);
  expect(changes).toEqual([]);
});

it('keeps watching after a query that is never answered', async () => {
  const {phone, radio, timer, changes} = await createFixtureWithGroup();
  phone.faults.inject('getConnectionInfo', {kind: 'hang'});
  await timer.advanceTime(10_000);
  expect(changes).toEqual([]);
  radio.setGroup(null);
  await timer.advanceTime(0);
  expect(changes).toEqual([expectFailure('GROUP_LOST')]);
});

it('reports a loss although an unreadable group follows at once', async () => {
  const {phone, radio, timer, changes} = await createFixtureWithGroup();
  radio.isGroupReadable = false;
  phone.faults.inject('getRadioState', {kind: 'hang'});
  radio.setGroup(null);
  await timer.advanceTime(100);
  radio.formGroup(FOREIGN_GROUP_NAME);
  await timer.advanceTime(5000);
  expect(changes).toEqual([expectFailure('GROUP_LOST')]);
});

it('does not report its own removal as a loss', async () => {
  const {backend, timer, changes, completeCall} =
    await createFixtureWithGroup();
  await completeCall(backend.removeGroup());
  await timer.advanceTime(5000);
  expect(changes).toEqual([]);
});
