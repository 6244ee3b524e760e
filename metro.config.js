const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// @domain modules must resolve big.js, stdnum and extenso from the app's node_modules.
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]node_modules[\\/]/].flat();

module.exports = config;
