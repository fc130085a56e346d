const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [dirname(__dirname)];
config.resolver.assetExts.push('wasm');

module.exports = config;
