const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const setManifestElement = require('./setManifestElement');

/** expo-image-picker refuses to open the camera below API 29 without WRITE_EXTERNAL_STORAGE. */
module.exports = function withLegacyCameraPermission(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    setManifestElement(modConfig.modResults.manifest, 'uses-permission', {
      $: {
        'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
        'android:maxSdkVersion': '28',
        'tools:replace': 'android:maxSdkVersion',
      },
    });
    return modConfig;
  });
};
