// babel-jest behind a cache that all workers and both platforms share. Jest's own cache is separate
// for each platform, and on a first run its workers compile the same files at the same time.
const { join } = require("node:path");

const createCacheKeyFunction = require("@jest/create-cache-key-function").default;
const babelJest = require("babel-jest");

const { computeOnce } = require("./compute-once");

const MOBILE = join(__dirname, "../../..");
const CACHE_KEY_FILES = [
  __filename,
  join(MOBILE, "babel.config.js"),
  join(MOBILE, "../../bun.lock"),
];

function createBabelTransformer(caller, hasLazyImports) {
  const presetOptions = hasLazyImports ? { lazyImports: () => true } : {};
  return {
    process: babelJest.createTransformer({
      caller,
      presets: [["babel-preset-expo", presetOptions]],
    }).process,
    // babel-jest's own function loads the Babel configuration for each file.
    getCacheKey: createCacheKeyFunction(CACHE_KEY_FILES, [
      MOBILE,
      JSON.stringify({ caller, hasLazyImports }),
    ]),
  };
}

/** With `hasLazyImports`, a module is evaluated at its first use, as with Metro's `inlineRequires`. */
function createTransformer({ caller, hasLazyImports = false }) {
  const platformTransformer = createBabelTransformer(caller, hasLazyImports);
  const sharedTransformer = createBabelTransformer({ ...caller, platform: "ios" }, hasLazyImports);

  return {
    canInstrument: true,
    getCacheKey: platformTransformer.getCacheKey,
    process(source, sourcePath, options) {
      // Outside a release build, the phones' output differs only in `process.env.EXPO_OS`.
      const transformer = source.includes("EXPO_OS") ? platformTransformer : sharedTransformer;
      const key = transformer.getCacheKey(source, sourcePath, options);
      const resultPath = join(options.config.cacheDirectory, "shared-transforms", `${key}.json`);
      return computeOnce(resultPath, () => transformer.process(source, sourcePath, options));
    },
  };
}

module.exports = { createTransformer };
