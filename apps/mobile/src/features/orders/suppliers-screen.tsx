import { supplierList } from "@panetally/persistence/queries/suppliers";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { ListScreen } from "@/components/ui/list-screen";
import { Row } from "@/components/ui/row";
import { SearchField } from "@/components/ui/search-field";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useLocalStore } from "@/hooks/use-store";

import { SupplierSheet } from "./supplier-sheet";

export function SuppliersScreen(): ReactNode {
  const { t } = useLocalizer();
  const searchStore = useLocalStore("");
  const queryResult = usePagedQuery(supplierList, {}, { searchStore });
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <ListScreen
        add={{ label: t("orders.suppliers.add"), onPress: () => setIsAdding(true) }}
        empty={{
          icon: "business",
          title: t("orders.suppliers.empty"),
          message: t("orders.suppliers.emptyHint"),
        }}
        header={<SearchField label={t("common.search")} store={searchStore} />}
        onShowAll={queryResult.loadedSearch === "" ? undefined : () => searchStore.set("")}
        queryResult={queryResult}
        renderRow={({ id, name, phone, email }) => (
          <Row
            details={[phone ?? email]}
            onPress={() => router.navigate(`/more/suppliers/${id}`)}
            testID="row"
            title={name}
            variant="record"
          />
        )}
        title={t("backup.counted.supplier")}
      />
      {isAdding ? (
        <SupplierSheet
          onClose={() => setIsAdding(false)}
          onSaved={({ id }) => {
            setIsAdding(false);
            router.navigate(`/more/suppliers/${id}`);
          }}
          supplier={{}}
        />
      ) : null}
    </>
  );
}
