import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button, type ButtonProps } from "@/components/ui/button";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { usePalette } from "@/theme/palette";
import { radii } from "@/theme/tokens";

export type EmptyStateProps = {
  readonly icon: IconName;
  readonly title: string;
  readonly message?: string;
  readonly action?: ButtonProps;
  readonly testID?: string;
};

export function EmptyState({ icon, title, message, action, testID }: EmptyStateProps): ReactNode {
  const { quiet } = usePalette();
  return (
    <View style={styles.state} testID={testID}>
      <View style={[styles.icon, { backgroundColor: quiet }]}>
        <Icon name={icon} size={24} tone="neutral" />
      </View>
      <View style={styles.words}>
        <Text style={styles.centred} variant="heading">
          {title}
        </Text>
        {message ? (
          <Text style={styles.centred} tone="neutral" variant="small">
            {message}
          </Text>
        ) : null}
      </View>
      {action ? <Button {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: "center" },
  icon: { borderRadius: radii.card, padding: 12 },
  state: { alignItems: "center", gap: 16, paddingHorizontal: 24, paddingVertical: 48 },
  words: { alignSelf: "stretch", gap: 4 },
});
