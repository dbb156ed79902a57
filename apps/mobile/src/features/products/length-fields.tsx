import { calculateCutLength, type OpeningSize } from "@panetally/contracts/products/recipes";
import type { Measure } from "@panetally/contracts/stock/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SegmentsField } from "@/components/form/choice-field";
import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { useValue } from "@/components/form/use-field";
import { Column, Divider } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { previewLength, type LengthValues } from "@/features/products/part-values";
import { FractionKeys } from "@/features/sizes/fraction-keys";
import { useLocalizer } from "@/hooks/use-localizer";
import { textRoom } from "@/theme/fonts";

type LengthFieldsProps = {
  readonly field: Field<LengthValues>;
  /** Names the side of the part that these fields give. */
  readonly label: string;
  readonly measure: Measure;
  readonly sampleSize: OpeningSize | null;
};

function CutResult({ field, measure, sampleSize }: Omit<LengthFieldsProps, "label">): ReactNode {
  const { t, format, numbers } = useLocalizer();
  const length = previewLength(useValue(field), measure, numbers);
  if (length === null || sampleSize === null)
    return (
      <Text tone="neutral" variant="caption">
        {t("products.recipe.allowanceHint")}
      </Text>
    );
  const cutLength = calculateCutLength(length, { measure }, sampleSize);
  const size = format.sides([sampleSize.width, sampleSize.height], measure);
  return (
    <Text
      aria-live="polite"
      testID="cut-result"
      tone={cutLength > 0 ? "default" : "danger"}
      variant="small"
    >
      {cutLength > 0
        ? t("products.recipe.cutResult", { size, length: format.sides([cutLength], measure) })
        : t("products.recipe.noLength", { size })}
    </Text>
  );
}

/** The opening's width or height, divided by a whole number, less or plus an allowance. */
export function LengthFields({ field, label, measure, sampleSize }: LengthFieldsProps): ReactNode {
  const { t } = useLocalizer();
  const choiceStyle = [styles.choice, { flexBasis: textRoom(140) }];
  const numberStyle = [styles.number, { flexBasis: textRoom(96) }];
  // Inches need room for a fraction and for the name of the measure.
  const allowanceStyle = [styles.number, { flexBasis: textRoom(measure === "in" ? 148 : 96) }];
  return (
    <Column>
      <Divider />
      <View style={styles.line}>
        <View style={choiceStyle}>
          <SegmentsField
            choices={(["width", "height"] as const).map((value) => ({
              value,
              label: t(`inventory.sizes.${value}`),
            }))}
            field={field.at("side")}
            label={label}
          />
        </View>
        <View style={numberStyle}>
          <NumberField
            field={field.at("divisor")}
            kind="whole"
            label={t("products.recipe.divisor")}
          />
        </View>
      </View>
      <View style={styles.line}>
        <View style={choiceStyle}>
          <SegmentsField
            choices={(["less", "plus"] as const).map((value) => ({
              value,
              label: t(`products.recipe.signs.${value}`),
            }))}
            field={field.at("sign")}
            label={t("products.recipe.sign")}
          />
        </View>
        <View style={allowanceStyle}>
          <NumberField
            field={field.at("allowance")}
            kind={{ side: measure }}
            label={t("products.recipe.allowance")}
            unit={t(`units.measure.${measure}`)}
          />
        </View>
      </View>
      {measure === "in" ? (
        <FractionKeys label={t("products.addFraction")} side={field.at("allowance")} />
      ) : null}
      <CutResult field={field} measure={measure} sampleSize={sampleSize} />
    </Column>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 3, flexShrink: 1, minWidth: 0 },
  line: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  number: { flexGrow: 2, flexShrink: 1, minWidth: 0 },
});
