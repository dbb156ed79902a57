import { LANGUAGES, type Language } from "@panetally/contracts/languages";

/** One of the device's preferred locales, as expo-localization reports it. */
export type DeviceLocale = {
  readonly languageTag: string;
  readonly languageCode: string | null;
  readonly regionCode: string | null;
};

export const LANGUAGE_NAMES: Readonly<Record<Language, string>> = {
  en: "English",
  zh: "简体中文",
  fr: "Français",
  hi: "हिन्दी",
  id: "Bahasa Indonesia",
  ja: "日本語",
  ko: "한국어",
  ms: "Bahasa Melayu",
  es: "Español",
  vi: "Tiếng Việt",
};

function getLanguageCode({ languageCode, languageTag }: DeviceLocale): string {
  const code = languageCode ?? languageTag.split("-")[0] ?? "";
  // Android still reports Indonesian by its withdrawn code.
  return code === "in" ? "id" : code;
}

// From the Unicode CLDR's language matching: the language that speakers of another one read best.
const SECOND_LANGUAGES: Readonly<Record<string, Language>> = {
  ast: "es",
  ay: "es",
  ca: "es",
  eu: "es",
  gl: "es",
  gn: "es",
  qu: "es",
  br: "fr",
  co: "fr",
  ht: "fr",
  oc: "fr",
  jv: "id",
  su: "id",
};

export function deviceLanguage(locales: ReadonlyArray<DeviceLocale>): Language {
  const codes = locales.map(getLanguageCode);
  const candidates = [
    ...codes.map((code) => LANGUAGES.find((language) => language === code)),
    ...codes.map((code) => SECOND_LANGUAGES[code]),
  ];
  return candidates.find((language) => language !== undefined) ?? "en";
}

/** Only a well-formed region counts, since Intl throws on any other. */
export const deviceRegion = (locales: ReadonlyArray<DeviceLocale>): string | null =>
  locales
    .map(({ regionCode }) => regionCode?.toUpperCase() ?? "")
    .find((region) => /^([A-Z]{2}|\d{3})$/.test(region)) ?? null;
