/** A device for each of the ten languages. */
export const LOCALES = {
  en: "en-US",
  zh: "zh-CN",
  fr: "fr-FR",
  hi: "hi-IN",
  id: "id-ID",
  ja: "ja-JP",
  ko: "ko-KR",
  ms: "ms-MY",
  es: "es-ES",
  vi: "vi-VN",
} as const;

/** Dollars, and sizes that start in millimetres. */
export const METRIC_DEVICE = { locale: "en-CA" } as const;
