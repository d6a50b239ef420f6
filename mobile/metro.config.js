const { getDefaultConfig } = require('expo/metro-config');
const { buildMapPage } = require('./scripts/buildMapPage');
const { writeRouteNames } = require('./scripts/writeRouteNames');

// Every way of bundling the app loads this file, native release builds included.
buildMapPage();
writeRouteNames();

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// A module runs when one of its exports is first used, so the start skips what its screen does not need.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
