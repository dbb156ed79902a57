import type { GlassSize } from "@panetally/contracts/orders/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Field } from "@/components/form/form-state";
import { MoreFields } from "@/components/form/more-fields";
import { NumberField } from "@/components/form/number-field";
import { useValue } from "@/components/form/use-field";
import { Section } from "@/components/ui/card";
import { GrowingRows } from "@/components/ui/growing-rows";
import { SelectAllChip, SizeSwitch } from "@/features/orders/size-switches";
import { useLocalizer } from "@/hooks/use-localizer";
import { GUTTER } from "@/theme/tokens";

import type { DeliveryValues, OutstandingItems } from "./delivery-values";

type DeliveredSizeProps = {
  readonly size: GlassSize;
  readonly field: Field<DeliveryValues["glass"][number]>;
};

function DeliveredSize({ size, field }: DeliveredSizeProps): ReactNode {
  const { t } = useLocalizer();
  const isIncluded = useValue(field.at("isIncluded"));
  return (
    <View>
      <SizeSwitch field={field.at("isIncluded")} size={size} />
      {isIncluded && size.pieces > 1 ? (
        <View style={styles.pieces}>
          <NumberField
            field={field.at("pieces")}
            kind="whole"
            label={t("orders.delivery.pieces")}
          />
        </View>
      ) : null}
    </View>
  );
}

type DeliveredGlassFieldsProps = {
  readonly sizes: OutstandingItems["glass"];
  readonly field: Field<DeliveryValues["glass"]>;
};

/** Most deliveries are whole, so the sizes stay behind one row. */
export function DeliveredGlassFields({ sizes, field }: DeliveredGlassFieldsProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <MoreFields isExpanded={false} label={t("orders.delivery.part")} testID="action-receivePart">
      <Section
        end={sizes.length > 1 ? <SelectAllChip field={field} /> : null}
        title={t("orders.delivery.arrived")}
      >
        <GrowingRows
          initialCount={20}
          items={[...sizes.entries()]}
          renderRow={([index, { size }]) => (
            <DeliveredSize field={field.at(index)} key={index} size={size} />
          )}
        />
      </Section>
    </MoreFields>
  );
}

const styles = StyleSheet.create({ pieces: { paddingBottom: 12, paddingHorizontal: GUTTER } });
