import { hasQuotedOpenings } from "@panetally/contracts/openings/quote-lines";
import { BUILT_IN_UNITS } from "@panetally/contracts/stock/records";
import { calculateQuantity } from "@panetally/contracts/stock/sizes";
import { useState, type ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { useTypedNumber } from "@/components/form/use-typed-number";
import { Chip } from "@/components/ui/chip";
import { Inline, Shares } from "@/components/ui/layout";
import type { LineValues } from "@/features/billing/editor/document-values";
import {
  getLineCharging,
  setLineSizes,
  setLineUnit,
} from "@/features/billing/editor/product-lines";
import { UnitField } from "@/features/inventory/unit-field";
import { QuantityField } from "@/features/sizes/quantity-field";
import { SizeRows } from "@/features/sizes/size-rows";
import { SizesSheet } from "@/features/sizes/sizes-sheet";
import { useLocalizer } from "@/hooks/use-localizer";

type LineQuantityProps = { readonly field: Field<LineValues>; readonly isQuote: boolean };

/** A line's quantity, unit and sizes. A typed quantity overrides the sizes, which stay on the line. */
export function LineQuantity({ field, isQuote }: LineQuantityProps): ReactNode {
  const { t, format, numbers } = useLocalizer();
  const sizes = useValue(field.at("sizes"));
  const unit = useValue(field.at("unit"));
  const quantity = useTypedNumber(field.at("quantity"), "quantity");
  const [isMeasuring, setIsMeasuring] = useState(false);
  const calculatedQuantity = sizes && calculateQuantity(sizes, unit);
  const isOverridden = calculatedQuantity !== null && calculatedQuantity !== quantity;
  const unitField = {
    ...field.at("unit"),
    set: (picked: string | null) => field.set(setLineUnit(field.get(), picked, numbers)),
  };
  return (
    <>
      <Shares least={112}>
        <QuantityField
          field={field.at("quantity")}
          label={t("document.quantity")}
          onMeasure={() => setIsMeasuring(true)}
        />
        <UnitField
          field={unitField}
          label={t("billing.editor.unit")}
          optional
          units={BUILT_IN_UNITS}
        />
      </Shares>
      <SizeRows chargedUnit={isOverridden ? null : unit} sizes={sizes} />
      {isOverridden ? (
        <Inline>
          <Chip
            label={t("survey.sizes.useCalculated", {
              quantity: format.quantityOf(calculatedQuantity, unit),
            })}
            onPress={() => field.set(setLineSizes(field.get(), sizes, numbers))}
            testID="action-useSizes"
          />
        </Inline>
      ) : null}
      {isMeasuring ? (
        <SizesSheet
          charging={getLineCharging(field.get())}
          hint={
            isQuote && hasQuotedOpenings([{ sizes }]) ? t("survey.sizes.changesSurvey") : undefined
          }
          onClose={() => setIsMeasuring(false)}
          onEntered={(entered, enteredUnit) => {
            setIsMeasuring(false);
            field.set(setLineSizes({ ...field.get(), unit: enteredUnit }, entered, numbers));
            field.at("quantity").validate();
          }}
          sizes={sizes}
          unit={unit}
        />
      ) : null}
    </>
  );
}
