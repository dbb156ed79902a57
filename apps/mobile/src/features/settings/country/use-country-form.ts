import { CountryInput } from "@panetally/contracts/settings/inputs";
import type { Settings } from "@panetally/contracts/settings/records";
import { sumTaxPercents } from "@panetally/contracts/tax/rates";
import type { Tax } from "@panetally/contracts/tax/records";
import { getCountry } from "@panetally/i18n/countries";
import type { NumberFields } from "@panetally/i18n/number-fields";
import { applyCountry, toSuggestedTax } from "@panetally/services/settings/country-defaults";
import { confirmCountry } from "@panetally/services/settings/update-country";

import { useForm, type Form } from "@/components/form/use-form";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

import { useCurrencyQuestions } from "../use-currency-questions";

export type CountryValues = {
  readonly region: string | null;
  readonly chargesTax: boolean;
  readonly tax: ReadonlyArray<{ readonly name: string; readonly percent: string }>;
};

/** A percent of 0 is left blank, for the user to type. */
export const createTaxValues = (tax: Tax, numbers: NumberFields): CountryValues["tax"] =>
  tax.map(({ name, percent }) => ({
    name: name ?? "",
    percent: numbers.toField(percent || null, "percent"),
  }));

export function getSuggestedTax(region: string | null): Tax {
  const [suggestion] = getCountry(region).taxes ?? [];
  return suggestion === undefined ? [{ name: null, percent: 0 }] : toSuggestedTax(suggestion);
}

/** The business's default tax if it has one, under the country's name if it has no name. */
function getInitialTax({ region, defaultTaxPercent, defaultTaxParts, business }: Settings): Tax {
  const suggested = getSuggestedTax(region);
  if (defaultTaxPercent === 0) return suggested;
  if (defaultTaxParts !== null) return defaultTaxParts;
  const match = getCountry(region)
    .taxes?.map(toSuggestedTax)
    .find((tax) => sumTaxPercents(tax) === defaultTaxPercent);
  return (
    match ?? [
      {
        name: business.taxName ?? (suggested.length === 1 ? (suggested[0]?.name ?? null) : null),
        percent: defaultTaxPercent,
      },
    ]
  );
}

export function useCountryForm(onSaved: () => void): Form<CountryValues, Settings> {
  const { numbers } = useLocalizer();
  const settings = useSettings();
  const listCurrencyQuestions = useCurrencyQuestions();
  return useForm({
    initial: {
      region: settings.region,
      chargesTax: settings.defaultTaxPercent > 0,
      tax: createTaxValues(getInitialTax(settings), numbers),
    },
    schema: CountryInput,
    toInput: ({ region, chargesTax, tax }, readNumber) => ({
      region,
      tax: chargesTax
        ? tax.map(({ name }, index) => ({
            name,
            percent: readNumber(`tax.${index}.percent`, "percent"),
          }))
        : null,
    }),
    getFieldPath: (inputPath) => (inputPath === "tax" ? "tax.0.percent" : inputPath),
    listQuestions: (input) => listCurrencyQuestions(applyCountry(settings, input)),
    save: confirmCountry,
    onSaved,
  });
}
