const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { BUNDLED_SETTING_NAMES } = require('./scripts/bundledSettingNames');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm workspaces put @farol/core and node_modules in the repository root.
  watchFolders: [path.resolve(__dirname, '..')],
  // Metro's cache key ignores the environment, so it would serve outdated inlined values.
  cacheVersion: BUNDLED_SETTING_NAMES.map(name => process.env[name]).join(),
});
