const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// npm workspaces hoist every dependency to the repository root.
const HOISTED_MODULES_PATH = '../../node_modules';

// Matches the URL of a hoisted image, before or after an HTTP client has collapsed its "../".
const HOISTED_IMAGE_URL = /^(?:\/assets\/\.\.\/\.\.)?\/node_modules(?=\/[^?]+\.png\?)/;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, HOISTED_MODULES_PATH)],
  server: {
    // Metro accepts "../" only in `unstable_path`. Setting `transformer.publicPath` instead would
    // also put the "?" into the image paths of an iOS release build.
    rewriteRequestUrl: url =>
      url.replace(HOISTED_IMAGE_URL, `/assets/?unstable_path=${HOISTED_MODULES_PATH}`),
  },
});
