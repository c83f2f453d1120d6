const { getDefaultConfig } = require("expo/metro-config");
const { version } = require("./package.json");

const config = getDefaultConfig(__dirname);

// A module is evaluated when it is first used, so a launch pays only for what it shows.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The web build has the app's version compiled in, which Metro's cache would otherwise keep.
config.cacheVersion = version;

module.exports = config;
