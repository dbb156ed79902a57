import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { canCutFrom, listUncuttableDemands } from "../src/fit";
import { createDemand, createSheetProblem } from "./lib/plans";

describe("canCutFrom", () => {
  const source = { width: 1000, height: 600 };
  const plainRules = { kerf: 4, minimumStrip: 0, canRotate: true };

  test.each([
    ["a piece as large as the source", 1000, 600, { minimumStrip: 20 }, true],
    ["a piece that is too large", 1001, 600, {}, false],
    ["a piece that fits if turned", 600, 1000, {}, true],
    ["a piece that fits if turned, and may not turn", 600, 1000, { canRotate: false }, false],
    ["a kerf that runs off the edge", 999, 600, {}, true],
    ["a strip of the minimum width after the kerf", 976, 600, { minimumStrip: 20 }, true],
    ["a strip that is too narrow after the kerf", 977, 600, { minimumStrip: 20 }, false],
    ["a piece narrower than the minimum strip", 19, 600, { minimumStrip: 20 }, false],
  ])("%s", (_, width, height, rules, expected) => {
    expect(canCutFrom({ width, height }, source, { ...plainRules, ...rules })).toBe(expected);
  });

  test("agrees with the search on a single piece", () => {
    const lengths = fc.integer({ min: 1, max: 8 });
    const sizes = fc.record({ width: lengths, height: lengths });
    const ruleSets = fc.record({
      kerf: fc.nat(2),
      minimumStrip: fc.nat(3),
      canRotate: fc.boolean(),
    });

    fc.assert(
      fc.property(sizes, sizes, ruleSets, (size, stock, rules) => {
        const problem = createSheetProblem({ ...rules, stock, demands: [{ ...size, count: 1 }] });
        expect(listUncuttableDemands(problem)).toEqual(canCutFrom(size, stock, rules) ? [] : [0]);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe("listUncuttableDemands", () => {
  const offcuts = [{ width: 4000, height: 1000 }];

  test("lists a demand that fits the stock only before it is trimmed", () => {
    const demands = [createDemand(3190, 500), createDemand(3200, 500)];

    expect(listUncuttableDemands(createSheetProblem({ demands, trim: 10 }))).toEqual([1]);
  });

  test("lists every demand if the trim takes the whole sheet", () => {
    expect(
      listUncuttableDemands(createSheetProblem({ demands: [createDemand(5, 5)], trim: 2000 })),
    ).toEqual([0]);
  });

  test("accepts pieces longer than the stock that an offcut can yield", () => {
    expect(
      listUncuttableDemands(createSheetProblem({ offcuts, demands: [createDemand(3500, 500, 2)] })),
    ).toEqual([]);
  });

  test("lists a demand for more such pieces than the offcuts can yield", () => {
    expect(
      listUncuttableDemands(createSheetProblem({ offcuts, demands: [createDemand(3500, 500, 3)] })),
    ).toEqual([0]);
  });

  test("leaves the offcut of a listed demand to the others", () => {
    const demands = [createDemand(3500, 900, 2), createDemand(3400, 800)];

    expect(listUncuttableDemands(createSheetProblem({ offcuts, demands }))).toEqual([0]);
  });
});
