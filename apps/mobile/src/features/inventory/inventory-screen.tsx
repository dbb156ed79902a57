import { calculateRack } from "@panetally/contracts/stock/rack";
import { isCutMaterial } from "@panetally/contracts/stock/whole-stock";
import { describeStockCount } from "@panetally/i18n/cutting-text";
import {
  MATERIAL_FILTERS,
  materialList,
  stockFigures,
  type MaterialFilter,
} from "@panetally/persistence/queries/stock";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Chip } from "@/components/ui/chip";
import { Inline, Shares } from "@/components/ui/layout";
import { PricedRow } from "@/components/ui/ledger-row";
import { ListScreen } from "@/components/ui/list-screen";
import { Loaded } from "@/components/ui/loaded";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { Tiles } from "@/components/ui/tile";
import { ImportButton } from "@/features/imports/import-button";
import { useImportPicker } from "@/features/imports/use-import-picker";
import { LowStockBanner } from "@/features/inventory/low-stock-banner";
import { ReorderButton } from "@/features/inventory/reorder-button";
import { StockBadge } from "@/features/inventory/stock-badge";
import { WhatToBuyButton } from "@/features/inventory/what-to-buy-button";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useQuery } from "@/hooks/use-query";
import { useStoreValue } from "@/hooks/use-store";

import { materialResetCountStore, materialSearchStore } from "./material-filter";

const showOnly = (filter?: MaterialFilter): void => router.setParams({ filter });

export function InventoryScreen(): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = MATERIAL_FILTERS.find((known) => known === params.filter);
  const resetCount = useStoreValue(materialResetCountStore);
  const importPicker = useImportPicker("material");
  const figures = useQuery(stockFigures, null);
  const materials = usePagedQuery(
    materialList,
    { filter },
    { searchStore: materialSearchStore, resetCount },
  );
  const lowCount = figures.data?.lowCount ?? 0;

  const showAll = (): void => {
    materialSearchStore.set("");
    showOnly();
  };

  return (
    <ListScreen
      actions={<ImportButton kind="material" onPress={() => importPicker.start()} />}
      add={{ label: t("inventory.newMaterial"), onPress: () => router.push("/inventory/new") }}
      empty={{ icon: "stock", title: t("inventory.empty"), message: t("inventory.emptyHint") }}
      header={
        <>
          {importPicker.status}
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
          {filter === "low" && lowCount > 0 ? (
            <Shares gap={8} least={160}>
              <WhatToBuyButton />
              <ReorderButton />
            </Shares>
          ) : null}
          <SearchField label={t("inventory.search")} store={materialSearchStore} />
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
        >
          {isCutMaterial(material) ? (
            <Text tone="neutral" variant="small">
              {describeStockCount(calculateRack(material, material), localizer)}
            </Text>
          ) : null}
        </PricedRow>
      )}
      title={t("common.tabs.inventory")}
    />
  );
}
