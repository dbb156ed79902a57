import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button, IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Inline } from "@/components/ui/layout";
import { useLocalizer } from "@/hooks/use-localizer";

import type { Field } from "./form-state";
import { TextField } from "./text-field";
import { usePicked, useValue } from "./use-field";

export type LabelledValue = { readonly label: string; readonly value: string };

export const toLabelledValues = (
  items: ReadonlyArray<{ readonly label: string; readonly value: string | null }>,
): ReadonlyArray<LabelledValue> => items.map(({ label, value }) => ({ label, value: value ?? "" }));

/** Call before a save: a row that was added and left empty is not worth an error. */
export function removeBlankRows(field: Field<ReadonlyArray<LabelledValue>>): void {
  const filledRows = field.get().filter(({ label, value }) => (label + value).trim() !== "");
  if (filledRows.length < field.get().length) field.set(filledRows);
}

type LabelledValueRowProps = {
  readonly field: Field<LabelledValue>;
  readonly onRemove: () => void;
};

function LabelledValueRow({ field, onRemove }: LabelledValueRowProps): ReactNode {
  const { t } = useLocalizer();
  const label = useValue(field.at("label"));
  const [isEditingLabel, setIsEditingLabel] = useState(false);
  if (!isEditingLabel && label !== "") {
    const editButton = (
      <View style={styles.editButton}>
        <IconButton
          icon="edit"
          label={t("common.editLabel", { label })}
          onPress={() => setIsEditingLabel(true)}
          testID="action-editLabel"
          tone="neutral"
        />
      </View>
    );
    return <TextField end={editButton} field={field.at("value")} label={label} />;
  }
  return (
    <Card>
      <TextField
        field={field.at("label")}
        label={t("common.label")}
        onChangeText={() => setIsEditingLabel(true)}
      />
      <TextField field={field.at("value")} label={t("common.value")} />
      <Button
        icon="delete"
        label={t("common.delete")}
        onPress={onRemove}
        testID="action-removeField"
        variant="plain"
      />
    </Card>
  );
}

type LabelledValuesProps = { readonly field: Field<ReadonlyArray<LabelledValue>> };

/** Fields whose labels the user writes. */
export function LabelledValueFields({ field }: LabelledValuesProps): ReactNode {
  const count = usePicked(field, ({ length }) => length);

  const removeRow = (index: number): void => {
    field.set(field.get().filter((_, otherIndex) => otherIndex !== index));
  };
  return Array.from({ length: count }, (_, index) => (
    <LabelledValueRow field={field.at(index)} key={index} onRemove={() => removeRow(index)} />
  ));
}

export function AddLabelledValue({
  field,
  label,
  limit,
}: LabelledValuesProps & { readonly label: string; readonly limit: number }): ReactNode {
  const isFull = usePicked(field, ({ length }) => length >= limit);
  if (isFull) return null;
  return (
    <Inline>
      <Chip
        label={label}
        onPress={() => field.set([...field.get(), { label: "", value: "" }])}
        testID="action-addField"
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ editButton: { marginEnd: -12 } });
