import type { Measure } from "@panetally/contracts/stock/records";
import { useState, type ReactNode } from "react";

import type { Labelled } from "@/components/form/field-frame";
import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { Column } from "@/components/ui/layout";
import { FractionKeys } from "@/features/sizes/fraction-keys";
import { useLocalizer } from "@/hooks/use-localizer";

type SideFieldProps = Labelled & { readonly field: Field<string>; readonly measure: Measure };

/** A length in `measure`. In inches, the fraction keys appear once the field has had the focus. */
export function SideField({ field, measure, ...labelled }: SideFieldProps): ReactNode {
  const { t } = useLocalizer();
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  return (
    <Column>
      <NumberField
        field={field}
        kind={{ side: measure }}
        onFocus={() => setHasBeenFocused(true)}
        unit={t(`units.measure.${measure}`)}
        {...labelled}
      />
      {hasBeenFocused && measure === "in" ? (
        <FractionKeys label={t("products.addFraction")} side={field} />
      ) : null}
    </Column>
  );
}
