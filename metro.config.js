const { getDefaultConfig } = require('expo/metro-config');
const { runScript } = require('./scripts/runScript');

runScript('buildIosWidgets.ts');

const config = getDefaultConfig(__dirname);

// Paper pulls in the whole 1.3 MB icon font when it can find it. The app hands it a subset.
config.resolver.blockList = [
  config.resolver.blockList,
  /@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/,
].flat();

// Evaluates each module on first use, so that start-up skips the screens it does not show.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
