import { spawn } from "node:child_process";
import { once } from "node:events";
import { closeSync, existsSync, mkdirSync, openSync, readFileSync, rmSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";

import { runTasks } from "./lib/schedule.js";
import { ROOT } from "./lib/shell.js";
import { listFailedTests } from "./lib/test-report.js";
import {
  getReportPath,
  OPTIONAL_STEPS,
  OUTPUT_DIRECTORY,
  SETUP_STEPS,
  TEST_STEPS,
} from "./lib/test-steps.js";

/** @typedef {import("./lib/test-steps.js").Step} Step */

// Each step has workers of its own, so a few steps keep every core busy.
const MAX_CONCURRENT_STEPS = availableParallelism() < 4 ? 2 : 3;

/** @param {ReadonlyArray<string>} names All but the optional steps if empty. */
function selectSteps(names) {
  const knownSteps = [...TEST_STEPS, ...OPTIONAL_STEPS];
  const knownNames = knownSteps.map(({ name }) => name);
  const unknownName = names.find((name) => !knownNames.includes(name));
  if (unknownName) {
    console.error(`There is no step "${unknownName}". The steps are: ${knownNames.join(", ")}.`);
    process.exit(1);
  }
  const testSteps =
    names.length === 0 ? TEST_STEPS : knownSteps.filter(({ name }) => names.includes(name));
  const needs = testSteps.flatMap((step) => step.needs ?? []);
  return [...SETUP_STEPS.filter(({ name }) => needs.includes(name)), ...testSteps];
}

/**
 * Prints the step's output when it ends, so that concurrent steps do not interleave.
 * @param {Step} step
 */
async function runCommand({ name, command }) {
  const logPath = join(OUTPUT_DIRECTORY, `${name}.log`);
  const log = openSync(logPath, "w");
  console.log(`Started ${name}`);
  const child = spawn(command, { cwd: ROOT, shell: true, stdio: ["ignore", log, log] });
  const [exitCode] = await once(child, "exit");
  closeSync(log);
  const output = readFileSync(logPath, "utf8");
  if (output) console.log(`\n== ${name} ==\n${output}`);
  return exitCode === 0;
}

/**
 * Returns null for a step that writes no report.
 * @param {Step} step
 */
function readReport({ name }) {
  const reportPath = getReportPath(name);
  return existsSync(reportPath) ? JSON.parse(readFileSync(reportPath, "utf8")) : null;
}

/**
 * A step that writes a Jest-style report counts each of its tests, and any other counts as one.
 * @param {Step} step
 * @param {boolean} hasSucceeded
 */
function countTests(step, hasSucceeded) {
  const commandFailures = hasSucceeded ? 0 : 1;
  if (SETUP_STEPS.includes(step)) return { passed: 0, failed: commandFailures };
  const report = readReport(step);
  if (report === null) return { passed: 1 - commandFailures, failed: commandFailures };
  const { numPassedTests: passed, numTotalTests } = report;
  // A test that did not run counts as failed, and so does a runner that broke outside any test.
  return { passed, failed: Math.max(numTotalTests - passed, commandFailures) };
}

const steps = selectSteps(process.argv.slice(2));
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const total = { passed: 0, failed: 0 };
const summary = [];
/** @type {string[]} */
const failedTests = [];
const skippedSteps = await runTasks(steps, MAX_CONCURRENT_STEPS, async (step) => {
  const startTime = Date.now();
  rmSync(getReportPath(step.name), { force: true });
  const { passed, failed } = countTests(step, await runCommand(step));
  total.passed += passed;
  total.failed += failed;
  const report = readReport(step);
  if (report !== null) failedTests.push(...listFailedTests(report));
  const seconds = Math.round((Date.now() - startTime) / 1000);
  const verdict = failed > 0 ? "FAIL" : "ok  ";
  const result = SETUP_STEPS.includes(step) ? "setup" : `${passed} of ${passed + failed}`;
  summary.push(`${verdict} ${step.name.padEnd(9)} ${result} in ${seconds} s`);
  return failed === 0;
});
for (const { name, needs } of skippedSteps) {
  total.failed += 1;
  summary.push(`FAIL ${name.padEnd(9)} did not run: it needs ${needs?.join(", ")}`);
}

console.log(`\n${summary.join("\n")}\n`);
// Last, because a CI server may keep only the end of the output.
for (const failedTest of failedTests) console.log(`${failedTest}\n`);
console.log(`${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
