import type { Language } from "@panetally/contracts/languages";
import { toCardinal as spellBritishEnglish } from "n2words/en-GB";
import { toCardinal as spellIndianEnglish } from "n2words/en-IN";
import { toCardinal as spellSpanishGroup } from "n2words/es-MX";
import { toCardinal as spellFrench } from "n2words/fr-FR";
import { toCardinal as spellHindi } from "n2words/hi-IN";
import { toCardinal as spellIndonesian } from "n2words/id-ID";
import { toCardinal as spellPlainJapanese } from "n2words/ja-JP";
import { toCardinal as spellPlainKorean } from "n2words/ko-KR";
import { toCardinal as spellMalay } from "n2words/ms-MY";
import { toCardinal as spellPlainVietnamese } from "n2words/vi-VN";
import { toCardinal as spellChinese } from "n2words/zh-Hans-CN";

const SPANISH_SCALES = [
  [1e12, "billón", "billones"],
  [1e6, "millón", "millones"],
] as const;

/** n2words 4.0 repeats "millones" from a thousand million up, and does not shorten "uno" before a noun. */
function spellSpanish(value: number): string {
  const scale = SPANISH_SCALES.find(([size]) => value >= size);
  if (scale === undefined)
    return spellSpanishGroup(value)
      .replaceAll("veintiuno", "veintiún")
      .replace(/\buno\b/g, "un");
  const [size, singular, plural] = scale;
  const [count, remainder] = [Math.floor(value / size), value % size];
  const head = `${spellSpanish(count)} ${count === 1 ? singular : plural}`;
  return remainder === 0 ? head : `${head} ${spellSpanish(remainder)}`;
}

// The forms that a stroke cannot turn into another numeral.
const FORMAL_KANJI: Readonly<Record<string, string>> = { 一: "壱", 二: "弐", 三: "参", 十: "拾" };

// On a bill each "one" is written out, so that no digit can be put before its scale.
const spellJapanese = (value: number): string =>
  spellPlainJapanese(value)
    .replace(/(?<![一二三四五六七八九])(?=[十百千])/g, "一")
    .replace(/[一二三十]/g, (numeral) => FORMAL_KANJI[numeral] ?? numeral);

const spellKorean = (value: number): string =>
  spellPlainKorean(value)
    .replaceAll(" ", "")
    .replace(/(?<![일이삼사오육칠팔구])(?=[십백천])|(?<=^|[억조])(?=[만억조])/g, "일");

/** "Lẻ" stands only before units. Before tens, a bill names the missing hundreds. */
const spellVietnamese = (value: number): string =>
  spellPlainVietnamese(value).replace(/lẻ (?=mười|\S+ mươi)/g, "không trăm ");

// Each calls its library inside a function, so that only the language in use is evaluated.
const SPELLERS: Readonly<Record<Language, (value: number) => string>> = {
  en: (value) => spellBritishEnglish(value),
  es: spellSpanish,
  fr: (value) => spellFrench(value),
  hi: (value) => spellHindi(value),
  id: (value) => spellIndonesian(value),
  ja: spellJapanese,
  ko: spellKorean,
  ms: (value) => spellMalay(value),
  vi: spellVietnamese,
  zh: (value) => spellChinese(value),
};

/** English here counts in lakhs and crores. */
const LAKH_REGIONS = ["BD", "IN", "NP", "PK"];

/** `value` is a whole number, spelled as it stands before a currency's name. */
export const spellNumber = (value: number, language: Language, region: string | null): string =>
  language === "en" && LAKH_REGIONS.includes(region ?? "")
    ? spellIndianEnglish(value)
    : SPELLERS[language](value);

// The French and Spanish names of currencies that are feminine.
const FEMININE_UNIT = /^(livre|roupie|couronne|libra|rupia|corona|lira)/;

/** Makes French or Spanish `words` agree with the currency's name `unit`. A count of millions stays masculine. */
export function inflectNumber(words: string, unit: string, language: Language): string {
  if (!FEMININE_UNIT.test(unit)) return words;
  if (language === "fr") return words.replace(/\bun$/, "une");
  if (language !== "es") return words;
  return words.replace(/ientos(?!.*llon)/g, "ientas").replace(/(\bu|ú)n$/, "una");
}
