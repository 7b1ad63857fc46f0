const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // NativeWind's default of 14 would shrink a 44 px target to 38.5 on phones.
  inlineRem: 16,
});
