import {FOREIGN_GROUP_NAME} from 'dev/nativeModule/SimulatedRadio';
import {
  GROUP_NAME,
  PASSPHRASE,
  createBackendFixture,
  deferRejection,
} from 'dev/nativeModule/backendFixture';
import type {Band} from 'src/services/sharingBackend';

function createFixture() {
  const fixture = createBackendFixture();
  const {backend, phone, completeCall} = fixture;
  const startGroup = (band: Band = '2.4') =>
    completeCall(backend.startGroup(band, GROUP_NAME, PASSPHRASE));
  return {...fixture, radio: phone.radio, startGroup};
}

describe('checkRadio', () => {
  it('reports WIFI_DISABLED while Wi-Fi is off', async () => {
    const {backend, radio} = createFixture();
    radio.turnWifiOff();
    await expect(backend.checkRadio('2.4')).rejects.toMatchObject({
      code: 'WIFI_DISABLED',
    });
  });

  it.each([29, 32])(
    'reports LOCATION_DISABLED on API level %i',
    async apiLevel => {
      const {backend, phone, radio} = createFixture();
      phone.apiLevel = apiLevel;
      radio.isLocationEnabled = false;
      await expect(backend.checkRadio('2.4')).rejects.toMatchObject({
        code: 'LOCATION_DISABLED',
      });
    },
  );

  it('does not need Location from API level 33', async () => {
    const {backend, phone, radio} = createFixture();
    phone.apiLevel = 33;
    radio.isLocationEnabled = false;
    await expect(backend.checkRadio('2.4')).resolves.toBeUndefined();
  });

  it('refuses only 5 GHz on a radio without that band', async () => {
    const {backend, radio} = createFixture();
    radio.is5GhzSupported = false;
    await expect(backend.checkRadio('5')).rejects.toMatchObject({
      code: 'BAND_UNSUPPORTED',
    });
    await expect(backend.checkRadio('2.4')).resolves.toBeUndefined();
  });
});

describe('startGroup', () => {
  it('creates the group with the given name and passphrase', async () => {
    const {radio, startGroup} = createFixture();
    await startGroup();
    expect(radio.group?.name).toBe(GROUP_NAME);
    expect(radio.passphrase).toBe(PASSPHRASE);
  });

  it('reports the address and the frequency that Android chose', async () => {
    const {radio, startGroup} = createFixture();
    radio.ownerIp = '192.168.77.1';
    expect(await startGroup('5')).toEqual({
      ownerIp: '192.168.77.1',
      frequencyMhz: 5180,
      stationCount: 0,
    });
  });

  it('waits for the group when success arrives before it exists', async () => {
    const {radio, startGroup} = createFixture();
    radio.formationDelayMs = 8000;
    await startGroup();
    expect(radio.group).not.toBeNull();
  });

  it('succeeds on the fifth attempt after four BUSY answers', async () => {
    const {radio, startGroup} = createFixture();
    radio.creationRefusals = Array(4).fill('busy');
    await startGroup();
    expect(radio.group?.name).toBe(GROUP_NAME);
  });

  it('reports GROUP_BUSY after five BUSY answers', async () => {
    const {radio, startGroup} = createFixture();
    radio.creationRefusals = Array(5).fill('busy');
    await expect(startGroup()).rejects.toMatchObject({code: 'GROUP_BUSY'});
  });

  it('closes the channel before it retries', async () => {
    const {backend, radio, timer} = createFixture();
    radio.creationRefusals = ['busy'];
    void backend.startGroup('2.4', GROUP_NAME, PASSPHRASE);
    await timer.advanceTime(500);
    expect(radio.creationRefusals).toEqual([]);
    expect(radio.isChannelOpen).toBe(false);
  });

  it.each([
    ['error', '2.4', 'GROUP_FAILED'],
    ['error', '5', 'BAND_UNSUPPORTED'],
    ['unsupported', '5', 'GROUP_FAILED'],
    ['permissionDenied', '2.4', 'PERMISSION_DENIED'],
  ] as const)(
    'maps the answer %s at %s GHz to %s',
    async (refusal, band, code) => {
      const {radio, startGroup} = createFixture();
      radio.creationRefusals = [refusal];
      await expect(startGroup(band)).rejects.toMatchObject({code});
    },
  );

  it('reports TIMEOUT when the callback never comes', async () => {
    const {phone, startGroup} = createFixture();
    phone.faults.inject('createGroup', {kind: 'hang'});
    await expect(startGroup('5')).rejects.toMatchObject({code: 'TIMEOUT'});
  });

  it.each([
    ['2.4', 'GROUP_FAILED'],
    ['5', 'BAND_UNSUPPORTED'],
  ] as const)(
    'reports a %s GHz group that never forms as %s',
    async (band, code) => {
      const {radio, startGroup} = createFixture();
      radio.formationDelayMs = Infinity;
      await expect(startGroup(band)).rejects.toMatchObject({code});
    },
  );

  it('reports BAND_UNSUPPORTED when a 5 GHz request lands on 2.4 GHz', async () => {
    const {radio, startGroup} = createFixture();
    radio.frequenciesMhz['5'] = 2412;
    await expect(startGroup('5')).rejects.toMatchObject({
      code: 'BAND_UNSUPPORTED',
    });
  });

  it('reports WIFI_DISABLED when Wi-Fi goes off while the group forms', async () => {
    const {radio, startGroup, timer} = createFixture();
    timer.schedule(100, () => radio.turnWifiOff());
    await expect(startGroup('5')).rejects.toMatchObject({
      code: 'WIFI_DISABLED',
    });
  });

  it('reports PERMISSION_DENIED when the new group cannot be read', async () => {
    const {radio, startGroup, timer} = createFixture();
    timer.schedule(100, () => (radio.hasPermission = false));
    await expect(startGroup('5')).rejects.toMatchObject({
      code: 'PERMISSION_DENIED',
    });
  });

  it('replaces a stale group of this app', async () => {
    const {radio, startGroup} = createFixture();
    radio.formGroup('DIRECT-TL-old');
    await startGroup();
    expect(radio.group?.name).toBe(GROUP_NAME);
  });

  it('replaces a stale group of the same name, whose passphrase may differ', async () => {
    const {radio, startGroup} = createFixture();
    radio.formGroup(GROUP_NAME);
    await startGroup();
    expect(radio.passphrase).toBe(PASSPHRASE);
  });

  it.each([
    ["another app's group", FOREIGN_GROUP_NAME, true],
    ["another phone's Tetherline group", 'DIRECT-TL-other', false],
  ])(
    'reports GROUP_BUSY for %s and leaves it',
    async (_, name, isGroupOwner) => {
      const {radio, startGroup} = createFixture();
      radio.formGroup(name, isGroupOwner);
      await expect(startGroup()).rejects.toMatchObject({code: 'GROUP_BUSY'});
      expect(radio.removedGroupNames).toEqual([]);
    },
  );

  it('keeps the passphrase out of an error', async () => {
    const {phone, startGroup} = createFixture();
    phone.faults.inject('createGroup', {
      kind: 'reject',
      message: `Invalid argument ${PASSPHRASE}`,
    });
    await expect(startGroup()).rejects.toMatchObject({
      code: 'GROUP_FAILED',
      message: expect.not.stringContaining(PASSPHRASE),
    });
  });

  it('rejects a pending call when a newer one supersedes it', async () => {
    const {backend, startGroup, timer} = createFixture();
    const olderStart = deferRejection(
      backend.startGroup('2.4', 'DIRECT-TL-old', 'old passphrase'),
    );
    await timer.advanceTime(100);
    await startGroup();
    await expect(olderStart).rejects.toThrow('superseded');
  });
});
