import type { GlassSize } from "@panetally/contracts/orders/records";
import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { usePicked, useValue } from "@/components/form/use-field";
import { Chip } from "@/components/ui/chip";
import { SwitchRow } from "@/components/ui/switch-row";
import { useLocalizer } from "@/hooks/use-localizer";

import { getSizeRowTexts, GlassSizeFrame } from "./glass-size-frame";

type SizeSwitchProps = { readonly size: GlassSize; readonly field: Field<boolean> };

export function SizeSwitch({ size, field }: SizeSwitchProps): ReactNode {
  const localizer = useLocalizer();
  const isIncluded = useValue(field);
  return (
    <GlassSizeFrame size={size}>
      <SwitchRow
        onChange={(value) => field.set(value)}
        testID="field-isIncluded"
        value={isIncluded}
        {...getSizeRowTexts(size, localizer)}
      />
    </GlassSizeFrame>
  );
}

type Includable = { readonly isIncluded: boolean };

/** Switches every size off, or on once any is off. */
export function SelectAllChip<Size extends Includable>({
  field,
}: {
  readonly field: Field<ReadonlyArray<Size>>;
}): ReactNode {
  const { t } = useLocalizer();
  const areAllIncluded = usePicked(field, (sizes) => sizes.every(({ isIncluded }) => isIncluded));
  return (
    <Chip
      label={t(areAllIncluded ? "orders.selectNone" : "orders.selectAll")}
      onPress={() =>
        field.set(field.get().map((size) => ({ ...size, isIncluded: !areAllIncluded })))
      }
      testID="action-selectAll"
    />
  );
}
