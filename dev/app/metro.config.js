const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../../mobile/metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = appConfig.resolver.assetExts;
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
