const { getDefaultConfig } = require('expo/metro-config');
const { extendMetroConfig } = require('./metro.shared');

module.exports = extendMetroConfig(getDefaultConfig(__dirname));
