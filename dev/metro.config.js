const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// The app's source and its dependencies lie in the parent directory.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
