import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Freeze } from "react-freeze";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyState, type EmptyStateProps } from "@/components/ui/empty-state";
import { Divider } from "@/components/ui/layout";
import { LeadingRows, ListSlot, ListSlotContext } from "@/components/ui/leading-rows";
import { ListCell } from "@/components/ui/list-cell";
import { Loaded } from "@/components/ui/loaded";
import { useLocalizer } from "@/hooks/use-localizer";
import type { PagedQueryResult } from "@/hooks/use-paged-query";
import { TYPING_ROW_LIMIT } from "@/lib/page-loader";

export type PagedListProps<Row> = {
  readonly queryResult: PagedQueryResult<Row>;
  readonly renderRow: (row: Row) => ReactElement;
  /** Scrolls away with the rows. */
  readonly header?: ReactElement;
  readonly empty: EmptyStateProps;
  /** Given while a search or a filter narrows the list. No rows then means "nothing matches". */
  readonly onShowAll?: () => void;
};

// Room for the floating button under the last row.
const FOOT = 96;
// FlashList renders a full screen of rows below the leading ones in any case. More are needed only during a scroll.
const SCROLLING_DRAW_DISTANCE = 250;
// A new first row has to show, not be scrolled past.
export const UNANCHORED = { disabled: true };
// A phone's keyboard lies over the last rows.
export const UNCOVER_ROWS: "on-drag" | undefined = Platform.select({ native: "on-drag" as const });
// A browser gives a covered screen no size. A list that measured itself then would lose its place.
const FREEZES_WHEN_COVERED = Platform.OS === "web";

export function PagedList<Row extends { readonly id: string }>({
  queryResult,
  renderRow,
  header,
  empty,
  onShowAll,
}: PagedListProps<Row>): ReactNode {
  const { t } = useLocalizer();
  const { bottom } = useSafeAreaInsets();
  const focused = useIsFocused();
  const list = useRef<FlashListRef<Row>>(null);
  const [hasScrolled, setHasScrolled] = useState(false);
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [queryResult.loadedArgsKey, queryResult.loadedSearch],
  );

  const nothing: EmptyStateProps = onShowAll
    ? {
        icon: "search",
        title: t("common.noMatches"),
        message: t("common.noMatchesHint"),
        action: { label: t("common.showAll"), onPress: onShowAll },
      }
    : empty;

  // FlashList measures every cell at each render. The rows that a keystroke loads stay outside it.
  const { data, current: isCurrent } = queryResult;
  const virtualizedRows =
    data && data.length > TYPING_ROW_LIMIT ? data.slice(TYPING_ROW_LIMIT) : null;
  const leadingContent = (
    <Loaded queryResult={queryResult}>
      {(rows) => {
        if (rows.length === 0) return isCurrent ? <EmptyState {...nothing} /> : null;
        return <LeadingRows renderRow={renderRow} rowLimit={TYPING_ROW_LIMIT} rows={rows} />;
      }}
    </Loaded>
  );

  return (
    <Freeze freeze={FREEZES_WHEN_COVERED && !focused}>
      <ListSlotContext value={leadingContent}>
        <FlashList
          CellRendererComponent={ListCell}
          contentContainerStyle={{ paddingBottom: bottom + FOOT }}
          data={virtualizedRows}
          drawDistance={hasScrolled ? SCROLLING_DRAW_DISTANCE : 0}
          ItemSeparatorComponent={Divider}
          keyboardDismissMode={UNCOVER_ROWS}
          keyboardShouldPersistTaps="handled"
          keyExtractor={(row) => row.id}
          ListHeaderComponent={
            <>
              {header}
              <ListSlot />
            </>
          }
          maintainVisibleContentPosition={UNANCHORED}
          onEndReached={queryResult.loadMore}
          onEndReachedThreshold={1}
          onScroll={() => setHasScrolled(true)}
          ref={list}
          renderItem={({ item }) => renderRow(item)}
        />
      </ListSlotContext>
    </Freeze>
  );
}
