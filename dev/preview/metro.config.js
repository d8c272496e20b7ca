const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// In a browser, expo-sqlite is WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
