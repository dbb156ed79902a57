import { readFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "vitest";

import { parseInstances } from "../../../dev/cut-plan/instances";
import { findBestPlan } from "../src/search";
import { checkPlan } from "./lib/check-plan";
import { countWholeStock } from "./lib/plans";

test.each([
  ["small.json", 15],
  ["bar-jobs.json", 1046],
  ["glazing-jobs.json", 205],
])("%s takes at most %i sheets or bars, and no job two over its best known", (fileName, limit) => {
  const json = readFileSync(join(import.meta.dirname, "cases", fileName), "utf8");
  const cases: Array<{ bestKnown: number }> = JSON.parse(json);

  const stockCounts = parseInstances(json).map(({ problem }) => {
    const plan = findBestPlan(problem, "default");
    checkPlan(problem, plan);
    return countWholeStock(plan);
  });

  expect(stockCounts.reduce((sum, count) => sum + count)).toBeLessThanOrEqual(limit);
  expect(cases.filter(({ bestKnown }, index) => stockCounts[index]! > bestKnown + 1)).toEqual([]);
});
