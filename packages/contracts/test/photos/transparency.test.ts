import { expect, test } from "vitest";

import { blendOnWhite, hasTransparency } from "../../src/photos/transparency";

test.each([
  { channels: 1, depth: 8, data: [0, 0], expected: false },
  { channels: 3, depth: 8, data: [0, 0, 0], expected: false },
  { channels: 4, depth: 8, data: [0, 0, 0, 255], expected: false },
  { channels: 4, depth: 8, data: [0, 0, 0, 255, 0, 0, 0, 254], expected: true },
  { channels: 2, depth: 16, data: [0, 65_535], expected: false },
  { channels: 2, depth: 16, data: [0, 255], expected: true },
])("hasTransparency is $expected for $data in $channels channels", ({ expected, ...pixels }) => {
  expect(hasTransparency(pixels)).toBe(expected);
});

test.each([
  { channels: 4, depth: 8, data: [9, 8, 7, 0, 9, 8, 7, 255], expected: [255, 255, 255, 9, 8, 7] },
  { channels: 4, depth: 8, data: [0, 255, 55, 51], expected: [204, 255, 215] },
  { channels: 4, depth: 16, data: [0, 65_535, 14_135, 13_107], expected: [204, 255, 215] },
  { channels: 2, depth: 8, data: [0, 0, 0, 255], expected: [255, 0] },
])("blendOnWhite turns $data into $expected", ({ expected, ...pixels }) => {
  expect([...blendOnWhite(pixels)]).toEqual(expected);
});
