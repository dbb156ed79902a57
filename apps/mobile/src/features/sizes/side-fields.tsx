import { type Measure, MEASURES } from "@panetally/contracts/stock/records";
import { type ReactNode, useState } from "react";

import { SegmentsField } from "@/components/form/choice-field";
import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { Column, Shares } from "@/components/ui/layout";
import { useLocalizer } from "@/hooks/use-localizer";

import { FractionKeys } from "./fraction-keys";

export type SideInput = {
  readonly field: Field<string>;
  readonly label: string;
  readonly testID?: string;
  readonly hint?: string;
  readonly placeholder?: string;
};

type SideFieldsProps = { readonly inputs: ReadonlyArray<SideInput>; readonly measure: Measure };

/** Lengths side by side. In inches, the one that was last typed in has the fraction keys. */
export function SideFields({ inputs, measure }: SideFieldsProps): ReactNode {
  const { t } = useLocalizer();
  const [activeIndex, setActiveIndex] = useState<number | null>(null);
  const activeInput = activeIndex === null ? undefined : inputs[activeIndex];
  return (
    <Column>
      <Shares>
        {inputs.map((input, index) => (
          <NumberField
            key={input.field.path}
            kind={{ side: measure }}
            onFocus={() => setActiveIndex(index)}
            unit={t(`units.measure.${measure}`)}
            {...input}
          />
        ))}
      </Shares>
      {activeInput && measure === "in" ? (
        <FractionKeys label={activeInput.label} side={activeInput.field} />
      ) : null}
    </Column>
  );
}

/** A length, or a width and a height, as `sides` has one text or two. */
export function useSizeInputs(
  sides: Field<ReadonlyArray<string>>,
  sideCount: number,
): ReadonlyArray<SideInput> {
  const { t } = useLocalizer();
  const names = sideCount === 1 ? (["length"] as const) : (["width", "height"] as const);
  return names.map((name, index) => ({
    field: sides.at(index),
    label: t(`inventory.sizes.${name}`),
    testID: `field-${name}`,
  }));
}

type MeasureFieldProps = {
  readonly field: Field<Measure>;
  readonly onChange?: (measure: Measure) => void;
};

export function MeasureField(props: MeasureFieldProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <SegmentsField
      choices={MEASURES.map((value) => ({ value, label: t(`units.measure.${value}`) }))}
      label={t("inventory.sizes.measure")}
      {...props}
    />
  );
}
