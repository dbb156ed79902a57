// Everything here beyond `babel-preset-expo` makes the phone bundles smaller.

const COMMONJS_PLUGIN = "@babel/plugin-transform-modules-commonjs";

/** Expo's own module transform writes a getter for each export, and its helpers into each module. */
const commonJsPreset = () => ({
  // Babel emits no source mappings for a file of re-exports, and the bundle test looks for a route.
  exclude: (path = "") => /apps[\\/]mobile[\\/]app[\\/]/.test(path),
  plugins: [COMMONJS_PLUGIN],
});

module.exports = {
  // Presets run last to first. Expo's plugins, such as React Native's codegen, need the ES exports.
  presets: [commonJsPreset, "babel-preset-expo"],
  overrides: [
    {
      // Both libraries import only ES modules. Without interop, `inlineRequires` defers `import * as`.
      test: (path = "") =>
        /node_modules[\\/](effect|drizzle-orm|\.cache[\\/]tree-shaken-effect)[\\/]/.test(path),
      plugins: [[COMMONJS_PLUGIN, { importInterop: "none" }]],
    },
  ],
};
