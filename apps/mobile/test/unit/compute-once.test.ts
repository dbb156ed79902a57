import { existsSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "vitest";

import { scratchFolder } from "../../../../test/lib/scratch";
import { computeOnce } from "../lib/jest/compute-once";

const directory = scratchFolder();

test("a second call returns the first call's value", () => {
  const resultPath = join(directory, "repeated.json");
  computeOnce(resultPath, () => "first");

  expect(computeOnce(resultPath, () => "second")).toBe("first");
});

test("a computation that throws releases its lock", () => {
  const resultPath = join(directory, "failed.json");

  expect(() => computeOnce(resultPath, () => JSON.parse("{"))).toThrow(SyntaxError);

  expect(existsSync(`${resultPath}.lock`)).toBe(false);
});

test("an abandoned lock is ignored after lockTimeoutMs", () => {
  const resultPath = join(directory, "abandoned.json");
  writeFileSync(`${resultPath}.lock`, "");

  expect(computeOnce(resultPath, () => "value", 0)).toBe("value");
});
