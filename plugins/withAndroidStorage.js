const {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

const withAndroidSources = require('./withAndroidSources');

const DATABASE_SIZE_MB = 64;

/** AsyncStorage's database is limited to 6 MB by default. */
function withDatabaseSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
}

/** The rules that expo-secure-store would install include only shared preferences, not the books. */
function withBackupAttributes(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

module.exports = function withAndroidStorage(config) {
  return withPlugins(config, [withDatabaseSize, [withAndroidSources, 'backup'], withBackupAttributes]);
};
