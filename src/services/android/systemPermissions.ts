import {getPermissionsAsync, requestPermissionsAsync} from 'expo-notifications';
import {type Permission, PermissionsAndroid} from 'react-native';

/** `blocked` means that Android shows no rationale for another request. */
export type RequestResult = 'granted' | 'denied' | 'blocked';

export type SystemPermission = {
  /** False when only system settings can grant it. */
  hasPrompt: boolean;
  isGranted(): Promise<boolean>;
  request(): Promise<RequestResult>;
};

/** Android 13 added NEARBY_WIFI_DEVICES and POST_NOTIFICATIONS. */
export const ANDROID_13_API_LEVEL = 33;

function listWifiPermissions(apiLevel: number): Permission[] {
  const {PERMISSIONS} = PermissionsAndroid;
  if (apiLevel >= ANDROID_13_API_LEVEL) {
    return [PERMISSIONS.NEARBY_WIFI_DEVICES];
  }
  // Android 12 ignores a request for precise location alone.
  return [PERMISSIONS.ACCESS_FINE_LOCATION, PERMISSIONS.ACCESS_COARSE_LOCATION];
}

export function createWifiPermission(apiLevel: number): SystemPermission {
  const permissions = listWifiPermissions(apiLevel);
  return {
    hasPrompt: true,
    async isGranted() {
      const grants = await Promise.all(
        permissions.map(permission => PermissionsAndroid.check(permission)),
      );
      return grants.every(Boolean);
    },
    async request() {
      const results = Object.values(
        await PermissionsAndroid.requestMultiple(permissions),
      );
      if (results.includes('never_ask_again')) {
        return 'blocked';
      }
      return results.includes('denied') ? 'denied' : 'granted';
    },
  };
}

export function createNotificationPermission(
  apiLevel: number,
): SystemPermission {
  return {
    hasPrompt: apiLevel >= ANDROID_13_API_LEVEL,
    async isGranted() {
      // Unlike `granted`, `status` also reflects the switch in system settings.
      const {status} = await getPermissionsAsync();
      return status === 'granted';
    },
    async request() {
      const {status, canAskAgain} = await requestPermissionsAsync();
      if (status === 'granted') {
        return 'granted';
      }
      return canAskAgain ? 'denied' : 'blocked';
    },
  };
}
