const path = require("node:path");
const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The workspace root holds domain/ and the hoisted packages.
  watchFolders: [path.resolve(__dirname, "..")],
});
