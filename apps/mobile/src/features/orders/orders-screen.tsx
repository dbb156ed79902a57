import { ORDER_FILTERS } from "@panetally/persistence/queries/order-conditions";
import { orderList } from "@panetally/persistence/queries/orders";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { FilterChip } from "@/components/ui/chip";
import { Inline, Shares } from "@/components/ui/layout";
import { ListScreen } from "@/components/ui/list-screen";
import { SearchField } from "@/components/ui/search-field";
import { WhatToBuyButton } from "@/features/inventory/what-to-buy-button";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useLocalStore } from "@/hooks/use-store";
import { useToday } from "@/hooks/use-today";

import { OrderRow } from "./order-row";

export function OrdersScreen(): ReactNode {
  const { t } = useLocalizer();
  const params = useLocalSearchParams<{ filter?: string }>();
  const [filter, setFilter] = useState(
    ORDER_FILTERS.find((known) => known === params.filter) ?? null,
  );
  const searchStore = useLocalStore("");
  const queryResult = usePagedQuery(orderList, { filter, today: useToday() }, { searchStore });
  const showAll = (): void => {
    searchStore.set("");
    setFilter(null);
  };

  return (
    <ListScreen
      add={{ label: t("orders.add"), onPress: () => router.navigate("/more/orders/new") }}
      empty={{ icon: "order", title: t("orders.empty"), message: t("orders.emptyHint") }}
      header={
        <>
          <Shares gap={8}>
            <Button
              label={t("backup.counted.supplier")}
              onPress={() => router.navigate("/more/suppliers")}
              testID="open-suppliers"
            />
            <WhatToBuyButton />
          </Shares>
          <SearchField label={t("orders.search")} store={searchStore} />
          <Inline>
            <FilterChip
              choices={ORDER_FILTERS.map((value) => ({
                value,
                label: t(`orders.states.${value}`),
              }))}
              label={t("jobs.status")}
              onChange={setFilter}
              testID="filter-status"
              value={filter}
            />
          </Inline>
        </>
      }
      onShowAll={queryResult.loadedSearch === "" && filter === null ? undefined : showAll}
      queryResult={queryResult}
      renderRow={(order) => <OrderRow order={order} />}
      title={t("orders.title")}
    />
  );
}
