const os = require('node:os');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Without this, Fast Refresh ignores edits in ../src.
config.watchFolders = [path.resolve(__dirname, '..')];
// The default is one worker on two cores.
config.maxWorkers = os.availableParallelism();

module.exports = config;
