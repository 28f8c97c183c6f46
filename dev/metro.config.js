const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// The page is UTF-8. Escaping Cyrillic as \uXXXX would triple the size of the content in the bundle.
config.transformer.minifierConfig.output.ascii_only = false;
// Metro's cache key ignores inlined environment variables.
config.cacheVersion += process.env.EXPO_PUBLIC_PREVIEW_CONTENT ?? '';

module.exports = withNativeWind(config, {
  input: '../global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
