import { expect, test } from "vitest";

import { OPENING_STYLES, STYLE_GEOMETRIES } from "../../src/openings/styles";
import { convertLength } from "../../src/products/convert-length";
import { calculateCutLength } from "../../src/products/recipes";
import { listTemplateParts } from "../../src/products/templates";
import { SIDE_SCALE } from "../../src/stock/records";

const toSide = (length: number) => Math.round(length * SIDE_SCALE);

test.each([
  [1500, "mm", 1, -40, "mm", 1460],
  [1500, "mm", 2, -60, "mm", 690],
  [1500, "mm", 2, 12, "mm", 762],
  [1000, "mm", 3, 0, "mm", 333],
  [1501, "mm", 2, -0.4, "mm", 750],
  [150.1, "cm", 2, -6, "cm", 69],
  [100, "cm", 3, 0, "cm", 33.3],
  [60, "in", 2, -2.375, "in", 27.625],
  [50, "in", 3, 0, "in", 16.625],
  [60, "in", 1, -40, "mm", 58.375],
  [1500, "mm", 1, -1.5, "in", 1461],
  [150, "cm", 1, -35, "mm", 146.5],
  [120, "mm", 2, -60, "mm", 0],
  [100, "mm", 2, -60, "mm", -10],
] as const)(
  "a width of %d %s ÷ %d with an allowance of %d %s is cut at %d",
  (width, measure, divisor, allowance, allowanceMeasure, expected) => {
    const cutLength = calculateCutLength(
      { side: "width", divisor, allowance: toSide(allowance) },
      { measure: allowanceMeasure },
      { measure, width: toSide(width), height: toSide(1) },
    );
    expect(cutLength).toBe(toSide(expected));
  },
);

test("a length can follow the opening's height", () => {
  const opening = { measure: "mm", width: toSide(1500), height: toSide(1200) } as const;
  const length = { side: "height", divisor: 1, allowance: toSide(-35) } as const;
  expect(calculateCutLength(length, opening, opening)).toBe(toSide(1165));
});

test.each([
  [35, "mm", 3.5, "cm"],
  [3.5, "cm", 35, "mm"],
  [1 / 64, "in", 0.396875, "mm"],
  [25.4, "mm", 1, "in"],
  [40, "mm", 1 + 37 / 64, "in"],
] as const)("%d %s converts to %d %s", (length, source, expected, target) => {
  expect(convertLength(toSide(length), source, target)).toBe(toSide(expected));
});

test.each(OPENING_STYLES)("the template for %s has one pane for each panel", (style) => {
  const { panelCount } = STYLE_GEOMETRIES[style];
  expect(listTemplateParts(style).filter(({ name }) => name === "pane")).toEqual([
    {
      name: "pane",
      count: panelCount,
      lengths: [
        { side: "width", divisor: panelCount },
        { side: "height", divisor: 1 },
      ],
    },
  ]);
});
