import fc from "fast-check";
import { expect, test } from "vitest";

import { listUncuttableDemands } from "../src/fit";
import type { Plan } from "../src/plan";
import type { Problem, Size } from "../src/problem";
import { searchPlans } from "../src/search";
import { checkPlan } from "./lib/check-plan";

const SEED = 20_270_110;
const MILLIMETRE = 10_000_000;
const SIXTEENTH_INCH = 15_875_000;

/** Small ranges make exact fits and near misses common. */
function generateProblems(
  shape: Problem["shape"],
  pieceUnit: number,
  stockUnit: number,
  excess = 0,
) {
  const isBar = shape === "bar";
  const generateLengths = (min: number, max: number, unit: number) =>
    fc.integer({ min, max }).map((length) => length * unit);
  const generateSizes = (min: number, max: number, unit: number): fc.Arbitrary<Size> =>
    fc.record({
      width: generateLengths(min, max, unit).map((width) => width + excess),
      height: isBar ? fc.constant(1) : generateLengths(min, max, unit),
    });
  const demands = fc
    .tuple(
      fc.oneof(generateSizes(3, 12, pieceUnit), generateSizes(1, 36, pieceUnit)),
      fc.integer({ min: 1, max: 5 }),
    )
    .map(([size, count]) => ({ ...size, count }));
  return fc.record<Problem>({
    shape: fc.constant(shape),
    stock: generateSizes(30, 80, stockUnit),
    offcuts: fc.array(generateSizes(1, 60, pieceUnit), { maxLength: 5 }),
    demands: fc.array(demands, { minLength: 1, maxLength: 9 }),
    kerf: generateLengths(0, 3, pieceUnit),
    trim: generateLengths(0, 3, stockUnit),
    minimumStrip: isBar ? fc.constant(0) : generateLengths(0, 5, stockUnit),
    canRotate: isBar ? fc.constant(false) : fc.boolean(),
    minimumOffcut: generateSizes(1, 15, stockUnit),
  });
}

function removeUncuttableDemands(problem: Problem): Problem {
  const indexes = listUncuttableDemands(problem);
  return { ...problem, demands: problem.demands.filter((_, index) => !indexes.includes(index)) };
}

test.each([
  ["sheets", generateProblems("sheet", 1, 1)],
  [
    "sheets in millimetres with pieces in inch fractions",
    generateProblems("sheet", SIXTEENTH_INCH, MILLIMETRE),
  ],
  ["sheets whose areas pass 2^53", generateProblems("sheet", 400_000_000, 400_000_000, 1)],
  ["bars", generateProblems("bar", 1, 1)],
  ["bars in inch fractions", generateProblems("bar", SIXTEENTH_INCH, SIXTEENTH_INCH)],
])("following the cuts of every plan yields the pieces and remnants: %s", (_, problems) => {
  fc.assert(
    fc.property(problems.map(removeUncuttableDemands), (problem) => {
      const plans = new Set<Plan>();
      for (const { plan } of searchPlans(problem, "default")) plans.add(plan);

      expect(plans.size).toBeGreaterThan(0);
      for (const plan of plans) checkPlan(problem, plan);
    }),
    { seed: SEED, numRuns: 40 },
  );
});
