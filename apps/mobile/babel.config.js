// Everything here beyond `babel-preset-expo` makes the phone bundles smaller.
const { readFileSync } = require("node:fs");

const COMMONJS_PLUGIN = "@babel/plugin-transform-modules-commonjs";

/** Expo's own module transform writes a getter for each export, and its helpers into each module. */
const commonJsPreset = () => ({
  // Babel emits no source mappings for a file of re-exports, and the bundle test looks for a route.
  exclude: (path = "") => /apps[\\/]mobile[\\/]app[\\/]/.test(path),
  plugins: [COMMONJS_PLUGIN],
});

const isServiceWithGenerators = (path = "") =>
  /packages[\\/]services[\\/]src[\\/]/.test(path) && readFileSync(path, "utf8").includes("yield*");

/** Hermes expands each `yield*` to about 400 bytes of bytecode. Regenerator calls a shared helper. */
const generatorsPreset = () => ({
  overrides: [
    {
      test: isServiceWithGenerators,
      plugins: [
        // Regenerator rejects or miscompiles this syntax around a `yield`, so all of it is required.
        "@babel/plugin-transform-logical-assignment-operators",
        "@babel/plugin-transform-nullish-coalescing-operator",
        "@babel/plugin-transform-optional-chaining",
        "@babel/plugin-transform-object-rest-spread",
        "@babel/plugin-transform-for-of",
        "@babel/plugin-transform-spread",
        "@babel/plugin-transform-destructuring",
        "@babel/plugin-transform-block-scoping",
        ["@babel/plugin-transform-regenerator", { async: false, asyncGenerators: false }],
      ],
    },
  ],
});

module.exports = {
  // Presets run last to first. Expo's plugins, such as React Native's codegen, need the ES exports.
  presets: [commonJsPreset, generatorsPreset, "babel-preset-expo"],
  overrides: [
    {
      // Both libraries import only ES modules. Without interop, `inlineRequires` defers `import * as`.
      test: (path = "") => /node_modules[\\/](effect|drizzle-orm)[\\/]/.test(path),
      plugins: [[COMMONJS_PLUGIN, { importInterop: "none" }]],
    },
  ],
};
