const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The engine's script and data reach phones as assets.
config.resolver.assetExts.push('pack');
// Checkouts share Metro's cache, and a cached DOM component holds its absolute path.
config.cacheVersion = __dirname;

module.exports = config;
