const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build carries its QR reader, which would otherwise be fetched from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
