// babel-jest behind a cache that all workers and both platforms share. Jest's own cache is separate
// for each platform, and on a first run its workers compile the same files at the same time.
const { join } = require("node:path");

const babelJest = require("babel-jest");

const { computeOnce } = require("./compute-once");

function createTransformer(babelOptions) {
  const platformTransformer = babelJest.createTransformer(babelOptions);
  const sharedTransformer = babelJest.createTransformer({
    ...babelOptions,
    caller: { ...babelOptions.caller, platform: "ios" },
  });

  return {
    canInstrument: true,
    getCacheKey: platformTransformer.getCacheKey,
    process(source, sourcePath, options) {
      // Outside a release build, the phones' output differs only in `process.env.EXPO_OS`.
      const transformer = source.includes("EXPO_OS") ? platformTransformer : sharedTransformer;
      const key = transformer.getCacheKey(source, sourcePath, { ...options, configString: "" });
      const resultPath = join(options.config.cacheDirectory, "shared-transforms", `${key}.json`);
      return computeOnce(resultPath, () => transformer.process(source, sourcePath, options));
    },
  };
}

module.exports = { createTransformer };
