import { getTaxKey, isSameTax, sumTaxPercents } from "@panetally/contracts/tax/rates";
import type { Tax } from "@panetally/contracts/tax/records";
import { describeTax } from "@panetally/i18n/tax-text";
import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { useValue } from "@/components/form/use-field";
import { Chip } from "@/components/ui/chip";
import { Column, Inline } from "@/components/ui/layout";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

type TaxFieldProps = {
  readonly label: string;
  /** Shown while no named tax is selected. */
  readonly hint?: string;
  readonly percent: Field<string>;
  /** Null while the percent is a typed one. */
  readonly parts: Field<Tax | null>;
};

/** A percent to type, with each named tax one tap away. */
export function TaxField({ label, hint, percent, parts }: TaxFieldProps): ReactNode {
  const localizer = useLocalizer();
  const { numbers } = localizer;
  const { taxes } = useSettings();
  const selectedTax = useValue(parts);
  const otherTaxes = taxes.filter((tax) => !isSameTax(tax, selectedTax));

  // A typed 20 means "VAT 20" if that is the only named tax that comes to 20%.
  const matchNamedTax = (text: string): void => {
    const parsed = numbers.parse(text, "percent");
    const [match = null, ...otherMatches] = taxes.filter(
      (tax) => parsed.ok && sumTaxPercents(tax) === parsed.value,
    );
    parts.set(otherMatches.length === 0 ? match : null);
  };
  const selectTax = (tax: Tax): void => {
    percent.set(numbers.toField(sumTaxPercents(tax), "percent"));
    parts.set(tax);
  };

  return (
    <Column>
      <NumberField
        field={percent}
        hint={selectedTax === null ? hint : describeTax(selectedTax, null, localizer)}
        kind="percent"
        label={label}
        onChangeText={matchNamedTax}
      />
      {otherTaxes.length === 0 ? null : (
        <Inline>
          {otherTaxes.map((tax) => (
            <Chip
              key={getTaxKey(tax)}
              label={describeTax(tax, null, localizer)}
              onPress={() => selectTax(tax)}
              testID="named-tax"
            />
          ))}
        </Inline>
      )}
    </Column>
  );
}
