const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// The address is written into the bundle, so one cached under another address must not be reused.
config.cacheVersion = process.env.EXPO_PUBLIC_SCRYFALL_URL ?? 'samples';

module.exports = withNativeWind(config, { input: './src/global.css', inlineRem: 16 });
