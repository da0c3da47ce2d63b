import {hasPlatformFeatureAsync} from 'expo-device';
import {Linking, Share} from 'react-native';

import {createDeviceService} from 'src/services/android/createDeviceService';

jest.mock('expo-device', () => ({
  modelName: 'Pixel 8',
  osVersion: '15',
  hasPlatformFeatureAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  expoConfig: {version: '1.2.3', android: {package: 'app.tetherline'}},
}));

function createDevice(isWifiDirectSupported = true) {
  return createDeviceService({
    apiLevel: 35,
    getBatteryUsage: async () => 'optimized',
    getRadioState: async () => ({
      isWifiDirectSupported,
      isWifiEnabled: false,
      isLocationEnabled: false,
      is5GhzSupported: false,
    }),
  });
}

beforeEach(() => jest.clearAllMocks());

test('describes the phone and the app', () => {
  expect(createDevice().info).toEqual({
    appVersion: '1.2.3',
    modelName: 'Pixel 8',
    androidVersion: '15',
    apiLevel: 35,
  });
});

test.each([
  {hasWifi: true, hasWifiDirect: true, expected: true},
  {hasWifi: true, hasWifiDirect: false, expected: false},
  {hasWifi: false, hasWifiDirect: true, expected: false},
])(
  'reports support as $expected with Wi-Fi: $hasWifi, Wi-Fi Direct: $hasWifiDirect',
  async ({hasWifi, hasWifiDirect, expected}) => {
    jest.mocked(hasPlatformFeatureAsync).mockResolvedValue(hasWifi);
    const device = createDevice(hasWifiDirect);
    expect(await device.isWifiDirectSupported()).toBe(expected);
  },
);

test.each(['app', 'battery'] as const)(
  "opens the app's system page for %s",
  async page => {
    await createDevice().openSystemSettings(page);
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  },
);

test.each([
  ['wifi', 'android.settings.WIFI_SETTINGS'],
  ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ['network', 'android.settings.WIRELESS_SETTINGS'],
  ['vpn', 'android.settings.VPN_SETTINGS'],
] as const)('opens the %s settings', async (page, expectedAction) => {
  await createDevice().openSystemSettings(page);
  expect(Linking.sendIntent).toHaveBeenCalledWith(expectedAction);
});

test('opens the notification settings of this app', async () => {
  await createDevice().openSystemSettings('notifications');
  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.APP_NOTIFICATION_SETTINGS',
    [{key: 'android.provider.extra.APP_PACKAGE', value: 'app.tetherline'}],
  );
});

test('offers text to other apps', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({action: 'sharedAction'});
  await createDevice().shareText('report');
  expect(share).toHaveBeenCalledWith({message: 'report'});
});
