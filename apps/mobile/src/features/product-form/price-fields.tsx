import { PRODUCT_UNITS } from "@panetally/contracts/products/defaults";
import { MEASURES, type Measure } from "@panetally/contracts/stock/records";
import type { ReactNode } from "react";

import { FieldFrame } from "@/components/form/field-frame";
import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { TextField } from "@/components/form/text-field";
import { usePicked, useValue } from "@/components/form/use-field";
import { Shares } from "@/components/ui/layout";
import { Segments } from "@/components/ui/segments";
import { UnitField } from "@/features/inventory/unit-field";
import { ChargingExamples } from "@/features/product-form/charging-examples";
import type { PriceValues } from "@/features/product-form/price-values";
import { SideField } from "@/features/product-form/side-field";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

type PriceFieldsProps = { readonly form: Field<PriceValues> };

export function PriceFields({ form }: PriceFieldsProps): ReactNode {
  const { t } = useLocalizer();
  const { pricesIncludeTax } = useSettings();
  const isUnnamed = usePicked(form.at("name"), (name) => name === "");
  return (
    <>
      <TextField
        autoFocus={isUnnamed}
        field={form.at("name")}
        label={t("inventory.name")}
        placeholder={t("products.nameExample")}
      />
      <Shares least={152}>
        <UnitField field={form.at("unit")} label={t("products.pricedBy")} units={PRODUCT_UNITS} />
        <NumberField
          field={form.at("unitPrice")}
          kind="money"
          label={t(pricesIncludeTax ? "document.unitPriceWithTax" : "document.unitPrice")}
        />
      </Shares>
    </>
  );
}

type MeasureFieldProps = {
  readonly field: Field<Measure>;
  /** Called in place of setting `field`, so that the caller can ask first. */
  readonly onChange: (measure: Measure) => void;
};

export function MeasureField({ field, onChange }: MeasureFieldProps): ReactNode {
  const { t } = useLocalizer();
  const label = t("inventory.sizes.measure");
  return (
    <FieldFrame field={field} label={label}>
      <Segments
        choices={MEASURES.map((value) => ({ value, label: t(`units.measure.${value}`) }))}
        label={label}
        onChange={onChange}
        testID="field-measure"
        value={useValue(field)}
      />
    </FieldFrame>
  );
}

export function ChargingFields({ form }: PriceFieldsProps): ReactNode {
  const { t, format } = useLocalizer();
  const unit = useValue(form.at("unit"));
  const measure = useValue(form.at("measure"));
  return (
    <>
      <SideField field={form.at("step")} label={t("products.step")} measure={measure} />
      <NumberField
        field={form.at("minimum")}
        kind="quantity"
        label={t("products.minimum")}
        unit={format.unit(unit)}
      />
      <ChargingExamples form={form} />
    </>
  );
}
