import { join } from "node:path";

import { defineConfig } from "vite-plus";

const MINUTE = 60_000;

const generated = ["**/dist/**", "packages/db/migrations/**", "packages/db/src/migrations.ts"];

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
    projects: [
      {
        resolve: { alias: { "@": join(import.meta.dirname, "apps/mobile/src") } },
        test: {
          name: "unit",
          include: ["{packages/*/test,dev,apps/mobile/test/unit}/**/*.test.ts"],
          testTimeout: 2 * MINUTE,
          hookTimeout: MINUTE,
        },
      },
      {
        test: {
          name: "journeys",
          include: ["apps/mobile/test/journeys/**/*.test.ts"],
          globalSetup: "apps/mobile/test/lib/serve.ts",
          testTimeout: 5 * MINUTE,
          hookTimeout: MINUTE,
          expect: { poll: { timeout: 20_000 } },
        },
      },
      {
        test: {
          name: "release",
          include: ["test/release/**/*.test.ts"],
          testTimeout: 5 * MINUTE,
          hookTimeout: 20 * MINUTE,
        },
      },
    ],
  },
});
