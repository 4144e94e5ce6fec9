const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Reminders are local, so the app needs no push entitlement. Mods run in reverse order of registration:
 * this plugin is listed first in order to run after expo-notifications adds the entitlement.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
