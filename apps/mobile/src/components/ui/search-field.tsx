import { useSyncExternalStore, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Input } from "@/components/ui/input";
import { useLocalizer } from "@/hooks/use-localizer";
import type { Store } from "@/lib/store";

type SearchFieldProps = {
  /** Says what is searched: "Title or client". */
  readonly label: string;
  readonly store: Store<string>;
};

export function SearchField({ label, store }: SearchFieldProps): ReactNode {
  const { t } = useLocalizer();
  const isEmpty = useSyncExternalStore(store.subscribe, () => store.get() === "");
  return (
    <Input
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      end={
        isEmpty ? null : (
          <View style={styles.clear}>
            <IconButton
              icon="close"
              label={t("common.clearSearch")}
              onPress={() => store.set("")}
              tone="neutral"
            />
          </View>
        )
      }
      enterKeyHint="search"
      onChangeText={store.set}
      placeholder={label}
      role="searchbox"
      start={<Icon name="search" tone="neutral" />}
      testID="search"
      valueStore={store}
    />
  );
}

const styles = StyleSheet.create({ clear: { marginEnd: -12 } });
