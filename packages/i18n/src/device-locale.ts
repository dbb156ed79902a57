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

const languageOf = ({ languageCode, languageTag }: DeviceLocale): Language | undefined => {
  const code = languageCode ?? languageTag.split("-")[0];
  // Android still reports Indonesian by its withdrawn code.
  return code === "in" ? "id" : LANGUAGES.find((language) => language === code);
};

export const deviceLanguage = (locales: ReadonlyArray<DeviceLocale>): Language =>
  locales.map(languageOf).find((language) => language !== undefined) ?? "en";

/** Only a well-formed region counts, since Intl throws on any other. */
export const deviceRegion = (locales: ReadonlyArray<DeviceLocale>): string | null =>
  locales
    .map(({ regionCode }) => regionCode?.toUpperCase() ?? "")
    .find((region) => /^([A-Z]{2}|\d{3})$/.test(region)) ?? null;
