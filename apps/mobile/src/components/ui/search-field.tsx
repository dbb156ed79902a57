import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Input } from "@/components/ui/input";
import { useLocalizer } from "@/hooks/use-localizer";

type SearchFieldProps = {
  /** Says what is searched: "Title or client". */
  readonly label: string;
  readonly value: string;
  readonly onChange: (text: string) => void;
};

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <Input
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      end={
        value === "" ? null : (
          <View style={styles.clear}>
            <IconButton
              icon="close"
              label={t("common.clearSearch")}
              onPress={() => onChange("")}
              tone="neutral"
            />
          </View>
        )
      }
      enterKeyHint="search"
      onChangeText={onChange}
      placeholder={label}
      role="searchbox"
      start={<Icon name="search" tone="neutral" />}
      testID="search"
      value={value}
    />
  );
}

const styles = StyleSheet.create({ clear: { marginEnd: -12 } });
