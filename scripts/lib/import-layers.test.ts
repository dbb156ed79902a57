import { spawnSync } from "node:child_process";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

import config from "../../vite.config";

const OXLINT_PATH = join(import.meta.dirname, "../../node_modules/oxlint/bin/oxlint");

/** Lints one file with the project's overrides. Returns the linter's exit code and output. */
function lintImport(sourceDirectory: string, specifier: string) {
  const rootDirectory = mkdtempSync(join(tmpdir(), "panetally-lint-"));
  onTestFinished(() => rmSync(rootDirectory, { recursive: true }));
  const filePath = join(rootDirectory, "apps/mobile/src", sourceDirectory, "example.ts");
  mkdirSync(dirname(filePath), { recursive: true });
  writeFileSync(filePath, `export { example } from "${specifier}";\n`);
  const overrides = config.lint?.overrides;
  writeFileSync(join(rootDirectory, ".oxlintrc.json"), JSON.stringify({ overrides }));
  return spawnSync(process.execPath, [OXLINT_PATH, "--config", ".oxlintrc.json"], {
    cwd: rootDirectory,
    encoding: "utf8",
  });
}

test.each([
  ["features/jobs", "@/features/billing/invoices/invoice-row"],
  ["features/jobs", "@/features/jobs/job-row"],
  ["components/ui", "@/hooks/use-query"],
])("lint accepts %s importing %s", (sourceDirectory, specifier) => {
  expect(lintImport(sourceDirectory, specifier).status).toBe(0);
});

test.each([
  ["features/billing", "@/features/jobs/job-row"],
  ["features/billing/invoices", "../../jobs/job-row"],
  ["hooks", "@/components/ui/toast"],
  ["features/unlisted", "@/features/jobs/job-row"],
  ["features/jobs", "@/features/unlisted/row"],
])("lint rejects %s importing %s", (sourceDirectory, specifier) => {
  expect(lintImport(sourceDirectory, specifier)).toMatchObject({
    status: 1,
    stdout: expect.stringContaining("no-restricted-imports"),
  });
});
