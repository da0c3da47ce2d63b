import {
  SECURITY_LEVEL,
  STORAGE_TYPE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {SecretStore} from 'src/services/platformServices';

// The library rejects an empty user name.
const USER_NAME = 'tetherline';

/** Each ref is a keychain service, which has its own Android Keystore key. */
export function createSecretStore(): SecretStore {
  return {
    async readSecret(ref) {
      const entry = await getGenericPassword({service: ref});
      return entry === false ? null : entry.password;
    },
    async writeSecret(ref, secret) {
      const result = await setGenericPassword(USER_NAME, secret, {
        service: ref,
        // The other storage types prompt for a fingerprint or are deprecated.
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        securityLevel: SECURITY_LEVEL.SECURE_HARDWARE,
      });
      if (result === false) {
        throw new Error(`The key store did not write entry ${ref}`);
      }
    },
    async deleteSecret(ref) {
      const isDeleted = await resetGenericPassword({service: ref});
      if (!isDeleted) {
        throw new Error(`The key store did not delete entry ${ref}`);
      }
    },
    listRefs: () => getAllGenericPasswordServices(),
  };
}
