const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const setManifestElement = require('./setManifestElement');

const METRICS_SERVICE = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** ML Kit has no opt-out from usage metrics, so the service that finds their upload backend is removed. */
module.exports = function withoutMlKitMetrics(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    setManifestElement(application, 'service', {
      $: { 'android:name': METRICS_SERVICE, 'tools:node': 'remove' },
    });
    return modConfig;
  });
};
