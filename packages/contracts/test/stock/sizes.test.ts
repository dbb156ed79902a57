import fc from "fast-check";
import { expect, test } from "vitest";

import { SIDE_SCALE, type Measure } from "../../src/stock/records";
import { SizesInput } from "../../src/stock/size-inputs";
import { calculateQuantity, withFraction } from "../../src/stock/sizes";
import { check } from "../../src/validation";
import chargedCases from "../cases/charged-sizes.json";
import cases from "../cases/sizes.json";

const sideOf = (text: string | number) => {
  const [whole = 0, numerator = 0, denominator = 1] = String(text).split(/[ /]/).map(Number);
  return Math.round((whole + numerator / denominator) * SIDE_SCALE);
};

const sizes = (measure: string, ...rows: Array<Array<string | number>>) => ({
  measure: measure as Measure,
  rows: rows.map((row) => ({ sides: row.slice(0, -1).map(sideOf), pieces: Number(row.at(-1)) })),
});

test.each(cases)("$rows in $typedIn make $quantity $unit", ({ unit, typedIn, rows, quantity }) => {
  expect(calculateQuantity(sizes(typedIn, ...rows), unit)).toBe(Math.round(quantity * 1000));
});

test("rows are summed before the one rounding", () => {
  const sliver = [20, 20, 1];
  expect(calculateQuantity(sizes("mm", sliver), "m2")).toBe(0);
  expect(calculateQuantity(sizes("mm", sliver, sliver), "m2")).toBe(1);
});

test.each(["m", "ft"])("an area does not fit %s", (unit) => {
  expect(calculateQuantity(sizes("mm", [1200, 900, 1]), unit)).toBeNull();
});

test.each(["piece", "sheet", "constructor", null])("the unit %s counts the pieces", (unit) => {
  expect(calculateQuantity(sizes("mm", [1200, 900, 2], [400, 300, 1]), unit)).toBe(3000);
});

test.each(chargedCases)(
  "$rows with step $step and minimum $minimum are charged as $expectQuantity $unit",
  ({ unit, measure, rows, step, minimum, expectQuantity }) => {
    const measured = sizes(measure, ...rows.map(({ sides, pieces }) => [...sides, pieces]));
    const charging = {
      measure: measured.measure,
      step: sideOf(step) || null,
      minimum: Math.round(minimum * 1000),
    };
    expect(calculateQuantity({ ...measured, charging }, unit)).toBe(
      Math.round(expectQuantity * 1000),
    );
  },
);

test("a step in inches applies to sides in millimetres", () => {
  const charging = { measure: "in", step: sideOf(6), minimum: 0 } as const;
  expect(calculateQuantity({ ...sizes("mm", [1200, 900, 1]), charging }, "ft2")).toBe(12_000);
});

test("an opening that is priced by length is charged by its width", () => {
  const row = { sides: [sideOf(3200), sideOf(1100)], pieces: 2, style: "run3" } as const;
  expect(calculateQuantity({ measure: "mm", rows: [row] }, "m")).toBe(6400);
});

test("a pane is as large whichever measure it is taken in", () => {
  const inches = fc.integer({ min: 1, max: 5000 });
  const same = (width: number, height: number, pieces: number, unit: string) => {
    const results = Object.entries({ in: 1, cm: 2.54, mm: 25.4 }).map(([measure, scale]) =>
      calculateQuantity(sizes(measure, [width * scale, height * scale, pieces]), unit),
    );
    expect(new Set(results).size).toBe(1);
  };
  fc.assert(fc.property(inches, inches, inches, fc.constantFrom("m2", "ft2"), same), { seed: 3 });
});

test("a fraction takes the place of the one before it", () => {
  expect(withFraction(sideOf("35 3/8"), sideOf("0 1/2"))).toBe(sideOf("35 1/2"));
});

test.each([
  ["mm", [2.4], "notMillimetres"],
  ["cm", [2.4], "sideTooSmall"],
  ["cm", [2.4, 1.2], "sideTooSmall"],
  ["cm", [120, 0.9], "sideTooSmall"],
  ["in", [2.4, 1.2], "sideTooSmall"],
  ["cm", [1200, 900], "sideTooLarge"],
  ["cm", [2400], "sideTooLarge"],
  ["in", [600, 400], "sideTooLarge"],
])("in %s, the sides %j are surely in another measure", (measure, sides, code) => {
  expect(check(SizesInput, sizes(measure, [...sides, 1]))).toMatchObject({
    validationIssues: expect.arrayContaining([expect.objectContaining({ code })]),
  });
});

test.each([
  ["mm", [12_000, 9000]],
  ["cm", [1200, 300]],
  ["cm", [120, 3]],
  ["in", [130, 96]],
  ["in", [288]],
])("in %s, the sides %j are accepted", (measure, sides) => {
  expect(check(SizesInput, sizes(measure, [...sides, 1])).ok).toBe(true);
});
