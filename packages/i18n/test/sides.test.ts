import { SIDE_SCALE } from "@panetally/contracts/stock/records";
import { expect, test } from "vitest";

import { localizerFor } from "./lib/localizer";

const { numbers } = localizerFor("en-US");

test.each([
  ["35 3/8", "in", 35.375],
  ["35-3/8", "in", 35.375],
  ["35⅜", "in", 35.375],
  ["35 ⅜″", "in", 35.375],
  ["35³⁄₈", "in", 35.375],
  ["35.375 in", "in", 35.375],
  ["3/8", "in", 0.375],
  [`4'6"`, "in", 54],
  ["4′ 6½″", "in", 54.5],
  ["4'-6 3/8", "in", 54.375],
  ["16 ft", "in", 192],
  ["1 63/64", "in", 1.984_375],
  ["1.200", "mm", 1200],
  ["1,200", "mm", 1200],
  ["1 200 mm", "mm", 1200],
  ["899,5", "mm", 899.5],
  ["120.5", "cm", 120.5],
] as const)("%s in %s is %d", (text, measure, side) => {
  expect(numbers.parseSide(text, measure)).toEqual({ ok: true, value: side * SIDE_SCALE });
});

test.each([
  ["353/8", "in", "notANumber"],
  ["3/0", "in", "notANumber"],
  ["4.6'", "in", "notANumber"],
  ["16'", "mm", "notANumber"],
  ["35 1/3", "in", "tooPrecise"],
  ["-3/8", "in", "negative"],
  ["35 3/8", "mm", "notANumber"],
  ["120 cm", "mm", "notANumber"],
  ["1.200", "cm", "ambiguous"],
] as const)("%s in %s is refused as %s", (text, measure, problem) => {
  expect(numbers.parseSide(text, measure)).toMatchObject({ ok: false, problem });
});

test("inches open as a tape shows them, where it can", () => {
  const fields = [35_375_000, 500_000, 36_000_000, 35_300_000].map((side) =>
    numbers.sideToField(side, "in"),
  );
  expect(fields).toEqual(["35 3/8", "1/2", "36", "35.3"]);
});
