import Constants from 'expo-constants';
import * as Device from 'expo-device';
import {Linking, Share} from 'react-native';

import type {NativeSharingModule} from 'src/services/nativeSharingModule';
import type {
  DeviceService,
  SystemSettingsPage,
} from 'src/services/platformServices';

type DeviceModule = Pick<
  NativeSharingModule,
  'apiLevel' | 'getRadioState' | 'getBatteryUsage'
>;

const UNKNOWN = 'unknown';

function openSystemSettings(page: SystemSettingsPage): Promise<void> {
  switch (page) {
    // Android has no intent for an app's battery page; its app page links to it.
    case 'app':
    case 'battery':
      return Linking.openSettings();
    case 'notifications':
      return Linking.sendIntent('android.settings.APP_NOTIFICATION_SETTINGS', [
        {
          key: 'android.provider.extra.APP_PACKAGE',
          value: Constants.expoConfig?.android?.package ?? UNKNOWN,
        },
      ]);
    case 'wifi':
      return Linking.sendIntent('android.settings.WIFI_SETTINGS');
    case 'location':
      return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    case 'network':
      return Linking.sendIntent('android.settings.WIRELESS_SETTINGS');
    case 'vpn':
      return Linking.sendIntent('android.settings.VPN_SETTINGS');
  }
}

export function createDeviceService(nativeModule: DeviceModule): DeviceService {
  return {
    info: {
      appVersion: Constants.expoConfig?.version ?? UNKNOWN,
      modelName: Device.modelName ?? UNKNOWN,
      androidVersion: Device.osVersion ?? UNKNOWN,
      apiLevel: nativeModule.apiLevel,
    },
    async isWifiDirectSupported() {
      return (
        (await Device.hasPlatformFeatureAsync('android.hardware.wifi')) &&
        (await nativeModule.getRadioState()).isWifiDirectSupported
      );
    },
    getBatteryUsage: () => nativeModule.getBatteryUsage(),
    openSystemSettings,
    async shareText(text) {
      await Share.share({message: text});
    },
  };
}
