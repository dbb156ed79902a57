import { addDays, type Day } from "@panetally/contracts/days";
import type { ClientDetail } from "@panetally/persistence/queries/clients";
import { clientAccount } from "@panetally/persistence/queries/payments";
import { loadStatementPage } from "@panetally/services/documents/load-printable";
import { useState, type ReactNode } from "react";

import { ActionSheet } from "@/components/ui/action-sheet";
import { Rows } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Spinner } from "@/components/ui/spinner";
import { ClientPaymentSheet } from "@/features/billing/payments/client-payment-sheet";
import { useSharePdf, type ShareRequest } from "@/features/billing/use-share-pdf";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToday } from "@/hooks/use-today";

const RECENT_DAYS = 365;

/** A payment over several invoices, and the statement. */
export function ClientAccountRows({
  detail: { client, owed, invoiceCount },
}: {
  readonly detail: ClientDetail;
}): ReactNode {
  const { t } = useLocalizer();
  const { read } = useDatabase();
  const today = useToday();
  const { share, preview, isPending, overlays } = useSharePdf();
  const [openSheet, setOpenSheet] = useState<"payment" | "statement" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  if (invoiceCount === 0) return null;

  const requestStatement = (fromDay: Day | null): ShareRequest => ({
    loadPage: async () =>
      loadStatementPage(client.id, {
        fromDay,
        account: await read(clientAccount, { clientId: client.id }),
      }),
  });
  const recentStatement = requestStatement(addDays(today, -RECENT_DAYS));
  return (
    <>
      <Rows>
        {owed > 0 ? (
          <Row
            icon="money"
            onPress={() => setOpenSheet("payment")}
            testID="action-recordPayment"
            title={t("payments.record")}
            variant="action"
          />
        ) : null}
        <Row
          icon="share"
          mark={isPending ? <Spinner /> : null}
          onPress={() => setOpenSheet("statement")}
          testID="action-statement"
          title={t("payments.shareStatement")}
          variant="action"
        />
      </Rows>
      {openSheet === "payment" ? (
        <ClientPaymentSheet clientId={client.id} onClose={closeSheet} />
      ) : null}
      {openSheet === "statement" ? (
        <ActionSheet
          actions={[
            {
              icon: "calendar",
              title: t("payments.statementRecent"),
              onPress: () => share(recentStatement),
              testID: "option-recent",
            },
            {
              icon: "clock",
              title: t("payments.statementAll"),
              onPress: () => share(requestStatement(null)),
              testID: "option-all",
            },
            {
              icon: "preview",
              title: t("billing.previewAction"),
              details: [t("payments.statementRecent")],
              onPress: () => preview(recentStatement),
              testID: "action-preview",
            },
          ]}
          onClose={closeSheet}
          title={t("document.statement")}
        />
      ) : null}
      {overlays}
    </>
  );
}
