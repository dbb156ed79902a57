import { expect, test } from "vitest";

import { listFailedTests } from "./test-report.js";

const createReport = (status: string, failureMessages: string[]) => ({
  testResults: [
    {
      name: "test/jobs.test.ts",
      assertionResults: [{ fullName: "saves", status, failureMessages }],
    },
  ],
});

test("a failed test is listed with the first line of its error", () => {
  const report = createReport("failed", ["\u001b[31mError: timeout\u001b[39m\n    at save"]);

  expect(listFailedTests(report)).toEqual(["jobs.test.ts: saves\n  Error: timeout"]);
});

test("a failed test is listed with the line that failed", () => {
  const stack = "Error: timeout\n    at tap (test/app.ts:9:3)\n    at test/jobs.test.ts:42:7";

  expect(listFailedTests(createReport("failed", [stack]))).toEqual([
    "jobs.test.ts:42: saves\n  Error: timeout",
  ]);
});

test("a passed test is not listed", () => {
  expect(listFailedTests(createReport("passed", []))).toEqual([]);
});
