const {getDefaultConfig} = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// src/ and node_modules/ are outside this Expo project.
config.watchFolders = [path.resolve(__dirname, '..')];
if (process.env.NODE_ENV === 'production') {
  // With --no-dev, cached modules have the port of an earlier run inlined.
  config.cacheVersion += process.env.EXPO_PUBLIC_CONTROL_PORT ?? '';
}

module.exports = config;
