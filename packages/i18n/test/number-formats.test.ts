import { expect, test } from "vitest";

import cases from "./cases/money-formats.json";
import { localizerFor, plainSpaces } from "./lib/localizer";

test.each([
  ...cases,
  {
    locale: "en-US",
    symbol: "$",
    decimals: 2,
    minorUnits: 2 ** 53 - 1,
    text: "$90,071,992,547,409.91",
  },
  { locale: "en-US", symbol: "$", decimals: 2, minorUnits: -5, text: "-$0.05" },
  { locale: "en-US", symbol: "$", decimals: 2, minorUnits: -0, text: "$0.00" },
  { locale: "en-US", symbol: "$&1€", decimals: 0, minorUnits: 7, text: "$&1€7" },
  { locale: "en-AE", symbol: "AED", decimals: 2, minorUnits: 1250, text: "AED 12.50" },
  { locale: "fr-FR", symbol: "€", decimals: 2, minorUnits: -1250, text: "-12,50 €" },
  { locale: "ja-JP", symbol: "円", decimals: 0, minorUnits: 12_800, text: "12,800円" },
  { locale: "ko-KR", symbol: "원", decimals: 0, minorUnits: -5000, text: "-5,000원" },
  { locale: "es-AR", symbol: "$", decimals: 2, minorUnits: 1_234_550, text: "$ 12.345,50" },
])("$minorUnits in $locale is $text", ({ locale, symbol, decimals, minorUnits, text }) => {
  const { format } = localizerFor(locale, symbol, decimals);
  expect(plainSpaces(format.money(minorUnits))).toBe(plainSpaces(text));
});

test("quantities, percentages and counts follow the format locale", () => {
  expect(localizerFor("id-ID").format.quantity(1_234_500)).toBe("1.234,5");
  expect(localizerFor("en-US").format.quantity(999_999_999_999)).toBe("999,999,999.999");
  expect(localizerFor("en-US").format.quantity(-0)).toBe("0");
  expect(localizerFor("en-US").format.percent(8875)).toBe("8.875%");
  expect(plainSpaces(localizerFor("fr-FR").format.percent(5500))).toBe("5,5 %");
  expect(localizerFor("hi-IN").format.count(1_123_000)).toBe("11,23,000");
});
