const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

function removeBackgroundFetch(config) {
  config.modResults.UIBackgroundModes = config.modResults.UIBackgroundModes.filter(
    (mode) => mode !== 'fetch',
  );
  return config;
}

function removeRemotePush(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/** A config plugin that drops what expo-task-manager and expo-notifications add unconditionally. */
module.exports = function withoutUnusedCapabilities(config) {
  return withEntitlementsPlist(withInfoPlist(config, removeBackgroundFetch), removeRemotePush);
};
