const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The base map's tile archive and glyph files
config.resolver.assetExts.push("pmtiles", "pbf");

module.exports = config;
