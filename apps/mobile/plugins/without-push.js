const { withEntitlementsPlist } = require("expo/config-plugins");

/** Notifications are local, and a free Apple account cannot sign the push entitlement. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
