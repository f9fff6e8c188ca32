// Expo transpiles only the config file that it loads, not the TypeScript that the file imports.
require('tsx/cjs');

const releaseConfig = require('../app.config.ts').default;

module.exports = { ...releaseConfig, platforms: [...releaseConfig.platforms, 'web'] };
