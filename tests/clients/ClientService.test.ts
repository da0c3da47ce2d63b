import {TestPhone} from 'dev/standIns/TestPhone';

const fillAllAddresses = () =>
  TestPhone.launchWithClients(
    ...Array.from({length: 253}, (_, index) => `Client ${index}`),
  );

describe('adding a client', () => {
  test('enables the first client at 10.66.0.2', async () => {
    const phone = await TestPhone.launchWithClients('Laptop');

    expect(phone.getClient('Laptop')).toMatchObject({
      tunnelAddress: '10.66.0.2',
      enabled: true,
    });
  });

  test('gives simultaneous additions different addresses', async () => {
    const phone = await TestPhone.launch();

    await Promise.all([phone.addClient('A'), phone.addClient('B')]);

    expect(phone.getClients().map(client => client.tunnelAddress)).toEqual([
      '10.66.0.2',
      '10.66.0.3',
    ]);
  });

  test('rejects a blank name', async () => {
    const phone = await TestPhone.launch();

    await expect(phone.addClient(' ')).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  });

  test('rejects the 254th client', async () => {
    const phone = await fillAllAddresses();

    await expect(phone.addClient('One more')).rejects.toMatchObject({
      code: 'CLIENT_LIMIT_REACHED',
    });
  });

  test('writes no record when the key store refuses', async () => {
    const phone = await TestPhone.launch();
    const {records, secrets} = phone.services;
    const recordsBefore = new Map(records.entries);
    secrets.script.setDefaultResult('writeSecret', {kind: 'fail'});

    await expect(phone.addClient('Laptop')).rejects.toMatchObject({
      code: 'KEYSTORE_UNAVAILABLE',
    });
    expect(records.entries).toEqual(recordsBefore);
  });
});

describe("a deleted client's address", () => {
  test('is reused when no session runs', async () => {
    const phone = await TestPhone.launchWithClients('A', 'B');
    await phone.runtime.clients.deleteClient(phone.getClient('A').id);

    await phone.addClient('C');

    expect(phone.getClient('C').tunnelAddress).toBe('10.66.0.2');
  });

  test('is not reused during the session', async () => {
    const phone = await TestPhone.launchSharing('A', 'B');
    await phone.runtime.clients.deleteClient(phone.getClient('A').id);

    await phone.addClient('C');

    expect(phone.getClient('C').tunnelAddress).toBe('10.66.0.4');
  });

  test('is reused once the session has stopped', async () => {
    const phone = await TestPhone.launchSharing('A', 'B');
    await phone.runtime.clients.deleteClient(phone.getClient('A').id);
    await phone.runtime.session.stopSharing();

    await phone.addClient('C');

    expect(phone.getClient('C').tunnelAddress).toBe('10.66.0.2');
  });

  test('is named as the cause when it is the only one left', async () => {
    const phone = await fillAllAddresses();
    await phone.runtime.session.startSharing();
    await phone.runtime.clients.deleteClient(phone.getClient('Client 0').id);

    await expect(phone.addClient('One more')).rejects.toMatchObject({
      code: 'ADDRESSES_RESERVED',
    });
  });
});

test('renaming keeps the keys and the address', async () => {
  const phone = await TestPhone.launchWithClients('Laptop');
  const original = phone.getClient('Laptop');

  await phone.runtime.clients.editClient(original.id, {
    name: 'Work',
    deviceType: 'other',
  });

  expect(phone.getClients()).toEqual([{...original, name: 'Work'}]);
});

test('regenerating replaces the private key and the preshared key', async () => {
  const phone = await TestPhone.launchWithClients('Laptop');
  const {id} = phone.getClient('Laptop');
  const {exporter, clients} = phone.runtime;
  const oldLines = (await exporter.readConfiguration(id)).split('\n');

  await clients.regenerateKeys(id);

  const changedFields = (await exporter.readConfiguration(id))
    .split('\n')
    .filter(line => !oldLines.includes(line))
    .map(line => line.split(' ')[0]);
  expect(changedFields).toEqual(['PrivateKey', 'PresharedKey']);
});

test("deleting removes the client's secrets", async () => {
  const phone = await TestPhone.launch();
  const secretsBefore = new Map(phone.services.secrets.entries);
  const id = await phone.addClient('Laptop');

  await phone.runtime.clients.deleteClient(id);
  await phone.timer.advanceTime(0);

  expect(phone.services.secrets.entries).toEqual(secretsBefore);
});

test('editing a deleted client is CLIENT_NOT_FOUND', async () => {
  const phone = await TestPhone.launch();
  const id = await phone.addClient('Laptop');
  await phone.runtime.clients.deleteClient(id);

  await expect(phone.runtime.clients.regenerateKeys(id)).rejects.toMatchObject({
    code: 'CLIENT_NOT_FOUND',
  });
});
