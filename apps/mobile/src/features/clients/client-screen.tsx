import { clientDetail, type ClientDetail } from "@panetally/persistence/queries/clients";
import { deleteClient } from "@panetally/services/clients/clients";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { confirm } from "@/components/ui/dialog";
import { Column, Shares } from "@/components/ui/layout";
import { Found } from "@/components/ui/not-found";
import { Notes } from "@/components/ui/notes";
import { RecordActions } from "@/components/ui/record-actions";
import { Screen } from "@/components/ui/screen";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Tiles } from "@/components/ui/tile";
import { ClientAccountRows } from "@/features/clients/client-account";
import { ClientContact } from "@/features/clients/client-contact";
import { ClientHistory } from "@/features/clients/client-history";
import { useLeaveDeleted } from "@/hooks/use-deleted-routes";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";
import { useWrite } from "@/hooks/use-write";
import { matchRecordRoutes } from "@/lib/obsolete-routes";

function ClientPage({ detail }: { readonly detail: ClientDetail }): ReactNode {
  const { t, format } = useLocalizer();
  const write = useWrite();
  const leaveDeleted = useLeaveDeleted();
  const [blocked, setBlocked] = useState(false);
  const { client, revenue, owed, unbilled, toRefund, jobCount, invoiceCount } = detail;
  const { id, name } = client;

  const remove = (): void => {
    if (jobCount + invoiceCount > 0) return setBlocked(true);
    confirm(
      {
        title: t("clients.deleteTitle", { name }),
        message: t("clients.deleteMessage"),
        action: t("common.delete"),
        variant: "danger",
      },
      () =>
        write.run(deleteClient({ id }), {
          done: t("clients.deleted"),
          onDone: () => leaveDeleted(matchRecordRoutes(id), "/clients"),
        }),
    );
  };

  return (
    <Screen
      actions={
        <RecordActions
          deleteLabel={t("clients.delete")}
          editLabel={t("clients.edit")}
          editRoute={`/clients/${id}/edit`}
          onDelete={remove}
        />
      }
      title={t("clients.one")}
    >
      <Column gap={12}>
        <Text selectable variant="title">
          {name}
        </Text>
        <Tiles
          tiles={[
            { name: "clientRevenue", label: t("clients.revenue"), value: format.money(revenue) },
            { name: "owed", label: t("clients.owed"), value: format.money(owed) },
            ...(unbilled > 0
              ? [{ name: "unbilled", label: t("clients.unbilled"), value: format.money(unbilled) }]
              : []),
            ...(toRefund > 0
              ? [{ name: "toRefund", label: t("payments.toRefund"), value: format.money(toRefund) }]
              : []),
          ]}
        />
        <Shares gap={8}>
          <Button
            label={t("jobs.add")}
            onPress={() => router.navigate(`/jobs/new?clientId=${id}`)}
            testID="action-addJob"
            variant="filled"
          />
          <Button
            label={t("billing.invoices.add")}
            onPress={() => router.navigate(`/more/invoices/new?clientId=${id}`)}
            testID="action-createInvoice"
          />
        </Shares>
      </Column>
      <ClientAccountRows detail={detail} />
      <ClientContact client={client} />
      <Notes text={client.notes} />
      <ClientHistory detail={detail} />
      {blocked ? (
        <Sheet onClose={() => setBlocked(false)} title={t("clients.blocked")}>
          <Banner message={t("clients.blockedHint", { name })} testID="error" tone="danger" />
          <ClientHistory detail={detail} onOpen={() => setBlocked(false)} />
        </Sheet>
      ) : null}
    </Screen>
  );
}

export function ClientScreen(): ReactNode {
  const queryResult = useQuery(clientDetail, { id: useRouteId() });
  return (
    <Found backTo="/clients" queryResult={queryResult}>
      {(detail) => <ClientPage detail={detail} />}
    </Found>
  );
}
