const {withEntitlementsPlist, withInfoPlist} = require('expo/config-plugins');

/**
 * expo-notifications claims push and expo-task-manager background fetch, and
 * Inkmile uses neither. Listed first in app.json, so that it runs after them.
 */
module.exports = function withNoUnusedCapabilities(config) {
  config = withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(config, mod => {
    const plist = mod.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes.filter(
      mode => mode !== 'fetch',
    );
    return mod;
  });
};
