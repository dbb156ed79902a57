import { recordUsedRanges } from "@panetally/contracts/billing/numbering";
import { MAX_REGISTRATIONS, TITLE_KINDS } from "@panetally/contracts/documents/constants";
import type { Title } from "@panetally/contracts/documents/page-options";
import { LANGUAGES } from "@panetally/contracts/languages";
import { THOUSANDTHS } from "@panetally/contracts/numbers";
import { toCurrencyFields } from "@panetally/contracts/settings/currency";
import { createBaseSettings, type LocalDefaults } from "@panetally/contracts/settings/defaults";
import type { CountryInput } from "@panetally/contracts/settings/inputs";
import type { Settings } from "@panetally/contracts/settings/records";
import { isTaxCharged } from "@panetally/contracts/settings/tax-settings";
import { getTaxFields, isSameTax, MAX_NAMED_TAXES } from "@panetally/contracts/tax/rates";
import type { Tax } from "@panetally/contracts/tax/records";
import {
  getCountry,
  getLocalized,
  LANGUAGE_PREFIXES,
  type Country,
  type TaxSuggestion,
} from "@panetally/i18n/countries";
import { getRegionCurrency } from "@panetally/i18n/currencies";
import { getRegionPaper } from "@panetally/i18n/regions";
import * as Equal from "effect/Equal";

const ORDER_PREFIXES = { default: "PO-", es: "PED-", fr: "BC-" };

export const toSuggestedTax = ({ parts }: TaxSuggestion): Tax =>
  parts.map(([name, percent]) => ({ name, percent: Math.round((percent ?? 0) * THOUSANDTHS) }));

export const listSuggestedTaxes = (region: string | null): ReadonlyArray<Tax> =>
  (getCountry(region).taxes ?? []).map(toSuggestedTax);

/** The suggestion that `tax` was made from: the same tax, or else the first with the same names. */
function findTaxSuggestion({ taxes = [] }: Country, tax: Tax | null): TaxSuggestion | undefined {
  const joinNames = (parts: Tax) => parts.map(({ name }) => name).join();
  return (
    taxes.find((suggestion) => isSameTax(toSuggestedTax(suggestion), tax)) ??
    taxes.find(
      (suggestion) => tax !== null && joinNames(toSuggestedTax(suggestion)) === joinNames(tax),
    )
  );
}

const listTitles = ({ titles = {} }: Country): ReadonlyArray<Title> =>
  LANGUAGES.flatMap((language) =>
    TITLE_KINDS.flatMap((kind) => {
      const text = titles[language]?.[kind];
      return text === undefined ? [] : [{ language, kind, text }];
    }),
  );

/** The settings of a first launch. They charge no tax, and `tax` only chooses the labels of the registration numbers. */
export function createCountrySettings(
  { language, region }: LocalDefaults,
  tax: Tax | null = null,
): Settings {
  const base = createBaseSettings(language);
  const country = getCountry(region);
  const localize = <Value>(values: Parameters<typeof getLocalized<Value>>[0]) =>
    getLocalized(values, language);
  const [quotePrefix, invoicePrefix, creditNotePrefix] = localize(
    country.prefixes ?? LANGUAGE_PREFIXES,
  );
  const [taxNumberLabel = null, ...otherLabels] = localize<ReadonlyArray<string | null>>(
    findTaxSuggestion(country, tax)?.numberLabels ?? country.numberLabels ?? { default: [] },
  );
  const currency = getRegionCurrency(region);
  return {
    ...base,
    ...toCurrencyFields(currency),
    region,
    quotePrefix,
    invoicePrefix,
    creditNotePrefix,
    orderPrefix: localize(ORDER_PREFIXES),
    unitSystem: country.unitSystem ?? base.unitSystem,
    maxNumberLength: country.maxNumberLength ?? null,
    business: {
      ...base.business,
      taxName: country.taxName === undefined ? null : localize(country.taxName),
    },
    branding: {
      ...base.branding,
      taxNumberLabel,
      registrations: otherLabels.flatMap((label) =>
        label === null ? [] : [{ label, value: null }],
      ),
      paymentCode: { ...base.branding.paymentCode, scheme: country.paymentScheme ?? null },
    },
    pageOptions: {
      ...base.pageOptions,
      ...country.pageOptions,
      paper: getRegionPaper(region),
      titles: listTitles(country),
      terms: {
        ...base.pageOptions.terms,
        receipt: localize(country.receiptTerms ?? { default: null }),
      },
    },
  };
}

/** Every set of defaults that `settings` can have started from. */
function listEarlierDefaults(settings: Settings): ReadonlyArray<Settings> {
  const { region, countryStatus } = settings;
  if (countryStatus === "kept") {
    const base = createBaseSettings(settings.language);
    return [{ ...base, pageOptions: { ...base.pageOptions, paper: getRegionPaper(region) } }];
  }
  const taxes = [null, ...listSuggestedTaxes(region)];
  return LANGUAGES.flatMap((language) =>
    taxes.map((tax) => createCountrySettings({ language, region }, tax)),
  );
}

/** Replaces each of `keys` that still has an earlier default. A value that the user has set stays. */
function replaceDefaults<Fields extends object>(
  keys: ReadonlyArray<keyof Fields>,
  { current, earlier, next }: { current: Fields; earlier: ReadonlyArray<Fields>; next: Fields },
): Fields {
  const replaced = { ...current };
  for (const key of keys) {
    if (earlier.some((defaults) => Equal.equals(defaults[key], current[key])))
      replaced[key] = next[key];
  }
  return replaced;
}

function applyTax(settings: Settings, { region, tax }: CountryInput): Partial<Settings> {
  const country = getCountry(region);
  const isOtherCountry = settings.region !== region && settings.countryStatus !== "kept";
  const obsoleteTaxes = isOtherCountry ? listSuggestedTaxes(settings.region) : [];
  const keptTaxes = settings.taxes.filter(
    (stored) => !obsoleteTaxes.some((obsolete) => isSameTax(obsolete, stored)),
  );
  if (tax === null)
    return {
      defaultTaxPercent: 0,
      defaultTaxParts: null,
      taxes: keptTaxes,
      pricesIncludeTax: false,
    };

  const { taxPercent, taxParts } = getTaxFields(tax);
  const chosen = findTaxSuggestion(country, tax);
  const isFirstTax =
    isOtherCountry || settings.countryStatus !== "confirmed" || !isTaxCharged(settings);
  const otherTaxes =
    country.usesEveryTax && isFirstTax
      ? (country.taxes ?? []).filter((suggestion) => suggestion !== chosen).map(toSuggestedTax)
      : [];
  const addedTaxes = [...(taxParts === null ? [] : [taxParts]), ...otherTaxes].filter(
    (added) => !keptTaxes.some((stored) => isSameTax(stored, added)),
  );
  // A business that already quotes with this country's tax keeps its way of pricing.
  const keepsPricing = !isOtherCountry && isTaxCharged(settings);
  return {
    defaultTaxPercent: taxPercent,
    defaultTaxParts: taxParts,
    taxes: [...keptTaxes, ...addedTaxes].slice(0, MAX_NAMED_TAXES),
    pricesIncludeTax: keepsPricing
      ? settings.pricesIncludeTax
      : (country.pricesIncludeTax ?? false),
  };
}

function applyCurrency(settings: Settings, region: string): Partial<Settings> {
  const currency = getRegionCurrency(region);
  // The region's currency was applied at the first launch, so any other is the user's choice. Version 1.0.0 gave some regions "$".
  const hasFallbackSymbol = settings.countryStatus === "kept" && settings.currencySymbol === "$";
  if (settings.region === region && !hasFallbackSymbol) return {};
  const isSame =
    settings.currencyCode === null
      ? settings.currencySymbol === currency.symbol
      : settings.currencyCode === currency.code;
  return isSame ? { currencyCode: currency.code } : toCurrencyFields(currency);
}

/** Returns `settings` once the user has accepted the country `input.region`. It converts no amount. */
export function applyCountry(settings: Settings, input: CountryInput): Settings {
  const next = createCountrySettings(
    { language: settings.language, region: input.region },
    input.tax,
  );
  const earlier = listEarlierDefaults(settings);
  const compare = <Fields>(select: (source: Settings) => Fields) => ({
    current: select(settings),
    earlier: earlier.map(select),
    next: select(next),
  });
  const omitDefaults = <Item>(select: (source: Settings) => ReadonlyArray<Item>) =>
    select(settings).filter(
      (item) => !earlier.flatMap(select).some((other) => Equal.equals(other, item)),
    );

  const ownTitles = omitDefaults(({ pageOptions }) => pageOptions.titles);
  const ownRegistrations = omitDefaults(({ branding }) => branding.registrations);
  // Confirming a country again changes only its tax and the labels that follow from that.
  const isRepeated = settings.countryStatus === "confirmed" && settings.region === input.region;
  const generalKeys = [
    "quotePrefix",
    "invoicePrefix",
    "creditNotePrefix",
    "orderPrefix",
    "unitSystem",
    "maxNumberLength",
  ] as const;
  const applied: Settings = {
    ...replaceDefaults(
      isRepeated ? [] : generalKeys,
      compare((source) => source),
    ),
    ...applyCurrency(settings, input.region),
    ...applyTax(settings, input),
    region: input.region,
    countryStatus: "confirmed",
    business: replaceDefaults(
      ["taxName"],
      compare(({ business }) => business),
    ),
    branding: {
      ...replaceDefaults(
        ["taxNumberLabel", "paymentCode"],
        compare(({ branding }) => branding),
      ),
      registrations: [
        ...ownRegistrations,
        ...next.branding.registrations.filter(
          ({ label }) => !ownRegistrations.some((own) => own.label === label),
        ),
      ].slice(0, MAX_REGISTRATIONS),
    },
    pageOptions: isRepeated
      ? settings.pageOptions
      : {
          ...replaceDefaults(
            [
              "paper",
              "terms",
              "fieldLabels",
              "lineCodeLabel",
              "isWorkDateShown",
              "isAmountInWordsShown",
              "isTaxBaseShown",
              "isSealBesideName",
            ],
            compare(({ pageOptions }) => pageOptions),
          ),
          titles: [
            ...ownTitles,
            ...next.pageOptions.titles.filter(
              ({ language, kind }) =>
                !ownTitles.some((own) => own.language === language && own.kind === kind),
            ),
          ],
        },
  };
  // A new prefix may have been used before.
  return recordUsedRanges(applied, []);
}
