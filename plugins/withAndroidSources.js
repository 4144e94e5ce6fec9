const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** The package that the sources name. It is replaced with `android.package`. */
const SOURCE_PACKAGE = 'com.milepenny.app';

async function copySources(sourceDirectory, outputDirectory, packageName) {
  for (const relativePath of await fs.readdir(sourceDirectory, { recursive: true })) {
    const extension = path.extname(relativePath);
    if (!['.kt', '.xml'].includes(extension)) continue;
    const outputPath =
      extension === '.kt'
        ? path.join(outputDirectory, 'java', ...packageName.split('.'), path.basename(relativePath))
        : path.join(outputDirectory, relativePath);
    const source = await fs.readFile(path.join(sourceDirectory, relativePath), 'utf8');
    await fs.mkdir(path.dirname(outputPath), { recursive: true });
    await fs.writeFile(outputPath, source.replaceAll(SOURCE_PACKAGE, packageName));
  }
}

/** Copies the Kotlin sources and resources in native/android/`directoryName` into the app module. */
module.exports = function withAndroidSources(config, directoryName) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await copySources(
        path.join(__dirname, 'native/android', directoryName),
        path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main'),
        modConfig.android.package,
      );
      return modConfig;
    },
  ]);
};
