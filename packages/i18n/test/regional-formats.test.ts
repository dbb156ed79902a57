import { expect, test } from "vitest";

import { getRegionCurrency, inferCurrencyCode } from "../src/currencies";
import { deviceLanguage } from "../src/device-locale";
import { createLocalizer } from "../src/localizer";

const createLocalizerIn = (language, region: string) =>
  createLocalizer({ language, region, currency: getRegionCurrency(region) });

test.each(["TH", "BR", "TR", "GR"])("English in %s puts the day first", (region) => {
  expect(createLocalizerIn("en", region).format.day("2026-03-15")).toBe("15 Mar 2026");
});

test.each(["US", "PH"])("English in %s puts the month first", (region) => {
  expect(createLocalizerIn("en", region).format.day("2026-03-15")).toBe("Mar 15, 2026");
});

test.each([
  ["fr", "CH", "12.50 CHF"],
  ["fr", "FR", "12,50 €"],
  ["en", "DE", "€12,50"],
])("money in %s-%s is written %s", (language, region, expected) => {
  expect(createLocalizerIn(language, region).format.money(12_50).replace(/\s/g, " ")).toBe(
    expected,
  );
});

test.each([
  ["AL", { symbol: "Lek", decimals: 0, code: "ALL" }],
  ["GE", { symbol: "₾", decimals: 2, code: "GEL" }],
  ["UZ", { symbol: "soʻm", decimals: 0, code: "UZS" }],
  ["AZ", { symbol: "₼", decimals: 2, code: "AZN" }],
  ["MK", { symbol: "MKD", decimals: 2, code: "MKD" }],
])("%s has its own currency", (region, expected) => {
  expect(getRegionCurrency(region)).toEqual(expected);
});

test.each([
  ["€", "US", "EUR"],
  ["$", "MX", "MXN"],
  ["$", "FR", null],
  ["CHF", "FR", "CHF"],
  ["Rs", "IN", "INR"],
  ["pts", "FR", undefined],
])("the symbol %s in %s stands for %s", (symbol, region, expected) => {
  expect(inferCurrencyCode(symbol, region)).toBe(expected);
});

test.each([
  [["ca-ES"], "es"],
  [["gl-ES"], "es"],
  [["ca-FR", "fr-FR"], "fr"],
])("a device in %j starts in %s", (tags, expected) => {
  expect(
    deviceLanguage(
      tags.map((languageTag) => ({ languageTag, languageCode: null, regionCode: null })),
    ),
  ).toBe(expected);
});
