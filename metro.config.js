const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite's web build is WebAssembly, and the chart's base tiles come in packs.
config.resolver.assetExts.push('wasm', 'pack');

module.exports = config;
