const { getDefaultConfig } = require("expo/metro-config");

const { version } = require("../../package.json");

const config = getDefaultConfig(__dirname);

// In the browser, expo-sqlite is a WebAssembly module.
config.resolver.assetExts.push("wasm");

// The browser build inlines the app config into a cached module, which would keep an old version.
config.cacheVersion = `panetally-${version}`;

// Evaluates a module at its first use instead of at start. A bare `import "module"` stays eager.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
