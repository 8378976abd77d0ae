const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Workspaces keep packages at the repository's root.
  watchFolders: [join(__dirname, '../../node_modules'), join(__dirname, '../core')],
});
