const { existsSync, readdirSync } = require("node:fs");
const { join } = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const { version } = require("../../package.json");
const { treeShakeEffect } = require("./metro/tree-shake-effect");

const ROOT = join(__dirname, "../..");

const config = getDefaultConfig(__dirname);

// In the browser, expo-sqlite is a WebAssembly module.
config.resolver.assetExts.push("wasm");

// The browser build inlines the app config into a cached module, which would keep an old version.
config.cacheVersion = `panetally-${version}`;

// Evaluates a module at its first use instead of at start. A bare `import "module"` stays eager.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

function listSourceDirectories() {
  const packages = readdirSync(join(ROOT, "packages"))
    .map((name) => join(ROOT, "packages", name, "src"))
    .filter(existsSync);
  return [join(__dirname, "app"), join(__dirname, "src"), ...packages];
}

async function createConfig() {
  // The development server keeps Effect whole, since an edit may import another export.
  if (process.env.NODE_ENV !== "production") return config;
  config.resolver.resolveRequest = await treeShakeEffect({
    sourceDirectories: listSourceDirectories(),
    // Under `node_modules`, which React Compiler skips.
    outputDirectory: join(ROOT, "node_modules/.cache/tree-shaken-effect"),
  });
  return config;
}

module.exports = createConfig();
