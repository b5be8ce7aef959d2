const { getDefaultConfig } = require('expo/metro-config');
const { runScript } = require('./scripts/runScript');

runScript('buildIosWidgets.ts');

const config = getDefaultConfig(__dirname);

// Paper pulls in the whole 1.3 MB icon font when it can find it. The app hands it a subset.
config.resolver.blockList = [
  config.resolver.blockList,
  /@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/,
].flat();

module.exports = config;
