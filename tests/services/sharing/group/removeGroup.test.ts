import {FOREIGN_GROUP_NAME} from 'dev/nativeModule/SimulatedRadio';
import {
  GROUP_NAME,
  PASSPHRASE,
  createBackendFixture,
  deferRejection,
} from 'dev/nativeModule/backendFixture';
import {LATE_GROUP_WATCH_MS} from 'src/services/sharing/group/watchLateGroup';

function createFixture() {
  const fixture = createBackendFixture();
  const {backend, phone, completeCall} = fixture;
  const beginStart = (passphrase = PASSPHRASE) =>
    deferRejection(backend.startGroup('2.4', GROUP_NAME, passphrase));
  return {
    ...fixture,
    radio: phone.radio,
    beginStart,
    startGroup: () => completeCall(beginStart()),
    removeGroup: () => completeCall(backend.removeGroup()),
  };
}

describe('removeGroup', () => {
  it('succeeds without a group', async () => {
    await expect(createFixture().removeGroup()).resolves.toBeUndefined();
  });

  it('resolves only once the group is gone', async () => {
    const {radio, startGroup, removeGroup} = createFixture();
    radio.removalDelayMs = 4000;
    await startGroup();
    await removeGroup();
    expect(radio.group).toBeNull();
  });

  it('closes the channel afterwards', async () => {
    const {radio, startGroup, removeGroup} = createFixture();
    await startGroup();
    await removeGroup();
    expect(radio.isChannelOpen).toBe(false);
  });

  it('removes the group of an earlier process', async () => {
    const {radio, removeGroup} = createFixture();
    radio.formGroup('DIRECT-TL-old');
    await removeGroup();
    expect(radio.group).toBeNull();
  });

  it("leaves another app's group that has just replaced its own", async () => {
    const {radio, startGroup, removeGroup} = createFixture();
    await startGroup();
    radio.formGroup(FOREIGN_GROUP_NAME);
    await removeGroup();
    expect(radio.removedGroupNames).toEqual([]);
  });

  it("leaves another app's group that formed while an answer was delayed", async () => {
    const {phone, radio, timer, startGroup, removeGroup} = createFixture();
    await startGroup();
    phone.faults.inject('getGroupInfo', {kind: 'delayResult', delayMs: 2000});
    timer.schedule(1000, () => radio.formGroup(FOREIGN_GROUP_NAME));
    await removeGroup();
    expect(radio.removedGroupNames).toEqual([]);
  });

  it('removes its group while Android hides the name from a background app', async () => {
    const {radio, timer, startGroup, removeGroup} = createFixture();
    await startGroup();
    radio.isGroupReadable = false;
    await timer.advanceTime(60_000);
    await removeGroup();
    expect(radio.group).toBeNull();
  });

  it('leaves an unreadable group that followed the loss of its own', async () => {
    const {phone, radio, timer, startGroup, removeGroup} = createFixture();
    await startGroup();
    radio.isGroupReadable = false;
    phone.faults.inject('getConnectionInfo', {kind: 'hang'});
    await timer.advanceTime(1000);
    radio.setGroup(null);
    await timer.advanceTime(100);
    radio.formGroup(FOREIGN_GROUP_NAME);
    await expect(removeGroup()).rejects.toMatchObject({
      code: 'PERMISSION_DENIED',
    });
    expect(radio.removedGroupNames).toEqual([]);
  });

  it('leaves an unreadable group after a check went unanswered', async () => {
    const {phone, radio, timer, startGroup, removeGroup} = createFixture();
    await startGroup();
    radio.isGroupReadable = false;
    phone.faults.inject('getConnectionInfo', {kind: 'hang'});
    await timer.advanceTime(10_000);
    await expect(removeGroup()).rejects.toMatchObject({
      code: 'PERMISSION_DENIED',
    });
    expect(radio.removedGroupNames).toEqual([]);
  });

  it('reports PERMISSION_DENIED when the permission was lost', async () => {
    const {radio, startGroup, removeGroup} = createFixture();
    await startGroup();
    radio.hasPermission = false;
    await expect(removeGroup()).rejects.toMatchObject({
      code: 'PERMISSION_DENIED',
    });
  });

  it('reports LOCATION_DISABLED when that hides a stale group', async () => {
    const {phone, radio, removeGroup} = createFixture();
    phone.apiLevel = 30;
    radio.formGroup(GROUP_NAME);
    radio.isLocationEnabled = false;
    radio.isGroupReadable = false;
    await expect(removeGroup()).rejects.toMatchObject({
      code: 'LOCATION_DISABLED',
    });
  });

  it('reports TIMEOUT when the group stays', async () => {
    const {radio, startGroup, removeGroup} = createFixture();
    radio.removalDelayMs = Infinity;
    await startGroup();
    await expect(removeGroup()).rejects.toMatchObject({code: 'TIMEOUT'});
  });

  it('succeeds on a retry after a callback that never came', async () => {
    const {phone, radio, startGroup, removeGroup} = createFixture();
    await startGroup();
    phone.faults.inject('removeGroup', {kind: 'hang'});
    await expect(removeGroup()).rejects.toMatchObject({code: 'TIMEOUT'});
    await removeGroup();
    expect(radio.group).toBeNull();
  });

  it('does not wait for a start whose callback never comes', async () => {
    const {backend, phone, timer, beginStart} = createFixture();
    phone.faults.inject('createGroup', {kind: 'hang'});
    const start = beginStart();
    await timer.advanceTime(100);
    await backend.removeGroup();
    await expect(start).rejects.toThrow('superseded');
  });

  it('ends the retries of a pending start', async () => {
    const {radio, timer, beginStart, removeGroup} = createFixture();
    radio.creationRefusals = ['busy'];
    void beginStart();
    await timer.advanceTime(100);
    await removeGroup();
    await timer.advanceTime(10_000);
    expect(radio.passphrase).toBeNull();
  });
});

describe('a late group', () => {
  it('is removed after its start was cancelled', async () => {
    const {radio, timer, beginStart, removeGroup} = createFixture();
    void beginStart();
    await timer.advanceTime(100);
    await removeGroup();
    await timer.advanceTime(3000);
    expect(radio.removedGroupNames).toEqual([GROUP_NAME]);
  });

  it('is removed after its start timed out, without a broadcast', async () => {
    const {radio, timer, startGroup, removeGroup} = createFixture();
    radio.formationDelayMs = 120_000;
    radio.areBroadcastsDelivered = false;
    await expect(startGroup()).rejects.toMatchObject({code: 'GROUP_FAILED'});
    await removeGroup();
    await timer.advanceTime(120_000);
    expect(radio.removedGroupNames).toEqual([GROUP_NAME]);
  });

  it('is removed when Android handles the request after the timeout', async () => {
    const {phone, radio, timer, startGroup, removeGroup} = createFixture();
    phone.faults.inject('createGroup', {kind: 'delay', delayMs: 30_000});
    await expect(startGroup()).rejects.toMatchObject({code: 'TIMEOUT'});
    await removeGroup();
    await timer.advanceTime(30_000);
    expect(radio.removedGroupNames).toEqual([GROUP_NAME]);
  });

  it('is removed after the process that requested it has died', async () => {
    const {radio, timer, removeGroup} = createFixture();
    radio.createGroup(GROUP_NAME, PASSPHRASE, '2.4');
    await removeGroup();
    await timer.advanceTime(3000);
    expect(radio.removedGroupNames).toEqual([GROUP_NAME]);
  });

  it('is removed once Android reveals its name, however long that takes', async () => {
    const {radio, timer, beginStart, removeGroup} = createFixture();
    void beginStart();
    await timer.advanceTime(100);
    radio.isGroupReadable = false;
    await removeGroup();
    await timer.advanceTime(2 * LATE_GROUP_WATCH_MS);
    radio.isGroupReadable = true;
    await timer.advanceTime(3000);
    expect(radio.removedGroupNames).toEqual([GROUP_NAME]);
  });

  it('is not taken for the group of a newer start', async () => {
    const {radio, timer, beginStart, startGroup, removeGroup} = createFixture();
    void beginStart('old passphrase');
    await timer.advanceTime(100);
    await removeGroup();
    await startGroup();
    expect(radio.passphrase).toBe(PASSPHRASE);
  });

  it('does not cost a newer start its group', async () => {
    const {phone, radio, timer, beginStart, startGroup, removeGroup} =
      createFixture();
    phone.faults.inject('createGroup', {kind: 'delay', delayMs: 30_000});
    void beginStart();
    await timer.advanceTime(100);
    await removeGroup();
    await startGroup();
    await timer.advanceTime(LATE_GROUP_WATCH_MS);
    expect(radio.group?.name).toBe(GROUP_NAME);
  });

  it('of another app is left alone', async () => {
    const {radio, timer, beginStart, removeGroup} = createFixture();
    void beginStart();
    await timer.advanceTime(100);
    await removeGroup();
    radio.formGroup(FOREIGN_GROUP_NAME);
    await timer.advanceTime(LATE_GROUP_WATCH_MS);
    expect(radio.removedGroupNames).toEqual([]);
  });

  it('keeps the channel open only for a limited time', async () => {
    const {phone, radio, timer, startGroup, removeGroup} = createFixture();
    phone.faults.inject('createGroup', {kind: 'hang'});
    await expect(startGroup()).rejects.toMatchObject({code: 'TIMEOUT'});
    await removeGroup();
    await timer.advanceTime(LATE_GROUP_WATCH_MS + 5000);
    expect(radio.isChannelOpen).toBe(false);
  });
});
