import type { Measure } from "@panetally/contracts/stock/records";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { useValue } from "@/components/form/use-field";
import { IconButton } from "@/components/ui/button";
import { Column, Divider } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { FractionKeys } from "@/features/sizes/fraction-keys";
import { useLocalizer } from "@/hooks/use-localizer";
import { textRoom } from "@/theme/fonts";

export type TypedRow = { readonly sides: ReadonlyArray<string>; readonly pieces: string };

type SizeRowFieldsProps = {
  readonly row: Field<TypedRow>;
  readonly measure: Measure;
  readonly position: number;
  /** Only the row last typed in has the fraction keys. */
  readonly active: boolean;
  readonly onFocus: () => void;
  readonly onRemove?: () => void;
};

export function SizeRowFields({
  row,
  measure,
  position,
  active,
  onFocus,
  onRemove,
}: SizeRowFieldsProps): ReactNode {
  const { t } = useLocalizer();
  const sides = row.at("sides");
  const typed = useValue(sides);
  const names = typed.length === 2 ? (["width", "height"] as const) : (["length"] as const);
  const [activeSide, setActiveSide] = useState(0);
  return (
    <Column>
      {onRemove ? (
        <View style={styles.head}>
          <Text tone="neutral" variant="label">
            {t("inventory.sizes.row", { position })}
          </Text>
          <View style={styles.rule}>
            <Divider />
          </View>
          <IconButton
            icon="delete"
            label={t("inventory.sizes.remove", { position })}
            onPress={onRemove}
            testID="action-removeSize"
            tone="neutral"
          />
        </View>
      ) : null}
      <View style={styles.fields}>
        {names.map((name, index) => (
          <View key={name} style={[styles.side, { flexBasis: textRoom(96) }]}>
            <NumberField
              autoFocus={index === 0 && typed[0] === ""}
              field={sides.at(index)}
              kind={{ side: measure }}
              label={t(`inventory.sizes.${name}`)}
              onFocus={() => {
                setActiveSide(index);
                onFocus();
              }}
              testID={`field-${name}`}
            />
          </View>
        ))}
        <View style={[styles.pieces, { flexBasis: textRoom(64) }]}>
          <NumberField field={row.at("pieces")} kind="whole" label={t("inventory.sizes.pieces")} />
        </View>
      </View>
      {active && measure === "in" ? (
        <FractionKeys
          label={t(`inventory.sizes.fractionOf.${names[activeSide] ?? "length"}`)}
          side={sides.at(activeSide)}
        />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  head: { alignItems: "center", flexDirection: "row", marginEnd: -12, marginVertical: -8 },
  pieces: { flexGrow: 1, minWidth: 0 },
  rule: { flex: 1, marginStart: 12 },
  side: { flexGrow: 2, minWidth: 0 },
});
