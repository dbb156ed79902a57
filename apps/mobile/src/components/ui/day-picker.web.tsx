import { isDay } from "@panetally/contracts/days";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useControlFrame } from "@/components/ui/control-frame";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePalette } from "@/theme/palette";
import { useTypeStyle } from "@/theme/typography";

import type { DayPickerProps } from "./day-picker";

/** The browser's date input writes days its own way, so it shows only while it is typed in. */
export function DayPicker({
  label,
  value,
  onChange,
  latest,
  invalid,
  testID,
}: DayPickerProps): ReactNode {
  const { t, format } = useLocalizer();
  const { card, text } = usePalette();
  const { fontFamily, fontSize } = useTypeStyle("body");
  const [state, setState] = useState<"resting" | "focused" | "typing">("resting");
  const frame = useControlFrame(invalid, state !== "resting");
  const shown = value !== null && isDay(value) ? format.day(value) : value;
  return (
    <View style={frame}>
      <Text aria-hidden style={styles.value} tone={shown ? "default" : "neutral"}>
        {shown ?? t("common.noDate")}
      </Text>
      <Icon name="calendar" tone="neutral" />
      <input
        aria-invalid={invalid}
        aria-label={label}
        data-testid={testID}
        max={latest ?? "9999-12-31"}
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
        type="date"
        value={value ?? ""}
      />
    </View>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: 11 } });
