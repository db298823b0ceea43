import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { withAndroidFiles } from './native-files';

/**
 * Records go with Android's backup and transfer. Shared preferences do not, since they hold the token,
 * the install's id and the titles of scheduled reminders; nor does the cache, which holds symptoms.
 */
const withBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withAndroidFiles(config, ['backup_rules.xml', 'data_extraction_rules.xml']), (manifest) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return manifest;
  });

export default withBackupRules;
