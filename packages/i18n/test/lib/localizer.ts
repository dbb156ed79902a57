import type { Language } from "@panetally/contracts/languages";
import type { CurrencyDecimals } from "@panetally/contracts/settings/records";

import { createLocalizer } from "../../src/localizer";

export const localizerFor = (locale: string, symbol = "$", decimals = 2) => {
  const [language, region = null] = locale.split("-");
  return createLocalizer({
    language: language as Language,
    region,
    currency: { symbol, decimals: decimals as CurrencyDecimals },
  });
};

export const plainSpaces = (text: string) => text.replace(/\s/g, " ");
