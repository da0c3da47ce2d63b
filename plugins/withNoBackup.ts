import {
  AndroidConfig,
  type ConfigPlugin,
  XML,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';
import path from 'node:path';

const RULES_NAME = 'data_extraction_rules';

// Excluding `root` does not exclude the other domains.
const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const withRulesFile: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async modConfig => {
      const resourceDirectory =
        await AndroidConfig.Paths.getResourceFolderAsync(
          modConfig.modRequest.projectRoot,
        );
      const exclude = STORAGE_DOMAINS.map(domain => ({$: {domain, path: '.'}}));
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, 'xml', `${RULES_NAME}.xml`),
        xml: {
          'data-extraction-rules': {
            'cloud-backup': {exclude},
            'device-transfer': {exclude},
          },
        },
      });
      return modConfig;
    },
  ]);

/** From Android 12, `allowBackup: false` no longer prevents device transfer. */
const withNoBackup: ConfigPlugin = config =>
  withAndroidManifest(withRulesFile(config), modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application.$['android:fullBackupContent'] = 'false';
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return modConfig;
  });

export default withNoBackup;
