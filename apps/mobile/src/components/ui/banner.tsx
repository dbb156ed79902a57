import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Press } from "@/components/ui/press";
import { Text } from "@/components/ui/text";
import { usePalette } from "@/theme/palette";
import { minimum, radii, type Tone } from "@/theme/tokens";

type BannerProps = {
  readonly message: string;
  /** Smaller text below `message`. */
  readonly detail?: string;
  readonly tone?: Tone;
  readonly icon?: IconName;
  readonly onPress?: () => void;
  readonly testID?: string;
};

const ICONS: Record<Tone, IconName> = {
  neutral: "info",
  info: "info",
  success: "paid",
  warning: "alert",
  danger: "alert",
};

export function Banner({
  message,
  detail,
  tone = "neutral",
  icon,
  onPress,
  testID,
}: BannerProps): ReactNode {
  const { tint } = usePalette();
  const style = [styles.banner, { backgroundColor: tint[tone] }];
  const content = (
    <>
      <Icon name={icon ?? ICONS[tone]} tone={tone} />
      <View style={styles.message}>
        <Text tone={tone} variant="label">
          {message}
        </Text>
        {detail ? (
          <Text tone={tone} variant="small">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
  return onPress ? (
    <Press onPress={onPress} style={style} testID={testID}>
      {content}
      <Icon name="forward" size={16} tone={tone} />
    </Press>
  ) : (
    <View role={tone === "danger" ? "alert" : undefined} style={style} testID={testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: "center",
    borderRadius: radii.control,
    flexDirection: "row",
    gap: 12,
    minHeight: minimum.control,
    padding: 12,
  },
  message: { flex: 1, gap: 4 },
});
