const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's sources and packages are outside this project root.
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = [
  config.resolver.blockList,
  /[/\\]\.(venv|cache)[/\\]/,
].flat();

module.exports = config;
