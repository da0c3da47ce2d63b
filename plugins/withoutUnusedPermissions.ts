import {AndroidConfig, type ConfigPlugin} from 'expo/config-plugins';

// The permissions that the app uses are in the manifest of modules/sharing.
// DETECT_SCREEN_CAPTURE also stays: expo-screen-capture needs it at launch.
const UNUSED_PERMISSIONS = [
  // The Expo template, expo-file-system and expo-screen-capture
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',

  // react-native-keychain, for entries that need authentication
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',

  // expo-notifications, with Firebase Messaging and expo-application
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',

  // ShortcutBadger, a dependency of expo-notifications
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const withoutUnusedPermissions: ConfigPlugin = config =>
  AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS);

export default withoutUnusedPermissions;
