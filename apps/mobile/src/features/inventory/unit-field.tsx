import { fold } from "@panetally/contracts/search";
import { TypedUnit } from "@panetally/contracts/stock/inputs";
import { BUILT_IN_UNITS, MATERIAL_UNITS } from "@panetally/contracts/stock/records";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Labelled } from "@/components/form/field-frame";
import { FormSheet } from "@/components/form/form-sheet";
import type { Field } from "@/components/form/form-state";
import { PickerField } from "@/components/form/picker-field";
import { TextField } from "@/components/form/text-field";
import { useValue } from "@/components/form/use-field";
import { useForm } from "@/components/form/use-form";
import { Option } from "@/components/ui/choice-sheet";
import { Divider } from "@/components/ui/layout";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";
import { allowNextTap } from "@/lib/double-tap";

const IMPERIAL_UNITS = ["ft2", "ft"];

type UnitSheetProps = {
  readonly onPick: (unit: string | null) => void;
  readonly onClose: () => void;
};

function OtherUnitSheet({ onPick, onClose }: UnitSheetProps): ReactNode {
  const { t, format } = useLocalizer();
  // Typed out, "m²" is still the unit that takes sizes.
  const builtIn = (typed: string): string | undefined =>
    BUILT_IN_UNITS.find((unit) => fold(format.unit(unit)) === fold(typed));
  const form = useForm({
    initial: { otherUnit: "" },
    schema: TypedUnit,
    toInput: (values) => values,
    save: null,
    onSaved: ({ otherUnit }) => {
      allowNextTap();
      onPick(builtIn(otherUnit) ?? otherUnit);
    },
  });
  return (
    <FormSheet
      form={form}
      onClose={onClose}
      saveLabel={t("common.done")}
      title={t("inventory.otherUnit")}
    >
      <TextField
        autoCapitalize="none"
        autoFocus
        field={form.at("otherUnit")}
        hint={t("inventory.otherUnitHint")}
        label={t("inventory.unit")}
        onSubmitEditing={() => form.submit()}
      />
    </FormSheet>
  );
}

function UnitSheet({
  title,
  value,
  units,
  optional,
  onPick,
  onClose,
}: UnitSheetProps & {
  readonly title: string;
  readonly value: string | null;
  readonly units: ReadonlyArray<string>;
  readonly optional?: boolean;
}): ReactNode {
  const { t, format } = useLocalizer();
  const [typing, setTyping] = useState(false);
  const firstUnits = useSettings().unitSystem === "imperial" ? IMPERIAL_UNITS : [];
  const offered = [...new Set([...firstUnits, ...units, value, null])].filter(
    (unit) => optional || unit !== null,
  );
  if (typing) return <OtherUnitSheet onClose={() => setTyping(false)} onPick={onPick} />;
  return (
    <Sheet onClose={onClose} title={title} variant="rows">
      <View aria-label={title} role="radiogroup" style={styles.grid}>
        {offered.map((unit) => (
          <View key={unit ?? ""} style={styles.cell}>
            <Option
              chosen={unit === value}
              onPress={() => onPick(unit)}
              title={unit === null ? t("inventory.noUnit") : format.unit(unit)}
              value={unit}
            />
          </View>
        ))}
      </View>
      <Divider />
      <Row
        icon="edit"
        onPress={() => setTyping(true)}
        testID="action-otherUnit"
        title={t("inventory.otherUnit")}
        variant="action"
      />
    </Sheet>
  );
}

type UnitFieldProps = Labelled & {
  readonly field: Field<string | null>;
  readonly optional?: boolean;
  readonly units?: ReadonlyArray<string>;
  readonly disabled?: boolean;
  readonly onChange?: (unit: string | null) => void;
};

export function UnitField({
  field,
  optional,
  units = MATERIAL_UNITS,
  onChange,
  ...picker
}: UnitFieldProps): ReactNode {
  const { t, format } = useLocalizer();
  const value = useValue(field);
  return (
    <PickerField
      field={field}
      placeholder={optional ? t("inventory.noUnit") : undefined}
      shown={value === null ? null : format.unit(value)}
      {...picker}
    >
      {(close) => (
        <UnitSheet
          onClose={close}
          onPick={(unit) => {
            close();
            field.set(unit);
            onChange?.(unit);
          }}
          optional={optional}
          title={picker.label}
          units={units}
          value={value}
        />
      )}
    </PickerField>
  );
}

const styles = StyleSheet.create({
  cell: { width: "50%" },
  grid: { flexDirection: "row", flexWrap: "wrap" },
});
