import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
  RecordStore,
} from 'src/services/platformServices';

import {
  ANDROID_13_API_LEVEL,
  type RequestResult,
  createNotificationPermission,
  createWifiPermission,
} from './systemPermissions';

/**
 * Android reveals a permanent denial only in the result of a request, so the
 * last result of each permission is kept in `records`.
 */
export function createPermissionService(
  apiLevel: number,
  records: RecordStore,
): PermissionService {
  const permissions = {
    wifi: createWifiPermission(apiLevel),
    notifications: createNotificationPermission(apiLevel),
  };

  // A storage failure must not hide a grant. It costs at most one more request.
  function readLastResult(name: PermissionName): Promise<string | null> {
    return records.getItem(`permission.${name}`).catch(() => null);
  }

  function writeLastResult(
    name: PermissionName,
    result: RequestResult,
  ): Promise<void> {
    return records.setItem(`permission.${name}`, result).catch(() => undefined);
  }

  async function getStatus(name: PermissionName): Promise<PermissionStatus> {
    const lastResult = await readLastResult(name);
    if (await permissions[name].isGranted()) {
      if (lastResult !== 'granted') {
        await writeLastResult(name, 'granted');
      }
      return 'granted';
    }
    if (lastResult === 'blocked' || !permissions[name].hasPrompt) {
      return 'blocked';
    }
    return lastResult === null ? 'undetermined' : 'denied';
  }

  return {
    wifiPermissionKind:
      apiLevel >= ANDROID_13_API_LEVEL ? 'nearbyDevices' : 'location',
    async getStatuses() {
      const [wifi, notifications] = await Promise.all([
        getStatus('wifi'),
        getStatus('notifications'),
      ]);
      return {wifi, notifications};
    },
    async requestPermission(name) {
      const status = await getStatus(name);
      if (status === 'granted' || !permissions[name].hasPrompt) {
        return status;
      }
      const reportedResult = await permissions[name].request();
      // A first prompt cannot be denied permanently, but closing it with Back
      // is reported that way.
      const isDismissal =
        status === 'undetermined' && reportedResult === 'blocked';
      const result = isDismissal ? 'denied' : reportedResult;
      await writeLastResult(name, result);
      return result;
    },
  };
}
