import { existsSync, mkdirSync, readFileSync, rmSync } from "node:fs";
import { dirname, join } from "node:path";

import { ROOT, succeeds } from "./lib/shell.js";

const REPORT = join(ROOT, ".cache/test-report.json");

/** @param {string} project */
const vitest = (project) =>
  `vp test run --project ${project} --reporter default --reporter json --outputFile "${REPORT}"`;

/**
 * In order; `npm test -- lint unit` runs only those named. A step that writes a Jest-style report
 * counts each of its tests, and any other counts as one.
 */
const STEPS = {
  format: "vp fmt --check",
  lint: "vp lint --deny-warnings",
  types: "turbo run check --continue --output-logs errors-only",
  unit: vitest("unit"),
  phone: `cd apps/mobile && jest --json --outputFile "${REPORT}"`,
  build: "node scripts/build.js",
  journeys: vitest("journeys"),
  release: vitest("release"),
};

/** @param {string} command */
function count(command) {
  rmSync(REPORT, { force: true });
  const ok = succeeds(command);
  if (!existsSync(REPORT)) return { passed: Number(ok), failed: Number(!ok) };
  const { numPassedTests, numTotalTests } = JSON.parse(readFileSync(REPORT, "utf8"));
  // A test that did not run counts as failed, and so does a runner that broke outside any test.
  return { passed: numPassedTests, failed: Math.max(numTotalTests - numPassedTests, Number(!ok)) };
}

const chosen = process.argv.slice(2);
const unknown = chosen.find((name) => !Object.hasOwn(STEPS, name));
if (unknown) {
  console.error(`There is no step "${unknown}". The steps are: ${Object.keys(STEPS).join(", ")}.`);
  process.exit(1);
}

mkdirSync(dirname(REPORT), { recursive: true });
const total = { passed: 0, failed: 0 };
const summary = [];
for (const [name, command] of Object.entries(STEPS)) {
  if (chosen.length > 0 && !chosen.includes(name)) continue;
  console.log(`\n== ${name} ==`);
  const started = Date.now();
  const { passed, failed } = count(command);
  total.passed += passed;
  total.failed += failed;
  const seconds = Math.round((Date.now() - started) / 1000);
  const verdict = failed > 0 ? "FAIL" : "ok  ";
  summary.push(`${verdict} ${name.padEnd(9)} ${passed} of ${passed + failed} in ${seconds} s`);
}

console.log(`\n${summary.join("\n")}\n\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
