const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const productionConfig = require('../metro.config.js');

/** The production configuration for an entry directory that imports from the repository root. */
module.exports = function createMetroConfig(entryDirectory) {
  const config = getDefaultConfig(entryDirectory);
  config.watchFolders = [path.resolve(__dirname, '..')];
  config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
  return config;
};
