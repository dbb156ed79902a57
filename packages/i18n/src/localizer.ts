import type { LetterheadContent } from "@panetally/contracts/documents/letterhead";
import type { Language } from "@panetally/contracts/languages";
import type { Currency } from "@panetally/contracts/settings/records";
import type { i18n } from "i18next";

import { createFormats, type Formats } from "./formats";
import { createNumberFields, type NumberFields } from "./number-fields";
import { createNotation, createNumberFormats } from "./number-formats";
import { isMonthFirstRegion } from "./regions";
import { createTranslator, type Translate } from "./translator";

type LocalizerOptions = {
  readonly language: Language;
  readonly region: string | null;
  readonly currency: Currency;
};

/** What a letterhead keeps of the formats, so that no later rule changes them. */
type FormatChoices = Pick<LetterheadContent, "dateRegion" | "moneyDecimalMark">;

export type Localizer = LocalizerOptions &
  FormatChoices & {
    /** The format locale: the language with the business's region. */
    readonly locale: string;
    readonly i18n: i18n;
    readonly t: Translate;
    readonly format: Formats;
    readonly numbers: NumberFields;
  };

/** Chinese names its script, or it would mean Traditional on a device in Taiwan or Hong Kong. */
export const languageTag = (language: Language): string =>
  language === "zh" ? "zh-Hans" : language;

export const getLocale = (language: Language, region: string | null): string =>
  region === null ? languageTag(language) : `${languageTag(language)}-${region}`;

/** Where `Intl` has no English for a region, it falls back to American dates. Most such regions put the day first. */
function getDateRegion(language: Language, region: string | null): string | null {
  if (language !== "en" || region === null || isMonthFirstRegion(region)) return region;
  const sample = new Intl.DateTimeFormat(getLocale(language, region), {
    day: "numeric",
    month: "short",
  }).format(0);
  return /^\d/.test(sample) ? region : "GB";
}

function buildLocalizer(
  options: LocalizerOptions & Partial<FormatChoices & Pick<LetterheadContent, "labels">>,
): Localizer {
  const {
    language,
    region,
    currency,
    labels,
    dateRegion = getDateRegion(language, region),
  } = options;
  const locale = getLocale(language, region);
  const notation = createNotation(locale, currency, options.moneyDecimalMark);
  const numeric = createNumberFormats(notation);
  const i18n = createTranslator({ language, region, labels, formatCount: numeric.count });
  const { t } = i18n;
  return {
    language,
    region,
    dateRegion,
    moneyDecimalMark: notation.moneyDecimalMark,
    currency,
    locale,
    i18n,
    t,
    format: createFormats({
      language,
      notation,
      dateLocale: getLocale(language, dateRegion),
      numeric,
      t,
    }),
    numbers: createNumberFields(notation),
  };
}

const localizerCache = new Map<string, Localizer>();

function getOrBuild(key: string, options: Parameters<typeof buildLocalizer>[0]): Localizer {
  const localizer = localizerCache.get(key) ?? buildLocalizer(options);
  localizerCache.set(key, localizer);
  return localizer;
}

/** The same options give the same object, so it is cheap to call while rendering. */
export const createLocalizer = ({
  language,
  region,
  currency: { symbol, decimals },
}: LocalizerOptions): Localizer =>
  getOrBuild(`${language} ${region} ${decimals} ${symbol}`, {
    language,
    region,
    currency: { symbol, decimals },
  });

/** Uses the labels and the formats that `letterhead` stores. */
export function createLetterheadLocalizer(letterhead: LetterheadContent): Localizer {
  const { language, region, dateRegion, moneyDecimalMark, currency, labels } = letterhead;
  const options = { language, region, dateRegion, moneyDecimalMark, currency, labels };
  return getOrBuild(JSON.stringify(options), options);
}
