import {TestPhone} from 'dev/standIns/TestPhone';
import {PROFILE_KEY} from 'src/storage/ProfileRepository';

test.each<[string, string, (text: string) => string]>([
  ['a truncated record', 'RECORD_CORRUPT', text => text.slice(0, -20)],
  ['an empty record', 'RECORD_CORRUPT', () => ''],
  ['a record that is null', 'RECORD_CORRUPT', () => 'null'],
  [
    'a field of the wrong type',
    'RECORD_CORRUPT',
    text => text.replace('"enabled":true', '"enabled":"yes"'),
  ],
  [
    'an address with a line break',
    'RECORD_CORRUPT',
    text => text.replace('10.66.0.2', '10.66.0.2\\nPostUp = reboot'),
  ],
  [
    'two clients at one address',
    'RECORD_CORRUPT',
    text => text.replace('10.66.0.3', '10.66.0.2'),
  ],
  [
    'a record from a newer version',
    'RECORD_TOO_NEW',
    text => text.replace('"schemaVersion":1', '"schemaVersion":2'),
  ],
])('reports %s as %s and destroys nothing', async (_name, code, damage) => {
  const phone = await TestPhone.launchWithClients('Laptop', 'Tablet');
  const {records, secrets} = phone.services;
  records.entries.set(
    PROFILE_KEY,
    damage(String(records.entries.get(PROFILE_KEY))),
  );

  const relaunched = await phone.relaunch();

  expect(relaunched.getState().launch).toMatchObject({status: 'failed', code});
  expect(relaunched.services.records.entries).toEqual(records.entries);
  expect(relaunched.services.secrets.entries).toEqual(secrets.entries);
});

test('keeps every record when the key store has lost its key', async () => {
  const phone = await TestPhone.launchWithClients('Laptop');
  const relaunched = await phone.relaunch(({secrets}) =>
    secrets.script.setDefaultResult('readSecret', {kind: 'fail'}),
  );

  await expect(
    relaunched.runtime.exporter.readConfiguration(phone.getClient('Laptop').id),
  ).rejects.toMatchObject({code: 'KEYSTORE_UNAVAILABLE'});
  expect(relaunched.services.records.entries).toEqual(
    phone.services.records.entries,
  );
});

test('reports a full disk and keeps the clients as they were', async () => {
  const phone = await TestPhone.launchWithClients('Laptop');
  const clientsBefore = phone.getClients();
  phone.services.records.script.setDefaultResult('setItem', {kind: 'fail'});

  await expect(phone.addClient('Tablet')).rejects.toMatchObject({
    code: 'STORAGE_FAILED',
  });
  expect(phone.getClients()).toEqual(clientsBefore);
});

test('opens with a full disk', async () => {
  const phone = await TestPhone.launchWithClients('Laptop');

  const relaunched = await phone.relaunch(({records}) =>
    records.script.setDefaultResult('setItem', {kind: 'fail'}),
  );

  expect(relaunched.getClients()).toEqual(phone.getClients());
});

test('undoes a write that was reported as failed but reached the disk', async () => {
  const phone = await TestPhone.launchWithClients('Laptop');
  const {records} = phone.services;
  jest.spyOn(records, 'setItem').mockImplementationOnce(async (key, value) => {
    records.entries.set(key, value);
    throw new Error('Injected failure');
  });
  await expect(phone.addClient('Tablet')).rejects.toThrow();

  const relaunched = await phone.relaunch();

  expect(relaunched.getClients()).toEqual(phone.getClients());
});
