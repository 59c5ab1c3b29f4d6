const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The character maps that pdf.js needs for Chinese.
config.resolver.assetExts.push('bcmap');
// Metro would take core-js's module es.iterator.zip for an archive.
config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== 'zip');

module.exports = config;
