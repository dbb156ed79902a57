import { expect, test } from "vitest";

import { formatAmountInWords } from "../src/amount-in-words";
import { getCurrency } from "../src/currencies";
import { createLocalizer } from "../src/localizer";

test.each([
  ["en-GB", "GBP", 1205_50, "One thousand two hundred and five British pounds and 50/100 only"],
  ["en-US", "USD", 1_00, "One US dollar only"],
  [
    "en-IN",
    "INR",
    21_05_015_05,
    "Twenty-one lakh five thousand and fifteen rupees and five paise only",
  ],
  ["hi-IN", "INR", 1_00_500_50, "एक लाख पाँच सौ रुपये और पचास पैसे मात्र"],
  ["fr-FR", "EUR", 80_081_10, "Quatre-vingt mille quatre-vingt-un euros et 10/100"],
  ["fr-FR", "EUR", 2_000_000_00, "Deux millions d’euros"],
  ["es-MX", "MXN", 21_031_00, "Veintiún mil treinta y un pesos 00/100"],
  ["es-MX", "MXN", 1_000_000_50, "Un millón de pesos 50/100"],
  ["es-ES", "EUR", 1_501_000_001_00, "Mil quinientos un millones un euros"],
  ["id-ID", "IDR", 1_500_011_000, "Satu miliar lima ratus juta sebelas ribu rupiah"],
  ["ms-MY", "MYR", 1100_05, "Seribu seratus ringgit dan lima sen sahaja"],
  ["vi-VN", "VND", 21_505_000, "Hai mươi mốt triệu năm trăm lẻ năm nghìn đồng"],
  ["ja-JP", "JPY", 132_000, "金壱拾参万弐千円也"],
  ["ko-KR", "KRW", 1_100_000, "일금 일백일십만원정"],
  ["zh-CN", "CNY", 10_500_05, "人民币壹万零伍佰元零伍分"],
  ["zh-CN", "USD", 100_00, "壹佰美元整"],
  ["ko-KR", "KRW", 100_011_000, "일금 일억일만일천원정"],
  ["vi-VN", "VND", 100_010, "Một trăm nghìn không trăm mười đồng"],
  ["en-IN", "INR", 1_01, "One rupee and one paisa only"],
  [
    "es-ES",
    "GBP",
    200_200_021_00,
    "Doscientos millones doscientas mil veintiuna libras esterlinas",
  ],
  ["fr-FR", "GBP", 21_00, "Vingt et une livres sterling"],
  ["en-KW", "KWD", 2_005, "Two Kuwaiti dinars and 005/1000 only"],
  ["en-GB", "GBP", 0, "Zero British pounds only"],
])("in %s, %s %i is %s", (locale, code, amount, expected) => {
  const { language, region } = new Intl.Locale(locale);
  expect(
    formatAmountInWords(
      amount,
      code,
      createLocalizer({ language, region, currency: getCurrency(code) }),
    ),
  ).toBe(expected);
});

test("a currency without a code is named by its symbol", () => {
  const localizer = createLocalizer({
    language: "en",
    region: null,
    currency: { symbol: "$t(x)", decimals: 0 },
  });
  expect(formatAmountInWords(12, null, localizer)).toBe("Twelve $t(x) only");
});
