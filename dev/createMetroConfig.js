const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Expo's default configuration for an entry directory that imports from the repository root. */
module.exports = function createMetroConfig(entryDirectory) {
  const config = getDefaultConfig(entryDirectory);
  config.watchFolders = [path.resolve(__dirname, '..')];
  return config;
};
