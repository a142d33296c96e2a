const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo watches only the workspaces, so an edit to the app itself would never reach the preview.
config.watchFolders.push(
  ...['app', 'assets', 'src'].map((directory) => path.resolve(__dirname, '..', directory)),
);

module.exports = config;
