import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
} from 'expo/config-plugins';

const FIREBASE_COMPONENTS = {
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
  receiver: ['com.google.firebase.iid.FirebaseInstanceIdReceiver'],
  service: [
    'com.google.firebase.messaging.FirebaseMessagingService',
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  ],
};

type Component = {$: Record<string, string>};

/**
 * expo-notifications links Firebase Messaging, and the app uses that package
 * only for the notification permission. Without these components, Firebase is
 * never initialised and cannot receive a message.
 */
const withInertFirebase: ConfigPlugin = config =>
  withAndroidManifest(config, modConfig => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(
      modConfig.modResults,
    );
    const application: Record<string, unknown> =
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

    for (const [tag, names] of Object.entries(FIREBASE_COMPONENTS)) {
      const components = (application[tag] ?? []) as Component[];
      application[tag] = [
        ...components.filter(({$}) => !names.includes($['android:name'] ?? '')),
        ...names.map(name => ({
          $: {'android:name': name, 'tools:node': 'remove'},
        })),
      ];
    }
    return modConfig;
  });

export default withInertFirebase;
