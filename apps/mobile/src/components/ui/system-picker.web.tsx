import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useControlFrame } from "@/components/ui/control-frame";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { usePalette } from "@/theme/palette";
import { useTypeStyle } from "@/theme/typography";

import type * as Phone from "./system-picker";
import { usePickerDisplay } from "./use-picker-display";

export type SystemPickerProps = Phone.SystemPickerProps;

/** The browser's input writes a day or a time its own way, so it shows only while it is typed in. */
export function SystemPicker({
  mode,
  label,
  value,
  onChange,
  latest,
  invalid,
  testID,
}: SystemPickerProps): ReactNode {
  const { icon, placeholder, shown } = usePickerDisplay(mode, value);
  const { card, text } = usePalette();
  const { fontFamily, fontSize } = useTypeStyle("body");
  const [state, setState] = useState<"resting" | "focused" | "typing">("resting");
  const frame = useControlFrame(invalid, state !== "resting");

  return (
    <View style={frame}>
      <Text aria-hidden style={styles.value} tone={shown ? "default" : "neutral"}>
        {shown ?? placeholder}
      </Text>
      <Icon name={icon} tone="neutral" />
      <input
        aria-invalid={invalid}
        aria-label={label}
        data-testid={testID}
        max={mode === "date" ? (latest ?? "9999-12-31") : undefined}
        onBlur={() => setState("resting")}
        onChange={(event) => onChange(event.target.value || null)}
        onClick={(event) => event.currentTarget.showPicker()}
        onFocus={() => setState("focused")}
        onKeyDown={() => setState("typing")}
        style={{
          background: card,
          border: 0,
          color: text,
          fontFamily,
          fontSize,
          inset: "4px 12px",
          opacity: state === "typing" ? 1 : 0,
          outline: 0,
          position: "absolute",
          width: "calc(100% - 24px)",
        }}
        type={mode}
        value={value ?? ""}
      />
    </View>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: 11 } });
