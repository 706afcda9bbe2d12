const { mergeConfig } = require('@react-native/metro-config');
const projectConfig = require('../../metro.config');

// Debug builds request index.bundle. Serve the dev entry point at that URL, so
// that the native projects do not refer to dev/.
module.exports = mergeConfig(projectConfig, {
  server: {
    rewriteRequestUrl: (url) =>
      url.replace(/\/index\.(bundle|map)\b/, '/dev/index.phone.$1'),
  },
});
