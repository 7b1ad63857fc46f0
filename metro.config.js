const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');

const styling = require('./nativewind.config');

module.exports = withNativeWind(getDefaultConfig(__dirname), styling);
