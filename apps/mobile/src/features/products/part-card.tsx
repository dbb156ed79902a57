import { getCutUnit } from "@panetally/contracts/products/defaults";
import { canCountCuts, type OpeningSize } from "@panetally/contracts/products/recipes";
import type { Material, Measure } from "@panetally/contracts/stock/records";
import { isOrderedToSize } from "@panetally/contracts/stock/value";
import type { Localizer } from "@panetally/i18n/localizer";
import { use, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RevealContext } from "@/components/form/field-frame";
import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { TextField } from "@/components/form/text-field";
import { usePicked, useSought } from "@/components/form/use-field";
import { Button, IconButton } from "@/components/ui/button";
import { Segments } from "@/components/ui/segments";
import { Text } from "@/components/ui/text";
import { LengthFields } from "@/features/products/length-fields";
import { createLengthValues, type PartValues } from "@/features/products/part-values";
import { MaterialPickerField } from "@/features/usage/material-field";
import { useLocalizer } from "@/hooks/use-localizer";
import { textRoom } from "@/theme/fonts";

/** By the number of a part's lengths. */
const SHAPES = ["counted", "bar", "pane"] as const;
const DEFAULT_SIDES = ["width", "height"] as const;

type PartCardProps = {
  readonly field: Field<PartValues>;
  readonly title: string;
  readonly material: Material | undefined;
  readonly measure: Measure;
  readonly sampleSize: OpeningSize | null;
  /** Whether `onDone` opens another unfinished part. */
  readonly hasNext: boolean;
  readonly onDone: () => void;
  readonly onRemove: () => void;
};

function getMaterialHint(
  material: Material | undefined,
  lengthCount: number,
  { t }: Localizer,
): string | undefined {
  if (material !== undefined && !canCountCuts(material, lengthCount))
    return t("errors.field.notCuttable");
  if (lengthCount < 2) return undefined;
  if (material !== undefined && isOrderedToSize(material, lengthCount))
    return t("products.recipe.orderedToSize");
  // A material with a stock size is cut from it, whatever that setting is.
  return material?.stockSize
    ? undefined
    : t("products.recipe.paneHint", { setting: t("inventory.boughtToOrder") });
}

/** The one part that is being edited. */
export function PartCard({
  field,
  title,
  material,
  measure,
  sampleSize,
  hasNext,
  onDone,
  onRemove,
}: PartCardProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const lengths = field.at("lengths");
  const lengthCount = usePicked(lengths, ({ length }) => length);
  const setLengthCount = (count: number): void =>
    lengths.set(
      DEFAULT_SIDES.slice(0, count).map(
        (side, index) => lengths.get()[index] ?? createLengthValues(side),
      ),
    );

  const reveal = use(RevealContext);
  const hasSoughtField = useSought(field) !== null;
  const card = useRef<View>(null);
  const isRevealed = useRef(false);
  const revealOnce = (): void => {
    // A field with an error scrolls itself into view.
    if (!isRevealed.current && !hasSoughtField && card.current) reveal?.(card.current);
    isRevealed.current = true;
  };

  return (
    <View
      collapsable={false}
      onLayout={revealOnce}
      ref={card}
      style={styles.card}
      testID="open-part"
    >
      <View style={styles.header}>
        <Text style={styles.title} tone="neutral" variant="small">
          {title}
        </Text>
        <IconButton
          icon="delete"
          label={t("products.recipe.removePart")}
          onPress={onRemove}
          testID="action-removePart"
          tone="neutral"
        />
      </View>
      <Segments
        choices={SHAPES.map((value) => ({ value, label: t(`products.recipe.shapes.${value}`) }))}
        label={title}
        onChange={(shape) => setLengthCount(SHAPES.indexOf(shape))}
        testID="field-shape"
        value={SHAPES[lengthCount] ?? "counted"}
      />
      <View style={styles.line}>
        <View style={[styles.name, { flexBasis: textRoom(140) }]}>
          <TextField field={field.at("name")} label={t("inventory.name")} testID="field-partName" />
        </View>
        <View style={[styles.count, { flexBasis: textRoom(96) }]}>
          <NumberField
            field={field.at("count")}
            kind="quantity"
            label={
              lengthCount === 0 && material !== undefined
                ? t("inventory.quantityIn", { unit: format.unit(material.unit) })
                : t("inventory.quantity")
            }
          />
        </View>
      </View>
      <MaterialPickerField
        field={field.at("materialId")}
        hint={getMaterialHint(material, lengthCount, localizer)}
        name={material?.name}
        newUnit={getCutUnit(lengthCount, measure)}
        onPick={({ id }) => field.at("materialId").set(id)}
      />
      {DEFAULT_SIDES.slice(0, lengthCount).map((side, index) => (
        <LengthFields
          field={lengths.at(index)}
          key={side}
          label={t(`products.recipe.sides.${lengthCount === 1 ? "length" : side}`)}
          measure={measure}
          sampleSize={sampleSize}
        />
      ))}
      <Button
        label={t(hasNext ? "products.recipe.nextPart" : "common.done")}
        onPress={onDone}
        testID="action-finishPart"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16, paddingTop: 4 },
  count: { flexGrow: 2, flexShrink: 1, minWidth: 0 },
  header: { alignItems: "center", flexDirection: "row", marginBottom: -12, marginEnd: -12 },
  line: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  name: { flexGrow: 3, flexShrink: 1, minWidth: 0 },
  title: { flex: 1 },
});
