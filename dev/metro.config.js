const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const phoneConfig = require('../metro.config');
const { runScript } = require('../scripts/runScript');

runScript('buildIosWidgetRuntime.ts');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = phoneConfig.resolver.blockList;
// React Native Web is loaded through default imports, which only Expo's import transform defers.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// SQLite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
