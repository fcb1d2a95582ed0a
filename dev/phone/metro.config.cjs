const { mergeConfig } = require("@react-native/metro-config");
const releaseConfig = require("../../app/metro.config.cjs");

// Debug builds request index.js from the project root, which makes this directory's the entry.
module.exports = mergeConfig(releaseConfig, { projectRoot: __dirname });
