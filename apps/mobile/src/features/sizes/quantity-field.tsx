import { getSideCount } from "@panetally/contracts/stock/sizes";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Labelled } from "@/components/form/field-frame";
import { NumberField } from "@/components/form/number-field";
import { IconButton } from "@/components/ui/button";
import { applySizes, type MeasuredFields } from "@/features/sizes/apply-sizes";
import { SizesSheet } from "@/features/sizes/sizes-sheet";
import { useLocalizer } from "@/hooks/use-localizer";

type QuantityFieldProps = Labelled & MeasuredFields & { readonly autoFocus?: boolean };

/** A quantity that is typed or worked out from sizes. Call `applySizes` when the unit changes. */
export function QuantityField({ quantity, sizes, unit, ...input }: QuantityFieldProps): ReactNode {
  const { t, numbers } = useLocalizer();
  const [measuring, setMeasuring] = useState(false);
  return (
    <>
      <NumberField
        end={
          getSideCount(unit) === null ? null : (
            <View style={styles.ruler}>
              <IconButton
                icon="sizes"
                label={t("inventory.sizes.enter")}
                onPress={() => setMeasuring(true)}
                testID="action-sizes"
              />
            </View>
          )
        }
        field={quantity}
        kind="quantity"
        onChangeText={() => {
          if (sizes.get() !== null) sizes.set(null);
        }}
        {...input}
      />
      {measuring ? (
        <SizesSheet
          field={sizes}
          onClose={() => setMeasuring(false)}
          onEntered={(entered) => {
            setMeasuring(false);
            sizes.set(entered);
            applySizes({ quantity, sizes, unit }, numbers);
            quantity.validate();
          }}
          unit={unit}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ ruler: { marginEnd: -12, marginStart: -8 } });
