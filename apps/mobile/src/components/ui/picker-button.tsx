import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useControlFrame } from "@/components/ui/control-frame";
import { Icon, type IconName } from "@/components/ui/icon";
import { Press } from "@/components/ui/press";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";

export type PickerButtonProps = {
  readonly label: string;
  readonly shown: string | null | undefined;
  readonly placeholder?: string;
  readonly icon?: IconName;
  readonly invalid?: boolean;
  readonly disabled?: boolean;
  readonly testID?: string;
  readonly onPress: () => void;
};

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  shown,
  placeholder,
  icon = "down",
  invalid,
  ...props
}: PickerButtonProps): ReactNode {
  const { t } = useLocalizer();
  const frame = useControlFrame(invalid);
  const value = shown ?? placeholder ?? t("common.choose");
  return (
    <Press aria-label={t("common.labelled", { label, value })} style={frame} {...props}>
      <Text style={styles.value} tone={shown ? "default" : "neutral"}>
        {value}
      </Text>
      <Icon name={icon} tone="neutral" />
    </Press>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: 11 } });
