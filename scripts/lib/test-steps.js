import { join } from "node:path";

import { ROOT } from "./shell.js";

/** @typedef {import("./schedule.js").Task & { readonly command: string }} Step */

/** Holds `<step>.log`, and `<step>.json` for a step that reports each of its tests. */
export const OUTPUT_DIRECTORY = join(ROOT, ".cache/test");

/**
 * @param {string} stepName
 * @returns {string}
 */
export const getReportPath = (stepName) => join(OUTPUT_DIRECTORY, `${stepName}.json`);

/**
 * @param {string} name The prefix of one or more projects in `vite.config.ts`.
 * @param {ReadonlyArray<string>} needs
 */
function createVitestStep(name, needs) {
  const reporters = `--reporter default --reporter json --outputFile "${getReportPath(name)}"`;
  return { name, needs, command: `vp test run --project "${name}*" ${reporters}` };
}

/**
 * Each runs when a selected step needs it, and does not count as a test.
 * @type {ReadonlyArray<Step>}
 */
export const SETUP_STEPS = [
  { name: "sqlite", command: "node scripts/setup.js sqlite" },
  { name: "browser", command: "node scripts/setup.js browser" },
];

/**
 * In order of priority: what others wait for, then quick feedback, then the steps with long
 * single-threaded phases. The journeys are last because they keep every core busy, which would
 * starve the compilation in the first phone test past its timeout.
 * @type {ReadonlyArray<Step>}
 */
export const TEST_STEPS = [
  { name: "build", command: "node scripts/build.js --no-install" },
  { name: "format", command: "vp fmt --check" },
  { name: "lint", command: "vp lint --deny-warnings" },
  { name: "unused", command: "knip --no-progress --no-config-hints" },
  { name: "types", command: "turbo run check --continue --output-logs errors-only" },
  {
    name: "phone",
    needs: ["sqlite"],
    command: `cd apps/mobile && jest --json --outputFile "${getReportPath("phone")}"`,
  },
  createVitestStep("bundles", []),
  createVitestStep("unit", ["sqlite", "browser"]),
  createVitestStep("release", ["build", "sqlite"]),
  createVitestStep("journeys", ["build", "sqlite", "browser"]),
];

/**
 * Each runs only when it is named.
 * @type {ReadonlyArray<Step>}
 */
export const OPTIONAL_STEPS = [createVitestStep("sweep", ["build", "sqlite", "browser"])];
