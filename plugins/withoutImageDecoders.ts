import {
  AndroidConfig,
  type ConfigPlugin,
  withGradleProperties,
} from 'expo/config-plugins';

/** The app shows no GIF or WebP image, and each decoder is a native library. */
const withoutImageDecoders: ConfigPlugin = config =>
  withGradleProperties(config, modConfig => {
    for (const name of ['expo.gif.enabled', 'expo.webp.enabled']) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        modConfig.modResults,
        name,
        'false',
      );
    }
    return modConfig;
  });

export default withoutImageDecoders;
