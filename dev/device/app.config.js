const { expo } = require('../../app.json');

// Icons and native plugins belong to the development build, which is made from the root.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  platforms: expo.platforms,
  experiments: expo.experiments,
  plugins: expo.plugins.filter(([pluginName]) => pluginName === 'expo-router'),
};
