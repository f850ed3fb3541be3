const { withEntitlementsPlist } = require('expo/config-plugins');

/** `CKContainer.default()` opens the container `iCloud.<bundle identifier>`, and crashes without these entitlements. */
module.exports = function withICloud(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    Object.assign(entitlementsConfig.modResults, {
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.developer.icloud-container-identifiers': [`iCloud.${config.ios.bundleIdentifier}`],
      // The export of an ad hoc build fails without an environment, and accepts only this one.
      'com.apple.developer.icloud-container-environment': 'Production',
    });
    return entitlementsConfig;
  });
};
