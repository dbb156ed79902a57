import type { Language } from "@panetally/contracts/languages";
import type { Money } from "@panetally/contracts/numbers";
import { toCurrency as toChineseCurrency } from "n2words/zh-Hans-CN";

import type { Localizer } from "./localizer";
import { spellNumber } from "./number-words";
import { digitsOf } from "./scaled-digits";

type UnitNames = readonly [major: string, minor?: string];

// As they are written on bills, where that differs from `Intl`'s name.
const UNIT_NAMES: Readonly<Record<string, Partial<Record<Language, UnitNames>>>> = {
  IDR: { id: ["rupiah"], ms: ["rupiah"] },
  INR: { en: ["rupees", "paise"], hi: ["रुपये", "पैसे"] },
  JPY: { ja: ["円"] },
  KRW: { ko: ["원"] },
  MXN: { es: ["pesos"] },
  MYR: { en: ["ringgit", "sen"], ms: ["ringgit", "sen"] },
  VND: { vi: ["đồng"] },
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

function getUnitNames(
  code: string | null,
  whole: string,
  { language, currency }: Localizer,
): UnitNames {
  if (code === null) return [currency.symbol];
  return (
    UNIT_NAMES[code]?.[language] ?? [getIntlUnitName(code, language, Math.min(Number(whole), 2))]
  );
}

/** "One thousand rupees and fifty paise only". `amount` is not negative. A minor unit without a name is a fraction, as on a cheque. */
export function formatAmountInWords(
  amount: Money,
  currencyCode: string | null,
  localizer: Localizer,
): string {
  const { t, language, region, currency } = localizer;
  const { whole, fraction } = digitsOf(amount, currency.decimals);
  if (language === "zh" && currencyCode === "CNY" && fraction.length <= 2)
    return `人民币${toChineseCurrency(`${whole}.${fraction.padEnd(2, "0")}`).replace("圆", "元")}`;

  const spell = (digits: string): string => spellNumber(Number(digits), language, region);
  const [majorName, minorName] = getUnitNames(currencyCode, whole, localizer);
  // French and Spanish put "de" between a round million and its unit.
  const isRoundMillion = /[1-9]0{6,}$/.test(whole);
  const major = t(isRoundMillion ? "document.wordsMillions" : "document.wordsUnit", {
    words: spell(whole),
    unit: majorName,
  }).replace(/ de (?=euro)/, language === "fr" ? " d’" : " de ");
  const minor =
    minorName !== undefined && fraction.length === 2
      ? t("document.wordsUnit", { words: spell(fraction), unit: minorName })
      : `${fraction}/${10 ** fraction.length}`;
  const text =
    Number(fraction) === 0
      ? t("document.wordsWhole", { major })
      : t("document.wordsFraction", { major, minor });
  return text.charAt(0).toUpperCase() + text.slice(1);
}
