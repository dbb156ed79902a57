import type { Language } from "@panetally/contracts/languages";
import { createLocalizer } from "@panetally/i18n/localizer";

export const getLocalizer = (language: Language = "en") =>
  createLocalizer({ language, region: null, currency: { symbol: "$", decimals: 2 } });
