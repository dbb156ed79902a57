const resolveWorklets = require("react-native-worklets/jest/resolver");

/** Like Metro, prefers the entry that a library names for React Native. */
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    packageFilter: (manifest) =>
      typeof manifest["react-native"] === "string"
        ? { ...manifest, main: manifest["react-native"] }
        : manifest,
  });
