import { availableParallelism } from "node:os";
import { join } from "node:path";

import { defineConfig } from "vite-plus";

import { IMPORT_LAYER_OVERRIDES } from "./scripts/lib/import-layers.js";
import { SweepFirstSequencer } from "./test/lib/sweep-first-sequencer";

const MINUTE = 60_000;

// These share a process, so that a worker imports Effect and Drizzle once. They must not alter globals.
const SHARED_PROCESS_TESTS = "packages/{contracts,persistence,services}/test/**/*.test.ts";

// Apart from the release tests, because they need neither SQLite nor the browser build.
const BUNDLE_TESTS = "test/release/phone-bundles.test.ts";

const generated = ["**/dist/**", "packages/db/migrations/**", "packages/db/src/migrations.ts"];

const createBrowserProject = (name: string) => ({
  test: {
    name,
    include: [`apps/mobile/test/${name}/**/*.test.ts`],
    globalSetup: "apps/mobile/test/lib/serve.ts",
    // A worker keeps one browser for all its files. Each journey has its own profile.
    isolate: false,
    // Seeding runs the services in Node, in the time zone that a device has by default.
    env: { TZ: "UTC" },
    maxWorkers: availableParallelism(),
    maxConcurrency: availableParallelism(),
    testTimeout: 10 * MINUTE,
    hookTimeout: MINUTE,
    expect: { poll: { timeout: 20_000 } },
  },
});

export default defineConfig({
  fmt: {
    ignorePatterns: [...generated, "**/test/**/cases/**", "**/test/**/fixtures/**"],
    sortImports: true,
  },
  lint: {
    ignorePatterns: generated,
    plugins: ["typescript", "unicorn", "oxc", "import", "react"],
    categories: { correctness: "error" },
    rules: {
      "import/no-cycle": "error",
      "typescript/no-explicit-any": "error",
      "typescript/no-non-null-assertion": "error",
      "typescript/explicit-module-boundary-types": "error",
    },
    overrides: [
      ...IMPORT_LAYER_OVERRIDES,
      {
        files: ["apps/mobile/src/**"],
        rules: { "react/react-compiler": "error", "react/rules-of-hooks": "error" },
      },
      {
        files: ["**/test/**"],
        rules: {
          "typescript/no-non-null-assertion": "off",
          "typescript/explicit-module-boundary-types": "off",
        },
      },
    ],
  },
  test: {
    sequence: { sequencer: SweepFirstSequencer },
    projects: [
      {
        resolve: { alias: { "@": join(import.meta.dirname, "apps/mobile/src") } },
        test: {
          name: "unit",
          include: ["{packages/*/test,dev,scripts,apps/mobile/test/unit}/**/*.test.ts"],
          exclude: [SHARED_PROCESS_TESTS],
          testTimeout: 5 * MINUTE,
          hookTimeout: MINUTE,
        },
      },
      {
        test: {
          name: "unit-shared",
          include: [SHARED_PROCESS_TESTS],
          isolate: false,
          setupFiles: "test/lib/reset-between-files.ts",
          testTimeout: 5 * MINUTE,
          hookTimeout: MINUTE,
        },
      },
      createBrowserProject("journeys"),
      createBrowserProject("sweep"),
      {
        test: {
          name: "bundles",
          include: [BUNDLE_TESTS],
          testTimeout: 5 * MINUTE,
          hookTimeout: 20 * MINUTE,
        },
      },
      {
        test: {
          name: "release",
          include: ["test/release/**/*.test.ts"],
          exclude: [BUNDLE_TESTS],
          testTimeout: 5 * MINUTE,
          hookTimeout: 20 * MINUTE,
        },
      },
    ],
  },
});
