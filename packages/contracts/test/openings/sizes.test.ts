import { expect, test } from "vitest";

import { anId, anOpening } from "../../../persistence/test/lib/builders";
import { fitOpening } from "../../src/openings/drawing";
import { isUnlikelySize } from "../../src/openings/inputs";
import { SIDE_SCALE } from "../../src/stock/records";

const BOX = { x: 0, y: 0, width: 100, height: 60 };

test.each([
  [1142, 1036, "mm", "pane", false],
  [114, 104, "mm", "pane", true],
  [11_420, 1036, "mm", "pane", true],
  [11_420, 1036, "mm", "run6", false],
  [1142, 36, "mm", "pane", true],
  [47.5, 36, "in", "sliding2", false],
  [47.5, 360, "in", "sliding2", true],
] as const)("%d × %d %s as %s is unlikely: %s", (width, height, measure, style, expected) => {
  const sides = { width: width * SIDE_SCALE, height: height * SIDE_SCALE };
  expect(isUnlikelySize(anOpening({ jobId: anId(), ...sides, measure, style }))).toBe(expected);
});

test("a drawing keeps the ratio of the sides", () => {
  expect(fitOpening({ width: 600, height: 1800 }, BOX)).toEqual({
    x: 40,
    y: 0,
    width: 20,
    height: 60,
  });
});

test("a sliver is drawn thick enough to be seen", () => {
  expect(fitOpening({ width: 12_000, height: 100 }, BOX).height).toBe(5);
});
