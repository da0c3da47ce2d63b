import {TestPhone} from 'dev/standIns/TestPhone';

const LAPTOP_ADDRESS = '10.66.0.2';
const TABLET_ADDRESS = '10.66.0.3';

let phone: TestPhone;
let laptopId: string;

describe('during an active session', () => {
  beforeEach(async () => {
    phone = await TestPhone.launchSharing('Laptop', 'Tablet');
    laptopId = phone.getClient('Laptop').id;
  });

  test('a new client becomes a peer', async () => {
    await phone.addClient('Deck');

    expect(phone.listPeerAddresses()).toContain('10.66.0.4');
  });

  test('a client that is enabled again becomes a peer', async () => {
    await phone.runtime.clients.setClientEnabled(laptopId, false);

    await phone.runtime.clients.setClientEnabled(laptopId, true);

    expect(phone.listPeerAddresses()).toEqual([LAPTOP_ADDRESS, TABLET_ADDRESS]);
  });

  test('regenerating leaves only the new keys in the tunnel', async () => {
    await phone.runtime.clients.regenerateKeys(laptopId);

    const peers = phone.services.sharing.getTunnel().listEnabledPeers();
    expect(peers.map(peer => peer.publicKey).sort()).toEqual(
      phone
        .getClients()
        .map(client => client.publicKey)
        .sort(),
    );
  });

  test.each([
    ['disabled', () => phone.runtime.clients.setClientEnabled(laptopId, false)],
    ['deleted', () => phone.runtime.clients.deleteClient(laptopId)],
    ['re-keyed', () => phone.runtime.clients.regenerateKeys(laptopId)],
  ])(
    'a %s client is cut off while the key store hangs',
    async (_name, edit) => {
      phone.services.secrets.script.setDefaultResult('writeSecret', {
        kind: 'hang',
      });
      void phone.addClient('Deck');

      void edit();
      await phone.timer.advanceTime(0);

      expect(phone.listPeerAddresses()).toEqual([TABLET_ADDRESS]);
    },
  );

  test('a client stays a peer when disabling it cannot be stored', async () => {
    phone.services.records.script.setNextResults('setItem', {kind: 'fail'});

    await expect(
      phone.runtime.clients.setClientEnabled(laptopId, false),
    ).rejects.toMatchObject({code: 'STORAGE_FAILED'});
    expect(phone.listPeerAddresses()).toContain(LAPTOP_ADDRESS);
  });

  test('a failed edit does not restore a peer whose deletion is pending', async () => {
    const {clients} = phone.runtime;
    phone.services.secrets.script.setNextResults('writeSecret', {kind: 'fail'});
    phone.services.records.script.setNextResults('setItem', {kind: 'hang'});

    clients.regenerateKeys(laptopId).catch(() => {});
    void clients.deleteClient(laptopId);
    await phone.timer.advanceTime(0);

    expect(phone.listPeerAddresses()).toEqual([TABLET_ADDRESS]);
  });

  test('the session stops if a peer cannot be removed', async () => {
    phone.services.sharing.script.setNextResults('setPeerEnabled', {
      kind: 'fail',
      code: 'TUNNEL_FAILED',
    });

    await phone.runtime.clients.setClientEnabled(laptopId, false);

    expect(phone.getState().session).toMatchObject({
      state: 'idle',
      failure: {code: 'TUNNEL_FAILED'},
    });
  });
});

describe('from before the session', () => {
  beforeEach(async () => {
    phone = await TestPhone.launchWithClients('Laptop', 'Tablet');
    laptopId = phone.getClient('Laptop').id;
  });

  test('a client disabled while the tunnel starts is no peer once active', async () => {
    const {script} = phone.services.sharing;
    script.setNextResults('startTunnel', {kind: 'delay', delayMs: 500});
    void phone.runtime.session.startSharing();
    await phone.timer.advanceTime(0);

    await phone.runtime.clients.setClientEnabled(laptopId, false);
    await phone.timer.advanceTime(500);

    expect(phone.listPeerAddresses()).toEqual([TABLET_ADDRESS]);
  });

  test('a client deleted while its key is read does not fail the start', async () => {
    const {script} = phone.services.secrets;
    script.setNextResults('readSecret', {kind: 'delay', delayMs: 500});
    void phone.runtime.session.startSharing();
    await phone.timer.advanceTime(0);

    await phone.runtime.clients.deleteClient(laptopId);
    await phone.timer.advanceTime(500);

    expect(phone.listPeerAddresses()).toEqual([TABLET_ADDRESS]);
  });

  test('a disabled client stays disabled when its key cannot be read', async () => {
    await phone.runtime.clients.setClientEnabled(laptopId, false);
    await phone.runtime.session.startSharing();
    phone.services.secrets.script.setNextResults('readSecret', {kind: 'fail'});

    await expect(
      phone.runtime.clients.setClientEnabled(laptopId, true),
    ).rejects.toMatchObject({code: 'KEYSTORE_UNAVAILABLE'});
    expect(phone.getClient('Laptop').enabled).toBe(false);
  });
});
