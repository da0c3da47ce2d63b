import {TestPhone} from 'dev/standIns/TestPhone';
import {selectProfile} from 'src/redux/selectors';
import {listSecretRefs} from 'src/storage/profile';

type Operation = (phone: TestPhone) => Promise<unknown>;
type Fault = (write: () => Promise<void>) => Promise<void>;

const getLaptopId = (phone: TestPhone) => phone.getClient('Laptop').id;

const OPERATIONS: Record<string, Operation> = {
  add: phone => phone.addClient('Tablet'),
  regenerate: phone => phone.runtime.clients.regenerateKeys(getLaptopId(phone)),
  delete: phone => phone.runtime.clients.deleteClient(getLaptopId(phone)),
  'passphrase change': phone =>
    phone.runtime.settings.saveSettings({
      band: '5',
      nameSuffix: 'home',
      passphrase: 'correct horse',
      tunnelPort: '51820',
    }),
  erase: phone => phone.runtime.launcher.eraseAllCredentials(),
};

const fail = () => Promise.reject(new Error('Injected failure'));
const kill = () => new Promise<void>(() => {});

const FAULTS: Record<string, Fault> = {
  'a failure before': fail,
  'a failure after': write => write().then(fail),
  'a kill before': kill,
  'a kill after': write => write().then(kill),
};

/** Applies `fault` to one write of either store; returns a write counter. */
function injectFault(phone: TestPhone, fault: Fault, faultIndex: number) {
  let writeCount = 0;
  const intercept =
    <Args extends unknown[]>(write: (...args: Args) => Promise<void>) =>
    (...args: Args) =>
      writeCount++ === faultIndex
        ? fault(() => write(...args))
        : write(...args);

  const {records, secrets} = phone.services;
  records.setItem = intercept(records.setItem.bind(records));
  records.removeItem = intercept(records.removeItem.bind(records));
  secrets.writeSecret = intercept(secrets.writeSecret.bind(secrets));
  secrets.deleteSecret = intercept(secrets.deleteSecret.bind(secrets));
  return () => writeCount;
}

/** Lists what differs from `original`, in terms that random keys do not affect. */
function describeChanges(original: TestPhone, phone: TestPhone) {
  const originalSecrets = [...original.services.secrets.entries.values()];
  const profile = selectProfile(phone.getState());
  return {
    band: profile.settings.band,
    clientNames: profile.clients.map(client => client.name),
    secrets: listSecretRefs(profile).map(ref => {
      const secret = phone.services.secrets.entries.get(ref);
      if (secret === undefined) {
        return 'missing';
      }
      return originalSecrets.includes(secret) ? 'old' : 'new';
    }),
    unusedSecretCount:
      phone.services.secrets.entries.size - listSecretRefs(profile).length,
  };
}

async function runWithFault(
  original: TestPhone,
  operation: Operation,
  fault: Fault,
  faultIndex: number,
) {
  const phone = await original.relaunch();
  const getWriteCount = injectFault(phone, fault, faultIndex);
  operation(phone).catch(() => {});
  await phone.timer.advanceTime(0);
  const changes = describeChanges(original, await phone.relaunch());
  return {changes, writeCount: getWriteCount()};
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
  test.each(Object.entries(FAULTS))(
    'is wholly old or wholly new after %s any of its writes',
    async (_faultName, fault) => {
      const original = await TestPhone.launchWithClients('Laptop');
      const unchanged = describeChanges(original, original);
      const complete = await runWithFault(original, operation, fault, Infinity);
      expect(complete.changes).not.toEqual(unchanged);
      expect(complete.changes.secrets).not.toContain('missing');

      for (let index = 0; index < complete.writeCount; index += 1) {
        const {changes} = await runWithFault(original, operation, fault, index);
        expect([unchanged, complete.changes]).toContainEqual(changes);
      }
    },
  );
});
