import { readFileSync } from "node:fs";
import { join } from "node:path";

import { beforeAll, describe, expect, test } from "vitest";

import { MOBILE } from "../../scripts/lib/shell.js";
import { outputOf, scratchFolder } from "../lib/scratch";

const HERMES_MAGIC = 0x1f1903c103bc1fc6n;
const LIMIT_BYTES = 10_000_000;

const output = scratchFolder();
const read = (path: string) => readFileSync(join(output, path));
const readJson = (path: string) => JSON.parse(read(path).toString());

// As in both release builds, the debug tables go to a source map and not into the bytecode.
// Other steps fill the remaining cores, and each further worker would warm up Babel again.
beforeAll(async () => {
  await outputOf(
    `expo export -p android -p ios --source-maps --max-workers 2 --output-dir "${output}"`,
    MOBILE,
  );
});

test("each native module is linked once, at a version that fits", async () => {
  const verdict = await outputOf("expo-modules-autolinking verify", MOBILE);
  expect(verdict).toContain("Everything is fine");
});

describe.each(["android", "ios"])("the %s bundle", (platform) => {
  const bundle = () => readJson("metadata.json").fileMetadata[platform].bundle;

  test("is Hermes bytecode under 10 MB", () => {
    const bytecode = read(bundle());
    expect(bytecode.readBigUInt64LE()).toBe(HERMES_MAGIC);
    expect(bytecode.length).toBeLessThan(LIMIT_BYTES);
  });

  test("holds the tree-shaken copy of Effect, and no file of the whole library", () => {
    const sources: string[] = readJson(`${bundle()}.map`).sources;
    expect(sources).toContainEqual(expect.stringContaining("tree-shaken-effect/"));
    expect(sources.filter((path) => path.includes("node_modules/effect/"))).toEqual([]);
  });

  test("holds the app, and no dev tool, test or browser twin", () => {
    const sources: string[] = readJson(`${bundle()}.map`).sources;
    const own = sources.filter((path) => !path.includes("node_modules"));
    expect(own).toContainEqual(expect.stringContaining("app/_layout.tsx"));
    expect(own.filter((path) => /(^|\/)(dev|test)\/|\.(test|web)\./.test(path))).toEqual([]);
  });
});
