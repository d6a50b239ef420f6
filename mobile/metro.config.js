const { getDefaultConfig } = require('expo/metro-config');
const { buildMapPage } = require('./scripts/buildMapPage');

// Every way of bundling the app loads this file, native release builds included.
buildMapPage();

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

module.exports = config;
