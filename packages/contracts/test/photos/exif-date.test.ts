import { expect, test } from "vitest";

import { parseExifDateTime } from "../../src/photos/exif-date";

test("an EXIF date is read as local time", () => {
  const expected = new Date(2024, 1, 29, 23, 59, 58).toISOString();
  expect(parseExifDateTime("2024:02:29 23:59:58")).toBe(expected);
});

test.each([
  undefined,
  1709251198,
  "",
  "0000:00:00 00:00:00",
  "    :  :     :  :  ",
  "1000:01:01 00:00:00",
  "9999:12:31 23:59:59",
  "2023:02:29 12:00:00",
  "2024:02:29 24:00:00",
  "2024:02:29",
])("%j is not an EXIF date", (value) => {
  expect(parseExifDateTime(value)).toBeNull();
});
