import { documentNumber } from "@panetally/contracts/billing/numbering";
import { getCountry, getLocalized } from "@panetally/i18n/countries";
import { describeTax } from "@panetally/i18n/tax-text";
import { getTitle } from "@panetally/services/documents/page-setup";
import { applyCountry, listSuggestedTaxes } from "@panetally/services/settings/country-defaults";
import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { SwitchField } from "@/components/form/switch-field";
import { usePicked, useValue } from "@/components/form/use-field";
import { Chip } from "@/components/ui/chip";
import { Inline } from "@/components/ui/layout";
import { dotted } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { TaxPartFields } from "@/features/settings/tax-part-fields";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

import { RegionField } from "./region-field";
import { createTaxValues, getSuggestedTax, type CountryValues } from "./use-country-form";

type CountryFieldsProps = { readonly form: Field<CountryValues> };

function TaxFields({ form }: CountryFieldsProps): ReactNode {
  const localizer = useLocalizer();
  const { t, numbers } = localizer;
  const taxField = form.at("tax");
  const partCount = usePicked(taxField, ({ length }) => length);
  const suggestions = listSuggestedTaxes(useValue(form.at("region")));
  return (
    <>
      {suggestions.length > 1 ? (
        <Inline>
          {suggestions.map((tax, index) => (
            <Chip
              key={index}
              label={describeTax(tax, null, localizer)}
              onPress={() => taxField.set(createTaxValues(tax, numbers))}
              testID="suggested-tax"
            />
          ))}
        </Inline>
      ) : null}
      {Array.from({ length: partCount }, (_, index) => (
        <TaxPartFields field={taxField.at(index)} key={index} />
      ))}
      <Text tone="neutral" variant="caption">
        {t("settings.country.checkRate")}
      </Text>
    </>
  );
}

/** What confirming sets. */
function CountrySummary({
  region,
  chargesTax,
}: {
  readonly region: string;
  readonly chargesTax: boolean;
}): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const settings = applyCountry(useSettings(), {
    region,
    tax: chargesTax ? getSuggestedTax(region) : null,
  });
  const { currencySymbol, currencyCode, pageOptions } = settings;
  const summary = dotted(
    currencyCode === null || currencyCode === currencySymbol
      ? currencySymbol
      : `${currencySymbol} (${currencyCode})`,
    `${getTitle(settings, chargesTax ? "taxInvoice" : "invoice", localizer)} ${documentNumber(settings.invoicePrefix, settings.nextInvoiceSeq)}`,
    chargesTax && settings.pricesIncludeTax && t("billing.editor.pricesIncludeTax"),
    pageOptions.paper,
    t(`settings.units.systems.${settings.unitSystem}`),
  );
  return (
    <Text testID="country-summary" tone="neutral" variant="small">
      {summary}
    </Text>
  );
}

export function CountryFields({ form }: CountryFieldsProps): ReactNode {
  const { t, numbers, language } = useLocalizer();
  const region = useValue(form.at("region"));
  const chargesTax = useValue(form.at("chargesTax"));
  const { taxName } = getCountry(region);
  return (
    <>
      <RegionField
        field={form.at("region")}
        onPick={(picked) =>
          form.set({
            ...form.get(),
            region: picked,
            tax: createTaxValues(getSuggestedTax(picked), numbers),
          })
        }
      />
      <SwitchField
        field={form.at("chargesTax")}
        hint={taxName && getLocalized(taxName, language)}
        label={t("settings.country.chargesTax")}
      />
      {chargesTax ? <TaxFields form={form} /> : null}
      {region === null ? null : <CountrySummary chargesTax={chargesTax} region={region} />}
    </>
  );
}
