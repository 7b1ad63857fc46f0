const {AndroidConfig, withGradleProperties} = require('expo/config-plugins');

/** Android's AsyncStorage stops at 6 MB. The cap reserves no space. */
module.exports = function withStorageCap(config, {megabytes}) {
  return withGradleProperties(config, mod => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return mod;
  });
};
