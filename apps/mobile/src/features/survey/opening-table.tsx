import type { Survey } from "@panetally/contracts/openings/quote-lines";
import type { Opening } from "@panetally/contracts/openings/records";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";

import type { Field } from "@/components/form/form-state";
import { EmptyState } from "@/components/ui/empty-state";
import { Divider } from "@/components/ui/layout";
import { ListCell } from "@/components/ui/list-cell";
import { UNANCHORED, UNCOVER_ROWS } from "@/components/ui/paged-list";
import { OpeningRow } from "@/features/survey/opening-row";
import { useLocalizer } from "@/hooks/use-localizer";
import { textRoom } from "@/theme/fonts";

type OpeningTableProps = Survey & {
  readonly activeId: Field<string>;
  readonly onPress: (opening: Opening) => void;
};

export function OpeningTable({
  openings,
  products,
  activeId,
  onPress,
}: OpeningTableProps): ReactNode {
  const { t } = useLocalizer();
  const list = useRef<FlashListRef<Opening>>(null);
  const previousCount = useRef(openings.length);
  useEffect(() => {
    if (openings.length > previousCount.current) list.current?.scrollToEnd({ animated: false });
    previousCount.current = openings.length;
  }, [openings.length]);

  /** A row names its product only where that differs from the row above. */
  const getProductName = (opening: Opening, index: number): string | undefined => {
    if (opening.productId === (openings[index - 1]?.productId ?? null)) return undefined;
    return products.find(({ id }) => id === opening.productId)?.name ?? t("survey.noProduct");
  };

  return (
    <View style={{ flexBasis: textRoom(80), flexGrow: 1 }}>
      <FlashList
        CellRendererComponent={ListCell}
        data={openings}
        ItemSeparatorComponent={Divider}
        keyboardDismissMode={UNCOVER_ROWS}
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <EmptyState icon="opening" message={t("survey.emptyHint")} title={t("survey.empty")} />
        }
        maintainVisibleContentPosition={UNANCHORED}
        ref={list}
        renderItem={({ item, index }) => (
          <OpeningRow
            activeId={activeId}
            onPress={onPress}
            opening={item}
            position={index + 1}
            productName={getProductName(item, index)}
          />
        )}
      />
    </View>
  );
}
