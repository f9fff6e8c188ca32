const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The district tables are assets, so that they stay out of the JavaScript bundle.
config.resolver.assetExts.push('txt');

module.exports = config;
