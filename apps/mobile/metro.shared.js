const { withNativeWind } = require('nativewind/metro');

/** Applies the Metro settings that the production entry and the dev entry share. */
function extendMetroConfig(config) {
  config.resolver.assetExts.push('onnx');
  // Inline requires evaluate a module at its first use, which keeps the OCR and the chip reader
  // out of startup.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: require.resolve('./global.css'),
    configPath: 'tailwind.config.ts',
    // NativeWind's default of 14 would shrink every spacing class on the phone.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { extendMetroConfig };
