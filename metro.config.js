const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The character maps that pdf.js needs for Chinese.
config.resolver.assetExts.push('bcmap');

module.exports = config;
