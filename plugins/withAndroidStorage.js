const fs = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

const DATABASE_SIZE_MB = 64;

// Android's backup stops altogether above 25 MB, so it takes the books and leaves out the receipt images.
// The rules that expo-secure-store would install include only shared preferences, not the books.
const BACKUP_CONTENT = '<include domain="database" path="." />';

const XML_RESOURCES = {
  backup_rules: `<full-backup-content>${BACKUP_CONTENT}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${BACKUP_CONTENT}</cloud-backup>
  <device-transfer>${BACKUP_CONTENT}<include domain="file" path="receipts" /></device-transfer>
</data-extraction-rules>`,
};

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

function withBackupRuleFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(directory, { recursive: true });
      for (const [name, xml] of Object.entries(XML_RESOURCES)) {
        await fs.writeFile(
          path.join(directory, `${name}.xml`),
          `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
        );
      }
      return modConfig;
    },
  ]);
}

function withBackupAttributes(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

module.exports = function withAndroidStorage(config) {
  return withPlugins(config, [withDatabaseSize, withBackupRuleFiles, withBackupAttributes]);
};
