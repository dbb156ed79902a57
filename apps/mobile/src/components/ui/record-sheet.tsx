import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Option } from "@/components/ui/choice-sheet";
import type { EmptyStateProps } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { Row, type RowProps } from "@/components/ui/row";
import { SearchField } from "@/components/ui/search-field";
import { Sheet } from "@/components/ui/sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import type { PagedReading } from "@/hooks/use-read";
import { GUTTER } from "@/theme/tokens";

type RecordSheetProps<Item> = {
  readonly title: string;
  readonly search: string;
  readonly onSearch: (text: string) => void;
  readonly reading: PagedReading<Item>;
  readonly describe: (item: Item) => Pick<RowProps, "title" | "details" | "end">;
  readonly chosenId: string | null;
  readonly empty: EmptyStateProps;
  readonly add: { readonly label: string; readonly onPress: () => void };
  readonly onPick: (item: Item) => void;
  readonly onClose: () => void;
};

/** A picker over stored records, with a search field and "New". */
export function RecordSheet<Item extends { readonly id: string }>({
  title,
  search,
  onSearch,
  reading,
  describe,
  chosenId,
  empty,
  add,
  onPick,
  onClose,
}: RecordSheetProps<Item>): ReactNode {
  const { t } = useLocalizer();
  return (
    <Sheet onClose={onClose} title={title} variant="list">
      <View style={styles.search}>
        <SearchField label={t("common.search")} onChange={onSearch} value={search} />
      </View>
      <Row icon="add" onPress={add.onPress} testID="add" title={add.label} variant="action" />
      <PagedList
        empty={empty}
        onShowAll={search === "" ? undefined : () => onSearch("")}
        reading={reading}
        renderRow={(item) => (
          <Option
            chosen={item.id === chosenId}
            onPress={() => onPick(item)}
            value={item.id}
            {...describe(item)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: 4, paddingHorizontal: GUTTER } });
