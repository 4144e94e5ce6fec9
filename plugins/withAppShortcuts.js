const fs = require('node:fs');
const path = require('node:path');

const { IOSConfig, withPlugins } = require('expo/config-plugins');

const SOURCE_FILE_NAMES = ['CaptureIntents.swift', 'MilepennyShortcuts.swift'];

/** Adds the Siri shortcuts and their intents to the app target. */
module.exports = function withAppShortcuts(config) {
  const plugins = SOURCE_FILE_NAMES.map((fileName) => [
    IOSConfig.XcodeProjectFile.withBuildSourceFile,
    {
      filePath: fileName,
      contents: fs.readFileSync(path.join(__dirname, 'native/ios', fileName), 'utf8'),
      overwrite: true,
    },
  ]);
  return withPlugins(config, plugins);
};
