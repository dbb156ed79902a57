import { CountryInput } from "@panetally/contracts/settings/inputs";
import type { Settings } from "@panetally/contracts/settings/records";
import { isTaxCharged } from "@panetally/contracts/settings/tax-settings";
import { createUnnamedTax, sumTaxPercents } from "@panetally/contracts/tax/rates";
import type { Tax } from "@panetally/contracts/tax/records";
import type { NumberFields } from "@panetally/i18n/number-fields";
import { applyCountry, listSuggestedTaxes } from "@panetally/services/settings/country-defaults";
import { confirmCountry } from "@panetally/services/settings/update-country";

import { useForm, type Form } from "@/components/form/use-form";
import { useCurrencyQuestions } from "@/features/settings/use-currency-questions";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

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
  return listSuggestedTaxes(region)[0] ?? createUnnamedTax(0);
}

/** The business's default tax if it has one, under the country's name if it has no name. */
function getInitialTax({ region, defaultTaxPercent, defaultTaxParts, business }: Settings): Tax {
  const suggested = getSuggestedTax(region);
  if (defaultTaxPercent === 0) return suggested;
  if (defaultTaxParts !== null) return defaultTaxParts;
  const match = listSuggestedTaxes(region).find((tax) => sumTaxPercents(tax) === defaultTaxPercent);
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
      chargesTax: isTaxCharged(settings),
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
