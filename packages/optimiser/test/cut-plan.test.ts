import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll, expect, test } from "vitest";

const ROOT_DIRECTORY = join(import.meta.dirname, "../../..");
const callerDirectory = mkdtempSync(join(tmpdir(), "panetally-cut-plan-"));
afterAll(() => rmSync(callerDirectory, { recursive: true }));

/** Runs the script as npm does: in the project's root, with the caller's directory in INIT_CWD. */
function runCommand(...args: Array<string>) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ["--import", "tsx", "dev/cut-plan/main.ts", ...args],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, INIT_CWD: callerDirectory },
      encoding: "utf8",
    },
  );
  const plans = stdout
    .split("\n")
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return { status, plans, stderr };
}

function planInstances(...instances: Array<object>) {
  writeFileSync(join(callerDirectory, "jobs.json"), JSON.stringify(instances));
  return runCommand("jobs.json");
}

const BAR_JOB = {
  name: "bars",
  stock: { length: 96 },
  kerf: 0.125,
  pieces: [{ length: 23.5, count: 2 }],
};

test("prints a line for each instance of a file in the caller's directory", () => {
  const sheetJob = {
    name: "sheets",
    stock: { width: 100, height: 60 },
    trim: 5,
    pieces: [{ width: 50, height: 90, count: 2 }],
  };

  expect(planInstances(BAR_JOB, sheetJob).plans).toEqual([
    {
      name: "bars",
      ms: expect.any(Number),
      layouts: [
        [
          [0, 23.5],
          [23.625, 23.5],
        ],
      ],
    },
    { name: "sheets", ms: expect.any(Number), layouts: [[[5, 5, 90, 50]], [[5, 5, 90, 50]]] },
  ]);
});

test("names a piece that cannot be cut, and plans the other instances", () => {
  const longJob = { ...BAR_JOB, name: "long", pieces: [{ length: 97, count: 1 }] };

  expect(planInstances(longJob, BAR_JOB)).toMatchObject({
    status: 1,
    plans: [{ name: "bars" }],
    stderr: "Cannot plan long: pieces[0] cannot be cut from the trimmed stock\n",
  });
});

test("names a field that is wrong", () => {
  expect(planInstances({ ...BAR_JOB, pieces: [{ length: "23", count: 1 }] })).toMatchObject({
    status: 1,
    stderr: "Cannot read jobs.json: bars: pieces[0].length must be a number above 0\n",
  });
});

test("reports a missing file", () => {
  expect(runCommand("missing.json")).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Cannot read missing.json: ENOENT/),
  });
});
