const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  watchFolders: [path.resolve(__dirname, '../node_modules'), path.resolve(__dirname, '../contracts')],
  // Babel inlines the address, so a new one must invalidate the transform cache.
  cacheVersion: `api-url:${process.env.SAANJH_API_URL}`,
  serializer: {
    // Expo replaces the global fetch with one that needs ReadableStream.
    getPolyfills: (options) => [
      ...defaultConfig.serializer.getPolyfills(options),
      require.resolve('expo/virtual/streams.js'),
    ],
  },
});
