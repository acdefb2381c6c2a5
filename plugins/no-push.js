/**
 * Removes the push entitlement that expo-notifications adds: every notification here is local.
 * Mods run last to first, so this must be listed before that plugin.
 */
const { withEntitlementsPlist } = require('expo/config-plugins');

module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
