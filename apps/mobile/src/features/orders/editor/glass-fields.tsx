import type { GlassItem } from "@panetally/contracts/orders/records";
import { getGlassName } from "@panetally/i18n/order-text";
import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { TextField } from "@/components/form/text-field";
import { Section } from "@/components/ui/card";
import { GrowingRows } from "@/components/ui/growing-rows";
import { Shares } from "@/components/ui/layout";
import { SelectAllChip, SizeSwitch } from "@/features/orders/size-switches";
import { useLocalizer } from "@/hooks/use-localizer";

import type { GlassValues } from "./order-values";

type GlassFieldsProps = { readonly item: GlassItem; readonly field: Field<GlassValues> };

/** One kind of glass. Its sizes can be left out, and are never typed. */
export function GlassFields({ item, field }: GlassFieldsProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const sizesField = field.at("sizes");
  return (
    <Section
      end={item.sizes.length > 1 ? <SelectAllChip field={sizesField} /> : null}
      title={getGlassName(item, localizer)}
    >
      <Shares least={150}>
        <TextField
          field={field.at("name")}
          label={t("document.description")}
          placeholder={t("orders.glass")}
        />
        <NumberField
          field={field.at("unitCost")}
          kind="money"
          label={t("orders.costPer", { unit: format.unit(item.unit) })}
        />
      </Shares>
      <GrowingRows
        initialCount={20}
        items={[...item.sizes.entries()]}
        renderRow={([index, size]) => (
          <SizeSwitch field={sizesField.at(index).at("isIncluded")} key={index} size={size} />
        )}
      />
    </Section>
  );
}
