import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/icon";
import { PagedList, type PagedListProps } from "@/components/ui/paged-list";
import { Press } from "@/components/ui/press";
import { Header, type HeaderProps } from "@/components/ui/screen";
import { usePalette } from "@/theme/palette";
import { GUTTER, radii } from "@/theme/tokens";

type ListScreenProps<Row> = HeaderProps &
  Omit<PagedListProps<Row>, "header"> & {
    /** The floating "+", which is also the empty state's action. */
    readonly add: { readonly label: string; readonly onPress: () => void };
    /** Totals, search and filters, above the rows. One element, so that it is memoized as a whole. */
    readonly header: ReactElement;
  };

export function ListScreen<Row extends { readonly id: string }>({
  title,
  actions,
  add,
  empty,
  header,
  ...list
}: ListScreenProps<Row>): ReactNode {
  const { text } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <Header actions={actions} title={title} />
      <PagedList
        empty={{ action: add, ...empty }}
        header={<View style={styles.header}>{header}</View>}
        {...list}
      />
      <Press
        aria-label={add.label}
        onPress={add.onPress}
        style={[styles.add, { backgroundColor: text, bottom: bottom + GUTTER }]}
        testID="add"
      >
        <Icon name="add" size={24} tone="inverse" />
      </Press>
    </View>
  );
}

const styles = StyleSheet.create({
  add: { borderRadius: radii.sheet, padding: 16, position: "absolute", right: GUTTER },
  header: { gap: 12, paddingHorizontal: GUTTER, paddingVertical: 8 },
  screen: { flex: 1 },
});
