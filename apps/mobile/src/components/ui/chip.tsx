import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ChoiceSheet, type Choice } from "@/components/ui/choice-sheet";
import { Icon } from "@/components/ui/icon";
import { Press } from "@/components/ui/press";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePalette } from "@/theme/palette";
import { minimum } from "@/theme/tokens";

type ChipProps = {
  readonly label: string;
  readonly onPress: () => void;
  /** A chip that can be cleared is a filter in force. */
  readonly onClear?: () => void;
  readonly opens?: boolean;
  readonly testID?: string;
};

export function Chip({ label, onPress, onClear, opens, testID }: ChipProps): ReactNode {
  const { t } = useLocalizer();
  const { quiet, text } = usePalette();
  return (
    <View
      style={[styles.chip, { backgroundColor: quiet, borderColor: onClear ? text : "transparent" }]}
    >
      <Press
        onPress={onPress}
        repeatable
        style={[styles.part, onClear && styles.beforeClear]}
        testID={testID}
      >
        <Text style={styles.label} variant="label">
          {label}
        </Text>
        {opens && !onClear ? <Icon name="down" size={16} tone="neutral" /> : null}
      </Press>
      {onClear ? (
        <Press
          aria-label={t("common.clearFilter", { filter: label })}
          onPress={onClear}
          repeatable
          style={styles.clear}
          testID="clear-filter"
        >
          <Icon name="close" size={16} />
        </Press>
      ) : null}
    </View>
  );
}

type FilterChipProps<Value> = {
  readonly label: string;
  readonly choices: ReadonlyArray<Choice<Value>>;
  readonly value: Value | null;
  readonly onChange: (value: Value | null) => void;
  readonly testID: string;
};

/** A filter with several values, picked from a sheet. */
export function FilterChip<Value extends string>({
  label,
  choices,
  value,
  onChange,
  testID,
}: FilterChipProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);
  return (
    <>
      <Chip
        label={chosen?.label ?? label}
        onClear={chosen && (() => onChange(null))}
        onPress={() => setOpen(true)}
        opens
        testID={testID}
      />
      {open ? (
        <ChoiceSheet
          choices={choices}
          onClose={() => setOpen(false)}
          onPick={onChange}
          title={label}
          value={value}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  beforeClear: { paddingEnd: 0 },
  chip: { borderRadius: 24, borderWidth: 1, flexDirection: "row", maxWidth: "100%" },
  clear: { alignItems: "center", justifyContent: "center", width: minimum.touch },
  label: { flexShrink: 1 },
  part: {
    alignItems: "center",
    flexDirection: "row",
    flexShrink: 1,
    gap: 4,
    minHeight: minimum.touch,
    minWidth: minimum.touch,
    paddingEnd: 16,
    paddingStart: 16,
  },
});
