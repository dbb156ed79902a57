import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Option } from "@/components/ui/choice-sheet";
import type { EmptyStateProps } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { Row, type RowProps } from "@/components/ui/row";
import { SearchField } from "@/components/ui/search-field";
import { Sheet } from "@/components/ui/sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import type { PagedQueryResult } from "@/hooks/use-paged-query";
import { useStoreValue } from "@/hooks/use-store";
import type { Store } from "@/lib/store";
import { GUTTER } from "@/theme/tokens";

type RecordSheetProps = {
  readonly title: string;
  readonly searchStore: Store<string>;
  readonly add: { readonly label: string; readonly onPress: () => void };
  readonly onClose: () => void;
  /** Runs the search and renders `RecordOptions`, so that a keystroke does not re-render the sheet. */
  readonly children: ReactNode;
};

/** A picker over stored records, with a search field and "New". */
export function RecordSheet({
  title,
  searchStore,
  add,
  onClose,
  children,
}: RecordSheetProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <Sheet onClose={onClose} title={title} variant="list">
      <View style={styles.search}>
        <SearchField label={t("common.search")} store={searchStore} />
      </View>
      <Row icon="add" onPress={add.onPress} testID="add" title={add.label} variant="action" />
      {children}
    </Sheet>
  );
}

export type PickerOptionsProps<Item> = {
  readonly searchStore: Store<string>;
  readonly chosenId: string | null;
  readonly onPick: (item: Item) => void;
};

type RecordOptionsProps<Item> = PickerOptionsProps<Item> & {
  readonly queryResult: PagedQueryResult<Item>;
  readonly describe: (item: Item) => Pick<RowProps, "title" | "details" | "end">;
  readonly empty: EmptyStateProps;
};

export function RecordOptions<Item extends { readonly id: string }>({
  searchStore,
  queryResult,
  describe,
  chosenId,
  empty,
  onPick,
}: RecordOptionsProps<Item>): ReactNode {
  const search = useStoreValue(searchStore);
  return (
    <PagedList
      empty={empty}
      onShowAll={search === "" ? undefined : () => searchStore.set("")}
      queryResult={queryResult}
      renderRow={(item) => (
        <Option
          chosen={item.id === chosenId}
          onPress={() => onPick(item)}
          value={item.id}
          {...describe(item)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: 4, paddingHorizontal: GUTTER } });
