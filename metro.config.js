const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());
// The browser's barcode reader is a WebAssembly file that is served with the app.
config.resolver.assetExts.push('wasm');

module.exports = config;
