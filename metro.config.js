const { getDefaultConfig } = require('expo/metro-config');
const { runScript } = require('./scripts/runScript');

runScript('buildIosWidgets.ts');

const config = getDefaultConfig(__dirname);

// Paper pulls in the whole 1.3 MB icon font when it can find it. The app hands it a subset.
config.resolver.blockList = [
  config.resolver.blockList,
  /@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/,
].flat();

config.transformer.getTransformOptions = async () => ({
  transform: {
    // React Native's default. Expo's import transform adds a getter per export: 250 kB of bytecode.
    experimentalImportSupport: false,
    // Evaluates each module on first use, so that start-up skips the screens it does not show.
    inlineRequires: true,
  },
});

module.exports = config;
