import { expect, test } from "vitest";

import { storedSize } from "../../src/photos/size";

test.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [1601, 1601, 1600, 1600],
  [640, 480, 640, 480],
  [16_000, 2, 1600, 1],
])("%i × %i is kept at %i × %i", (width, height, keptWidth, keptHeight) => {
  expect(storedSize({ width, height })).toEqual({ width: keptWidth, height: keptHeight });
});
