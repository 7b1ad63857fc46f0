const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');
const path = require('node:path');

const styling = require('../nativewind.config');

module.exports = withNativeWind(
  {...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)]},
  styling,
);
