const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The engine's script and data reach phones as assets.
config.resolver.assetExts.push('pack');

module.exports = config;
