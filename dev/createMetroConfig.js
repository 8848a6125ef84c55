const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

/** Returns Expo's default configuration, watching the whole repository instead of `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  return { ...getDefaultConfig(projectRoot), watchFolders: [path.dirname(__dirname)] };
};
