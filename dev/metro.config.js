const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// With lazy bundling, `import()` of a file outside this directory returns 404.
process.env.EXPO_NO_METRO_LAZY = '1';

const repositoryDirectory = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryDirectory];
config.resolver.nodeModulesPaths = [path.join(repositoryDirectory, 'node_modules')];
config.resolver.assetExts.push('txt');

module.exports = config;
