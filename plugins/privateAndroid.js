const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');
const path = require('node:path');

const RULES = 'xml/data_extraction_rules';

const EVERYTHING = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
    domain => ({$: {domain, path: '.'}}),
  ),
};

/**
 * Since Android 12, allowBackup="false" no longer stops a transfer to another
 * device; these rules do. Debug builds allow cleartext again, for Metro.
 */
module.exports = function withPrivateAndroid(config) {
  config = withAndroidManifest(config, mod => {
    Object.assign(
      AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$,
      {
        'android:dataExtractionRules': `@${RULES}`,
        'android:fullBackupContent': 'false',
        'android:usesCleartextTraffic': 'false',
      },
    );
    return mod;
  });
  return withDangerousMod(config, [
    'android',
    async mod => {
      const root = mod.modRequest.platformProjectRoot;
      await XML.writeXMLAsync({
        path: path.join(root, 'app/src/main/res', `${RULES}.xml`),
        xml: {
          'data-extraction-rules': {
            'cloud-backup': EVERYTHING,
            'device-transfer': EVERYTHING,
          },
        },
      });
      return mod;
    },
  ]);
};
