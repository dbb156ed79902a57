import type { Language } from "@panetally/contracts/languages";
import type { Money } from "@panetally/contracts/numbers";
import { toCurrency as toChineseCurrency } from "n2words/zh-Hans-CN";

import type { Localizer } from "./localizer";
import { inflectNumber, spellNumber } from "./number-words";
import { digitsOf } from "./scaled-digits";

type UnitName = readonly [plural: string, singular?: string];
type UnitNames = { readonly major: UnitName; readonly minor?: UnitName };

// As they are written on bills, where that differs from `Intl`'s name.
const UNIT_NAMES: Readonly<Record<string, Partial<Record<Language, UnitNames>>>> = {
  IDR: { id: { major: ["rupiah"] }, ms: { major: ["rupiah"] } },
  INR: {
    en: { major: ["rupees", "rupee"], minor: ["paise", "paisa"] },
    hi: { major: ["रुपये", "रुपया"], minor: ["पैसे", "पैसा"] },
  },
  JPY: { ja: { major: ["円"] } },
  KRW: { ko: { major: ["원"] } },
  MXN: { es: { major: ["pesos", "peso"] } },
  MYR: { en: { major: ["ringgit"], minor: ["sen"] }, ms: { major: ["ringgit"], minor: ["sen"] } },
  VND: { vi: { major: ["đồng"] } },
};

function getIntlUnitName(code: string, language: Language, count: number): string {
  const formatter = new Intl.NumberFormat(language, {
    style: "currency",
    currency: code,
    currencyDisplay: "name",
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  return formatter.format(count).replace(/\d/, "").trim();
}

function getUnitNames(code: string | null, { language, currency }: Localizer): UnitNames {
  if (code === null) return { major: [currency.symbol] };
  return (
    UNIT_NAMES[code]?.[language] ?? {
      major: [getIntlUnitName(code, language, 2), getIntlUnitName(code, language, 1)],
    }
  );
}

function spellUnits(
  count: number,
  [plural, singular = plural]: UnitName,
  { t, language, region }: Localizer,
): string {
  const unit = count === 1 ? singular : plural;
  const words = inflectNumber(spellNumber(count, language, region), unit, language);
  if (count === 0 || count % 1e6 !== 0) return t("document.wordsUnit", { words, unit });
  // French and Spanish put "de" between a round million and its unit, and French elides it.
  const text = t("document.wordsMillions", { words, unit });
  return language === "fr" ? text.replace(/ de (?=[aeiou])/, " d’") : text;
}

/** "One thousand rupees and fifty paise only". `amount` is not negative. A minor unit without a name is written as a fraction. */
export function formatAmountInWords(
  amount: Money,
  currencyCode: string | null,
  localizer: Localizer,
): string {
  const { t, language, currency } = localizer;
  const { whole, fraction } = digitsOf(amount, currency.decimals);
  if (language === "zh" && currencyCode === "CNY" && fraction.length <= 2)
    return `人民币${toChineseCurrency(`${whole}.${fraction.padEnd(2, "0")}`).replace("圆", "元")}`;

  const names = getUnitNames(currencyCode, localizer);
  const major = spellUnits(Number(whole), names.major, localizer);
  const minor =
    names.minor !== undefined && fraction.length === 2
      ? spellUnits(Number(fraction), names.minor, localizer)
      : `${fraction}/${10 ** fraction.length}`;
  const text =
    Number(fraction) === 0
      ? t("document.wordsWhole", { major })
      : t("document.wordsFraction", { major, minor });
  return text.charAt(0).toUpperCase() + text.slice(1);
}
