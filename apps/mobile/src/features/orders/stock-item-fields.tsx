import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { Column, Shares, Split } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { GUTTER } from "@/theme/tokens";

type StockItemFieldsProps = {
  readonly name: string;
  readonly unit: string;
  readonly quantityField: Field<string>;
  readonly unitCostField: Field<string>;
  readonly end?: ReactNode;
};

/** A material's quantity and price, as one row of a card. */
export function StockItemFields({
  name,
  unit,
  quantityField,
  unitCostField,
  end,
}: StockItemFieldsProps): ReactNode {
  const { t, format } = useLocalizer();
  return (
    <Column style={styles.row} testID="stock-item">
      <Split end={end}>
        <Text variant="strong">{name}</Text>
      </Split>
      <Shares least={140}>
        <NumberField
          field={quantityField}
          kind="quantity"
          label={t("document.quantity")}
          unit={format.unit(unit)}
        />
        <NumberField field={unitCostField} kind="money" label={t("inventory.adjust.price")} />
      </Shares>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: GUTTER, paddingVertical: 12 } });
