import { join } from "node:path";

import babelJest from "babel-jest";
import { expect, test } from "vitest";

import { scratchFolder } from "../../../../test/lib/scratch";
import { createTransformer } from "../lib/jest/transformer";

const MOBILE = join(import.meta.dirname, "../..");
const SOURCE_PATH = join(MOBILE, "src/example.js");
const BABEL_OPTIONS = {
  presets: ["babel-preset-expo"],
  caller: { name: "metro", bundler: "jest", engine: "hermes", platform: "android" },
};

const config = { cwd: MOBILE, rootDir: MOBILE, cacheDirectory: scratchFolder() };

test.each(["process.env.EXPO_OS", "Platform.OS", "Platform.select({ ios: 1, android: 2 })"])(
  "%s compiles for Android as it does without the shared cache",
  (expression) => {
    const source = `module.exports = ${expression};`;
    const expected = babelJest
      .createTransformer(BABEL_OPTIONS)
      .process(source, SOURCE_PATH, { config });

    const actual = createTransformer(BABEL_OPTIONS).process(source, SOURCE_PATH, { config });

    expect(actual.code).toBe(expected.code);
  },
);
