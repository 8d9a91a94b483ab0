const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const { routePdfRequests } = require('./server/routePdfRequests');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = routePdfRequests;

module.exports = config;
