import * as Keychain from 'react-native-keychain';

import {createSecretStore} from 'src/services/android/createSecretStore';

jest.mock('react-native-keychain', () => ({
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  SECURITY_LEVEL: {SECURE_HARDWARE: 'SECURE_HARDWARE'},
  setGenericPassword: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  getAllGenericPasswordServices: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const secrets = createSecretStore();

beforeEach(() => {
  const storage = Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH;
  const entries = new Map<string, Keychain.UserCredentials>();
  keychain.setGenericPassword.mockImplementation(
    async (username, password, {service = ''} = {}) => {
      entries.set(service, {username, password, service, storage});
      return {service, storage};
    },
  );
  keychain.getGenericPassword.mockImplementation(
    async ({service = ''} = {}) => entries.get(service) ?? false,
  );
  keychain.resetGenericPassword.mockImplementation(
    async ({service = ''} = {}) => {
      entries.delete(service);
      return true;
    },
  );
  keychain.getAllGenericPasswordServices.mockImplementation(async () => [
    ...entries.keys(),
  ]);
});

test('requires secure hardware and no prompt', async () => {
  await secrets.writeSecret('ref-1', 'secret');
  expect(keychain.setGenericPassword).toHaveBeenLastCalledWith(
    expect.stringMatching(/.+/),
    'secret',
    {
      service: 'ref-1',
      storage: 'KeystoreAESGCM_NoAuth',
      securityLevel: 'SECURE_HARDWARE',
    },
  );
});

test('keeps one entry for each ref', async () => {
  await secrets.writeSecret('ref-1', 'first');
  await secrets.writeSecret('ref-2', ' second ');
  expect(await secrets.readSecret('ref-1')).toBe('first');
  expect(await secrets.readSecret('ref-2')).toBe(' second ');
});

test('reads a missing entry as null', async () => {
  expect(await secrets.readSecret('ref-1')).toBeNull();
});

test('deletes only the entry of its ref', async () => {
  await secrets.writeSecret('ref-1', 'first');
  await secrets.writeSecret('ref-2', 'second');
  await secrets.deleteSecret('ref-1');
  expect(await secrets.listRefs()).toEqual(['ref-2']);
});

test('does not fall back to a software key when the write is refused', async () => {
  keychain.setGenericPassword.mockRejectedValueOnce(new Error('no hardware'));
  await expect(secrets.writeSecret('ref-1', 'secret')).rejects.toThrow();
  expect(await secrets.listRefs()).toEqual([]);
});

test('rejects a write that the library reports as false', async () => {
  keychain.setGenericPassword.mockResolvedValueOnce(false);
  await expect(secrets.writeSecret('ref-1', 'secret')).rejects.toThrow('ref-1');
});

test('rejects a delete that the library reports as false', async () => {
  keychain.resetGenericPassword.mockResolvedValueOnce(false);
  await expect(secrets.deleteSecret('ref-1')).rejects.toThrow('ref-1');
});

test('does not report an entry that cannot be decrypted as missing', async () => {
  keychain.getGenericPassword.mockRejectedValueOnce(new Error('bad tag'));
  await expect(secrets.readSecret('ref-1')).rejects.toThrow('bad tag');
});
