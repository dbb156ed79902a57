import { memo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { TextField } from "@/components/form/text-field";
import { useSought, useValue } from "@/components/form/use-field";
import { IconButton } from "@/components/ui/button";
import { Card, Rows } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Shares, Split } from "@/components/ui/layout";
import { Row } from "@/components/ui/row";
import { FittedFigure, Text } from "@/components/ui/text";
import type { LineValues } from "@/features/billing/editor/document-values";
import { LineSuggestions } from "@/features/billing/editor/line-suggestions";
import { liveLineAmount, shownAmount } from "@/features/billing/editor/live-totals";
import { UnitField } from "@/features/inventory/unit-field";
import { applySizes } from "@/features/sizes/apply-sizes";
import { QuantityField } from "@/features/sizes/quantity-field";
import { SizeRows } from "@/features/sizes/size-rows";
import { useLocalizer } from "@/hooks/use-localizer";

type LineCardProps = {
  readonly field: Field<LineValues>;
  readonly position: number;
  /** `folded` is a row to tap, which keeps a long document quick to open and to scan. */
  readonly start: "folded" | "open" | "focused";
  readonly priceHint?: string;
  readonly onRemove: (line: LineValues, name: string) => void;
};

export const LineCard: (props: LineCardProps) => ReactNode = memo(function LineCard({
  field,
  position,
  start,
  priceHint,
  onRemove,
}: LineCardProps) {
  const localizer = useLocalizer();
  const { t, format, numbers } = localizer;
  const line = useValue(field);
  const sought = useSought(field);
  const [folded, setFolded] = useState(start === "folded");
  const [suggesting, setSuggesting] = useState(false);
  if (folded && sought) setFolded(false);
  const amount = (
    <FittedFigure beside={36} testID="figure-lineAmount" variant="strong">
      {shownAmount(liveLineAmount(line, numbers), localizer)}
    </FittedFigure>
  );

  if (folded) {
    return (
      <Rows>
        <Row
          end={amount}
          mark={<Icon name="down" size={16} tone="neutral" />}
          onPress={() => setFolded(false)}
          testID="folded-line"
          title={line.description}
        />
      </Rows>
    );
  }

  // Not on blur, which would take a suggestion away from under the tap that picks it.
  const stopSuggesting = (): void => setSuggesting(false);
  const measured = { quantity: field.at("quantity"), sizes: field.at("sizes") };
  const refit = (unit: string | null): void => applySizes({ ...measured, unit }, numbers);
  const place = { position: format.count(position) };
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <View style={styles.summary}>
          <Split end={amount} least={56}>
            <Text tone="neutral" variant="small">
              {t("billing.editor.line", place)}
            </Text>
          </Split>
        </View>
        <IconButton
          icon="delete"
          label={t("billing.editor.removeLine", place)}
          onPress={() => onRemove(field.get(), t("billing.editor.line", place))}
          testID="action-removeLine"
          tone="neutral"
        />
      </View>
      <TextField
        autoFocus={start === "focused"}
        below={
          suggesting ? (
            <LineSuggestions
              description={field.at("description")}
              onPick={({ description, unit, unitPrice }) => {
                field.set({
                  ...field.get(),
                  description,
                  unit,
                  unitPrice: numbers.toField(unitPrice, "money"),
                });
                refit(unit);
                stopSuggesting();
              }}
            />
          ) : null
        }
        content="lines"
        field={field.at("description")}
        label={t("document.description")}
        onChangeText={(text) => setSuggesting(text.trim() !== "" && field.get().unitPrice === "")}
      />
      <Shares least={112}>
        <QuantityField label={t("document.quantity")} unit={line.unit} {...measured} />
        <UnitField
          field={field.at("unit")}
          label={t("billing.editor.unit")}
          onChange={refit}
          optional
        />
      </Shares>
      {line.sizes ? <SizeRows sizes={line.sizes} /> : null}
      <NumberField
        field={field.at("unitPrice")}
        hint={priceHint}
        kind="money"
        label={t("document.unitPrice")}
        onChangeText={stopSuggesting}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: 4 },
  head: { alignItems: "center", flexDirection: "row", marginBottom: -12, marginEnd: -12 },
  summary: { flex: 1 },
});
