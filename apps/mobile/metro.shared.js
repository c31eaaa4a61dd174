const { withNativeWind } = require('nativewind/metro');

/** Applies the Metro settings that the production entry and the dev entry share. */
function extendMetroConfig(config) {
  config.resolver.assetExts.push('onnx');
  return withNativeWind(config, {
    input: require.resolve('./global.css'),
    configPath: 'tailwind.config.ts',
    // NativeWind's default of 14 would shrink every spacing class on the phone.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { extendMetroConfig };
