const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

/** Without this service, the datatransport runtime drops the usage metrics that ML Kit would upload. */
const METRICS_UPLOAD_SERVICE = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** expo-camera declares this entry, which makes Play services download a barcode module that the app does not use. */
const MODULE_DOWNLOAD_METADATA = 'com.google.mlkit.vision.DEPENDENCIES';

/** Returns `entries` with an instruction for the manifest merger to remove the entry named `name`. */
function markForRemoval(entries = [], name) {
  return [
    ...entries.filter((entry) => entry.$['android:name'] !== name),
    { $: { 'android:name': name, 'tools:node': 'remove' } },
  ];
}

function withoutMlKitTraffic(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = markForRemoval(application.service, METRICS_UPLOAD_SERVICE);
    application['meta-data'] = markForRemoval(application['meta-data'], MODULE_DOWNLOAD_METADATA);
    return manifestConfig;
  });
}

/** expo-notifications always adds the push entitlement; the app schedules local notifications only. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

/** Must be first in `plugins`: mods run in reverse order of registration. */
module.exports = function withoutRemoteServices(config) {
  return withoutPushEntitlement(withoutMlKitTraffic(config));
};
