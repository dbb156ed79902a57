import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Row, type RowProps } from "@/components/ui/row";
import { usePalette } from "@/theme/palette";
import { radii } from "@/theme/tokens";

type SwitchRowProps = Pick<RowProps, "title" | "details" | "icon" | "testID"> & {
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
};

/** The whole row is the switch, which a thumb finds more easily than the knob. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const { text, outline, screen } = usePalette();
  return (
    <Row
      aria-checked={value}
      mark={
        <View
          style={[styles.track, value && styles.on, { backgroundColor: value ? text : outline }]}
        >
          <View style={[styles.knob, { backgroundColor: screen }]} />
        </View>
      }
      minTextWidth={104}
      onPress={() => onChange(!value)}
      repeatable
      role="switch"
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  knob: { borderRadius: radii.round, height: 22, width: 22 },
  on: { alignItems: "flex-end" },
  track: { borderRadius: radii.round, padding: 3, width: 48 },
});
