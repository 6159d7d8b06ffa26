const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push('sql');

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind defaults to 14 on a phone, which would make h-11 38.5 points instead of 44.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
