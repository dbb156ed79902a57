import { clientList } from "@panetally/persistence/queries/clients";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListScreen } from "@/components/ui/list-screen";
import { Row } from "@/components/ui/row";
import { SearchField } from "@/components/ui/search-field";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useLocalStore } from "@/hooks/use-store";

export function ClientsScreen(): ReactNode {
  const { t } = useLocalizer();
  const searchStore = useLocalStore("");
  const queryResult = usePagedQuery(clientList, {}, { searchStore });
  return (
    <ListScreen
      add={{ label: t("clients.add"), onPress: () => router.navigate("/clients/new") }}
      empty={{ icon: "clients", title: t("clients.empty"), message: t("clients.emptyHint") }}
      header={<SearchField label={t("clients.search")} store={searchStore} />}
      onShowAll={queryResult.loadedSearch === "" ? undefined : () => searchStore.set("")}
      queryResult={queryResult}
      renderRow={({ id, name, phone, email }) => (
        <Row
          details={[phone ?? email]}
          onPress={() => router.navigate(`/clients/${id}`)}
          testID="row"
          title={name}
          variant="record"
        />
      )}
      title={t("common.tabs.clients")}
    />
  );
}
