import { defineConfig } from "vite-plus";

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
    include: ["packages/*/test/**/*.test.ts"],
    testTimeout: 60_000,
  },
});
