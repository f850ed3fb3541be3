const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

/** Without this service, the datatransport runtime drops the usage metrics that ML Kit would upload. */
const METRICS_UPLOAD_SERVICE = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

function withoutMetricsUpload(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = [
      ...(application.service ?? []).filter(
        (service) => service.$['android:name'] !== METRICS_UPLOAD_SERVICE,
      ),
      { $: { 'android:name': METRICS_UPLOAD_SERVICE, 'tools:node': 'remove' } },
    ];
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
  return withoutPushEntitlement(withoutMetricsUpload(config));
};
