import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Labelled } from "@/components/form/field-frame";
import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { IconButton } from "@/components/ui/button";
import { useLocalizer } from "@/hooks/use-localizer";

type QuantityFieldProps = Labelled & {
  readonly field: Field<string>;
  readonly autoFocus?: boolean;
  readonly onChangeText?: () => void;
  /** Shows the ruler. */
  readonly onMeasure?: () => void;
};

/** A quantity that is typed, or calculated from sizes. */
export function QuantityField({ onMeasure, ...input }: QuantityFieldProps): ReactNode {
  const { t } = useLocalizer();
  const ruler = onMeasure && (
    <View style={styles.ruler}>
      <IconButton
        icon="sizes"
        label={t("inventory.sizes.enter")}
        onPress={onMeasure}
        testID="action-sizes"
      />
    </View>
  );
  return <NumberField end={ruler} kind="quantity" {...input} />;
}

const styles = StyleSheet.create({ ruler: { marginEnd: -12, marginStart: -8 } });
