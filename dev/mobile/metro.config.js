const { extendMetroConfig } = require('@miyar/mobile/metro.shared');
const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

// NativeWind puts this path into Metro's cache key. As a module name, it is the same in every
// checkout, so all of them share one cache.
config.transformerPath = path.relative(
  path.join(__dirname, '../../node_modules'),
  config.transformerPath
);

module.exports = extendMetroConfig(config);
