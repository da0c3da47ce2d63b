import {type ConfigPlugin, withAppBuildGradle} from 'expo/config-plugins';

const APPLY_STATEMENT = "apply from: '../../plugins/releaseSigning.gradle'";

/** The Expo template signs a release with its public debug key. */
const withReleaseSigning: ConfigPlugin = config =>
  withAppBuildGradle(config, modConfig => {
    if (!modConfig.modResults.contents.includes(APPLY_STATEMENT)) {
      modConfig.modResults.contents += `\n${APPLY_STATEMENT}\n`;
    }
    return modConfig;
  });

export default withReleaseSigning;
