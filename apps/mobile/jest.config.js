const { getAndroidPreset, getIOSPreset } = require("jest-expo/config");

const SOURCE = "\\.[jt]sx?$";

// These test business flows and no platform difference. iOS is the stricter run: its engine has fewer Intl functions.
const IOS_ONLY_TESTS = "/(accounting|cutting|double-tap|payments)\\.test\\.ts$";

/** Compiles as Metro does: React Compiler on the project's own code, and on no library. */
function project({ watchPlugins: _, ...preset }) {
  const { [SOURCE]: script, ...assets } = preset.transform;
  const babel = (caller, { hasLazyImports }) => [
    "<rootDir>/test/lib/jest/transformer.js",
    {
      hasLazyImports,
      caller: { ...script[1].caller, engine: "hermes", ...caller },
    },
  ];
  return {
    ...preset,
    // Metro takes this build through the library's `browser` field.
    moduleNameMapper: { ...preset.moduleNameMapper, "^jszip$": "jszip/dist/jszip.min.js" },
    resolver: "<rootDir>/test/phone/lib/resolver.js",
    roots: ["<rootDir>/test/phone"],
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    transform: {
      [`node_modules/.*${SOURCE}`]: babel({ isNodeModule: true }, { hasLazyImports: true }),
      // After a launch has reset the modules, a lazy import would load a second copy of a stand-in.
      [`/test/phone/.*${SOURCE}`]: babel({}, { hasLazyImports: false }),
      [SOURCE]: babel({ supportsReactCompiler: true }, { hasLazyImports: true }),
      ...assets,
    },
    transformIgnorePatterns: [
      "/node_modules/(?!@?react-native|@?expo|standard-navigation|@gorhom|@shopify|@formatjs|@hugeicons|react-freeze|nanoid|effect|drizzle-orm|n2words|country-to-currency)",
    ],
  };
}

module.exports = {
  projects: [
    project(getIOSPreset()),
    { ...project(getAndroidPreset()), testPathIgnorePatterns: [IOS_ONLY_TESTS] },
  ],
  // The first launch compiles the whole app.
  testTimeout: 20 * 60_000,
  // A worker's caches take about 800 MB, and refilling them costs as much as two tests.
  workerIdleMemoryLimit: "2GB",
};
