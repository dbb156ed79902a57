import { expect, test } from "vitest";

import { localizerFor } from "./lib/localizer";

const { format } = localizerFor("en-US");

test.each([
  [2160, "m2", "2.16\u00A0m²"],
  [3000, "tube", "3\u00A0tubes"],
  [1000, "tube", "1\u00A0tube"],
  [-1000, "box", "-1\u00A0box"],
  [1500, "sheet", "1.5\u00A0sheets"],
  [2000, "hrs", "2\u00A0hrs"],
  [2000, "constructor", "2\u00A0constructor"],
  [2000, null, "2"],
])("%d thousandths of %s read %s", (thousandths, unit, text) => {
  expect(format.quantityOf(thousandths, unit)).toBe(text);
});

test("only built-in units are translated", () => {
  expect(["ft2", "pallet"].map(format.unit)).toEqual(["ft²", "pallet"]);
});

test("a size row reads as on a cutting list", () => {
  expect(format.sizeRow({ sides: [1200e6, 900e6], pieces: 2 }, "mm")).toBe("1200 × 900 mm × 2");
  expect(format.sizeRow({ sides: [83_250_000], pieces: 3 }, "in")).toBe("83 1/4 in × 3");
});

test("a list takes the language's comma", () => {
  expect(format.list(["A", "B"])).toBe("A, B");
  expect(localizerFor("ja-JP").format.list(["A", "B"])).toBe("A、B");
});
