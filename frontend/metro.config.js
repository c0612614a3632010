const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../node_modules'), path.resolve(__dirname, '../contracts')],
  // Babel inlines the address, so a new one must invalidate the transform cache.
  cacheVersion: `api-url:${process.env.SAANJH_API_URL}`,
});
