const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// `inlineRequires` evaluates a module on first use. Without it, every launch evaluates pdf-lib.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
