const { mergeConfig } = require("@react-native/metro-config");
const releaseConfig = require("../../app/metro.config.cjs");

module.exports = mergeConfig(releaseConfig, {
  // Debug builds request index.js from the project root, which makes this directory's the entry.
  projectRoot: __dirname,
  server: {
    // A lazy bundle fetches each `import()` by its path from the project root, and a URL
    // drops the "../" that leads to app/. One whole bundle, as in a release, needs no fetch.
    rewriteRequestUrl: (url) => url.replace("lazy=true", "lazy=false"),
  },
});
