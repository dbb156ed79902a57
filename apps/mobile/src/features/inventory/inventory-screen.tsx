import {
  MATERIAL_FILTERS,
  materialList,
  stockFigures,
  type MaterialFilter,
} from "@panetally/persistence/queries/stock";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Chip } from "@/components/ui/chip";
import { Inline } from "@/components/ui/layout";
import { PricedRow } from "@/components/ui/ledger-row";
import { ListScreen } from "@/components/ui/list-screen";
import { Loaded } from "@/components/ui/loaded";
import { SearchField } from "@/components/ui/search-field";
import { Tiles } from "@/components/ui/tile";
import { LowStockBanner } from "@/features/inventory/low-stock-banner";
import { ReorderButton } from "@/features/inventory/reorder-button";
import { StockBadge } from "@/features/inventory/stock-badge";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useQuery } from "@/hooks/use-query";
import { useLocalStore } from "@/hooks/use-store";

const showOnly = (filter?: MaterialFilter): void => router.setParams({ filter });

export function InventoryScreen(): ReactNode {
  const { t, format } = useLocalizer();
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = MATERIAL_FILTERS.find((known) => known === params.filter);
  const searchStore = useLocalStore("");
  const figures = useQuery(stockFigures, null);
  const materials = usePagedQuery(materialList, { filter }, { searchStore });
  const lowCount = figures.data?.lowCount ?? 0;

  const showAll = (): void => {
    searchStore.set("");
    showOnly();
  };

  return (
    <ListScreen
      add={{ label: t("inventory.newMaterial"), onPress: () => router.push("/inventory/new") }}
      empty={{ icon: "stock", title: t("inventory.empty"), message: t("inventory.emptyHint") }}
      header={
        <>
          <Loaded queryResult={figures}>
            {({ inventoryValue }) => (
              <Tiles
                tiles={[
                  {
                    name: "inventoryValue",
                    label: t("inventory.totalValue"),
                    value: format.money(inventoryValue),
                  },
                ]}
              />
            )}
          </Loaded>
          {filter === "low" ? null : <LowStockBanner count={lowCount} />}
          {filter === "low" && lowCount > 0 ? <ReorderButton /> : null}
          <SearchField label={t("inventory.search")} store={searchStore} />
          <Inline>
            {MATERIAL_FILTERS.map((each) => (
              <Chip
                key={each}
                label={t(`inventory.filter.${each}`)}
                onClear={each === filter ? () => showOnly() : undefined}
                onPress={() => showOnly(each === filter ? undefined : each)}
                testID={`filter-${each}`}
              />
            ))}
          </Inline>
        </>
      }
      onShowAll={materials.loadedSearch !== "" || filter ? showAll : undefined}
      queryResult={materials}
      renderRow={(material) => (
        <PricedRow
          amount={material}
          each={material.unitCost}
          onPress={() => router.push(`/inventory/${material.id}`)}
          testID="row"
          title={material.name}
          titleEnd={<StockBadge material={material} />}
        />
      )}
      title={t("common.tabs.inventory")}
    />
  );
}
