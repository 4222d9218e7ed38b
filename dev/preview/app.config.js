const deviceConfig = require('../device/app.config.js');

module.exports = { ...deviceConfig, platforms: ['web'], web: { output: 'single' } };
