import { LANGUAGES } from "@panetally/contracts/languages";
import { afterEach, expect, test, vi } from "vitest";

import { localizerFor, plainSpaces } from "./lib/localizer";

const { format } = localizerFor("en-US");

afterEach(() => vi.unstubAllEnvs());

test.each([
  ["Pacific/Pago_Pago", "Mar 14, 2026, 11:30 PM"],
  ["Pacific/Kiritimati", "Mar 16, 2026, 12:30 AM"],
])("in %s a day stays put and a moment follows the clock", (zone, moment) => {
  vi.stubEnv("TZ", zone);
  expect(format.day("2026-03-15")).toBe("Mar 15, 2026");
  expect(format.month("2026-01")).toBe("January 2026");
  expect(format.year(2026)).toBe("2026");
  expect(plainSpaces(format.moment("2026-03-15T10:30:00.000Z"))).toBe(moment);
});

test.each(["TH", "SA", "IR", "NP", "MM"])("the calendar is Gregorian in %s too", (region) => {
  for (const language of LANGUAGES) {
    expect(localizerFor(`${language}-${region}`).format.day("2026-03-15")).toMatch(
      /15.*2026|2026.*15/,
    );
  }
});

test("a Vietnamese day is in figures", () => {
  expect(localizerFor("vi-VN").format.day("2027-09-08")).toBe("08/09/2027");
});

test("months and years are named in the language", () => {
  expect(localizerFor("fr-FR").format.monthName(8, "long")).toBe("Août");
  expect(localizerFor("vi-VN").format.month("2027-09")).toBe("Tháng 9 năm 2027");
  expect(localizerFor("ko-KR").format.monthName(12, "short")).toBe("12월");
  expect(format.monthName(1, "narrow")).toBe("J");
  expect(localizerFor("ja-JP").format.year(2026)).toBe("2026年");
});
