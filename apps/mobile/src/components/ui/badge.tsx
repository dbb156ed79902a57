import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { usePalette } from "@/theme/palette";
import { radii, type Tone } from "@/theme/tokens";

type BadgeProps = { readonly label: string; readonly tone?: Tone; readonly testID?: string };

export function Badge({ label, tone = "neutral", testID }: BadgeProps): ReactNode {
  const { tint } = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: tint[tone] }]} testID={testID}>
      <Text tone={tone} variant="captionStrong">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.badge, maxWidth: "100%", paddingHorizontal: 8, paddingVertical: 2 },
});
