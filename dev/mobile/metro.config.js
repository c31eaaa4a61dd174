const { extendMetroConfig } = require('@miyar/mobile/metro.shared');
const { getDefaultConfig } = require('expo/metro-config');

module.exports = extendMetroConfig(getDefaultConfig(__dirname));
