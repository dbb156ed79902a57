import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/components/ui/text";
import { usePalette } from "@/theme/palette";
import { radii, type Tone } from "@/theme/tokens";

type BadgeProps = { readonly label: string; readonly tone?: Tone; readonly testID?: string };

export function Badge({ label, tone = "neutral", testID }: BadgeProps): ReactNode {
  const { tint } = usePalette();
  return (
    <Text
      style={[styles.badge, { backgroundColor: tint[tone] }]}
      testID={testID}
      tone={tone}
      variant="captionStrong"
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.badge,
    maxWidth: "100%",
    overflow: "hidden",
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
});
