const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const babelConfigText = fs.readFileSync(path.join(__dirname, 'babel.config.js'), 'utf8');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../node_modules'), path.resolve(__dirname, '../contracts')],
  // Metro's cache key covers neither the Babel config nor the address that Babel inlines.
  cacheVersion: `${process.env.SAANJH_API_URL}\n${babelConfigText}`,
});
