import { LANGUAGES } from "@panetally/contracts/languages";
import { HUNDRED_PERCENT, MAX_MONEY, MAX_QUANTITY } from "@panetally/contracts/numbers";
import { CURRENCY_DECIMALS } from "@panetally/contracts/settings/records";
import { MEASURES, SIDE_SCALE } from "@panetally/contracts/stock/records";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { getRegionCurrency } from "../src/currencies";
import { createLocalizer } from "../src/localizer";
import cases from "./cases/typed-numbers.json";
import { localizerFor } from "./lib/localizer";

const { numbers } = localizerFor("en-US");

describe("typed numbers", () => {
  test.each(cases)("$text in $locale with $decimals decimals", (row) => {
    const typed = localizerFor(row.locale, row.symbol, row.decimals).numbers.parse(
      row.text,
      "money",
    );
    expect(typed).toMatchObject(
      row.error === undefined
        ? { ok: true, value: Math.round(Number(row.value) * 10 ** row.decimals) }
        : { ok: false, problem: row.error },
    );
  });

  test.each([
    ["  ", "$", null],
    ["$.50", "$", 50],
    ["Rs.500", "Rs", 50_000],
    ["rm 12", "RM", 1200],
    ["１２，５００円", "￥", 1_250_000],
    ["Rs. 90", "₹", 9000],
    ["Rp1.500.000,-", "Rp", 150_000_000],
    ["￥１２。５", "¥", 1250],
    ["\u200E1’234.5", "$", 123_450],
  ])("%j with the symbol %s", (text, symbol, value) => {
    expect(localizerFor("en-US", symbol).numbers.parse(text, "money")).toEqual({ ok: true, value });
  });

  test.each([
    ["$", "notANumber"],
    ["-", "notANumber"],
    ["5-", "notANumber"],
    ["0,123,456", "notANumber"],
    ["1,234.567,890", "notANumber"],
    ["1,234,", "notANumber"],
    ["1_000", "notANumber"],
    ["1½", "notANumber"],
    ["12²", "notANumber"],
    ["-$5", "negative"],
    ["$−5", "negative"],
    ["1000000000000.01", "tooLarge"],
  ])("%j is refused as %s", (text, problem) => {
    expect(numbers.parse(text, "money")).toEqual({ ok: false, problem, readings: [] });
  });

  test.each([
    ["1500.000", "id-ID", 0, [1500, 1_500_000]],
    ["2.000000", "id-ID", 0, [2, 2_000_000]],
    ["1250,500", "en-US", 2, [125_050, 125_050_000]],
  ] as const)(
    "%j in %s may be thousands with a mark left out",
    (text, locale, decimals, readings) => {
      const typed = localizerFor(locale, "$", decimals).numbers.parse(text, "money");
      expect(typed).toEqual({ ok: false, problem: "ambiguous", readings });
    },
  );

  test("very long text is refused", () => {
    expect(numbers.parse("9".repeat(5e6), "whole")).toMatchObject({ problem: "tooLarge" });
    expect(numbers.parseSide("x".repeat(5e6), "in")).toMatchObject({ problem: "notANumber" });
  });

  test.each([
    ["1.250", "money", [125, 125_000]],
    ["1.255", "money", [125_500]],
    ["1,250", "quantity", [1250, 1_250_000]],
    ["8,875 %", "percent", [8875]],
  ] as const)("%s as %s offers the readings that fit", (text, kind, readings) => {
    expect(numbers.parse(text, kind)).toEqual({ ok: false, problem: "ambiguous", readings });
  });
});

describe("a currency symbol used as the decimal mark", () => {
  const parseEuros = (text: string) => localizerFor("fr-FR", "€").numbers.parse(text, "money");

  test.each([
    ["12€50", "fr-FR", "€", 2, 1250],
    ["0€05", "fr-FR", "€", 2, 5],
    ["12€0", "fr-FR", "€", 2, 1200],
    ["1\u202F250€50", "fr-FR", "€", 2, 125_050],
    ["1.250€50", "es-ES", "€", 2, 125_050],
    ["1,250€50", "fr-FR", "€", 2, 125_050],
    ["12$50", "fr-CA", "$", 2, 1250],
    ["１２元５０", "zh-CN", "¥", 2, 1250],
    ["12dt500", "fr-TN", "DT", 3, 12_500],
  ])("%j is parsed in %s", (text, locale, symbol, decimals, expectedValue) => {
    const result = localizerFor(locale, symbol, decimals).numbers.parse(text, "money");
    expect(result).toEqual({ ok: true, value: expectedValue });
  });

  test("is ambiguous with fewer digits than the currency has decimals", () => {
    expect(parseEuros("12€5")).toEqual({ ok: false, problem: "ambiguous", readings: [1205, 1250] });
  });

  test.each([
    ["12€500", "tooPrecise"],
    ["12,5€50", "notANumber"],
    ["1.250,000€50", "notANumber"],
    ["12$50", "notANumber"],
    ["12€50€25", "notANumber"],
    ["-12€50", "negative"],
    ["1000000000000€01", "tooLarge"],
  ])("%j is rejected as %s", (text, expectedProblem) => {
    expect(parseEuros(text)).toEqual({ ok: false, problem: expectedProblem, readings: [] });
  });

  test.each(["2 €50", "2 € 50", "12€ 50", "12€50€", "€12€50"])(
    "does not merge the two numbers in %j",
    (text) => {
      expect(parseEuros(text)).toMatchObject({ ok: false, problem: "notANumber" });
    },
  );

  test("is rejected for a currency without decimals", () => {
    const result = localizerFor("ja-JP", "¥", 0).numbers.parse("12円500", "money");
    expect(result).toMatchObject({ ok: false, problem: "tooPrecise" });
  });
});

describe("a stored value", () => {
  test("opens without grouping or needless zeros", () => {
    const french = localizerFor("fr-FR").numbers;
    expect(french.toField(123_450, "money")).toBe("1234,50");
    expect(french.toField(123_400, "money")).toBe("1234");
    expect(french.toField(2500, "quantity")).toBe("2,5");
    expect(french.toField(0, "percent")).toBe("0");
    expect(french.toField(null, "whole")).toBe("");
  });

  const regions = [
    null,
    ..."US GB IN FR CA CH TN ES MX AR PE 419 ID MY BN VN JP KR CN TW ZA DE SA EG NP".split(" "),
  ];
  const localizerWith = (symbol: fc.Arbitrary<string>) =>
    fc
      .record({
        language: fc.constantFrom(...LANGUAGES),
        region: fc.constantFrom(...regions),
        currency: fc.record({ symbol, decimals: fc.constantFrom(...CURRENCY_DECIMALS) }),
      })
      .map(createLocalizer);
  const anyLocalizer = localizerWith(fc.constantFrom("$", "S/.", "1", ".", ","));
  const upTo = (max: number) =>
    fc.oneof(fc.nat(Math.min(max, 999_999)), fc.integer({ min: 0, max }));
  const seeded = { seed: 4, numRuns: 3000 };

  test.each([
    ["money", MAX_MONEY],
    ["quantity", MAX_QUANTITY],
    ["percent", HUNDRED_PERCENT],
    ["whole", 10 ** 12],
  ] as const)("of %s is unchanged by opening and saving it", (kind, max) => {
    const property = fc.property(anyLocalizer, upTo(max), ({ numbers }, value) => {
      expect(numbers.parse(numbers.toField(value, kind), kind)).toEqual({ ok: true, value });
    });
    fc.assert(property, seeded);
  });

  test.each(MEASURES)("of a side in %s is unchanged by opening and saving it", (measure) => {
    const side = fc
      .tuple(upTo(10 ** 7), fc.constantFrom(1, 1000, SIDE_SCALE / 64, 100_000))
      .map(([steps, step]) => steps * step);
    const property = fc.property(anyLocalizer, side, ({ numbers }, value) => {
      const text = numbers.sideToField(value, measure);
      expect(numbers.parseSide(text, measure)).toEqual({ ok: true, value });
    });
    fc.assert(property, seeded);
  });

  test("of money is unchanged by pasting it as it is shown", () => {
    const symbol = fc.constantFrom(...regions.map((region) => getRegionCurrency(region).symbol));
    const property = fc.property(
      localizerWith(symbol),
      upTo(MAX_MONEY),
      ({ format, numbers }, value) => {
        expect(numbers.parse(format.money(value), "money")).toEqual({ ok: true, value });
      },
    );
    fc.assert(property, seeded);
  });
});
