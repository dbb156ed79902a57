import { clientList } from "@panetally/persistence/queries/clients";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListScreen } from "@/components/ui/list-screen";
import { Row } from "@/components/ui/row";
import { SearchField } from "@/components/ui/search-field";
import { ImportButton } from "@/features/imports/import-button";
import { useImportPicker } from "@/features/imports/use-import-picker";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useLocalStore } from "@/hooks/use-store";

export function ClientsScreen(): ReactNode {
  const { t, region } = useLocalizer();
  const searchStore = useLocalStore("");
  const queryResult = usePagedQuery(clientList, { region }, { searchStore });
  const importPicker = useImportPicker("client");

  return (
    <ListScreen
      actions={<ImportButton kind="client" onPress={() => importPicker.start()} />}
      add={{ label: t("clients.add"), onPress: () => router.navigate("/clients/new") }}
      empty={{ icon: "clients", title: t("clients.empty"), message: t("clients.emptyHint") }}
      header={
        <>
          {importPicker.status}
          <SearchField label={t("clients.search")} store={searchStore} />
        </>
      }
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
