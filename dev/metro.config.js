const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const phoneConfig = require('../metro.config');
const { runScript } = require('../scripts/runScript');

runScript('buildIosWidgetRuntime.ts');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = phoneConfig.resolver.blockList;
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
// SQLite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
