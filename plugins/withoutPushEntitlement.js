const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-widgets adds `aps-environment` even when its push notifications are disabled. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
