import { addDays, type Day } from "@panetally/contracts/days";
import type { ClientDetail } from "@panetally/persistence/queries/clients";
import { clientAccount } from "@panetally/persistence/queries/payments";
import { renderStatement } from "@panetally/services/documents/printable";
import { useState, type ReactNode } from "react";

import { ActionSheet } from "@/components/ui/action-sheet";
import { Rows } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Spinner } from "@/components/ui/spinner";
import { ClientPaymentSheet } from "@/features/billing/payments/client-payment-sheet";
import { useSharePdf } from "@/features/billing/use-share-pdf";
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
  const { t, region } = useLocalizer();
  const { read } = useDatabase();
  const today = useToday();
  const { share, isPending, businessSheet } = useSharePdf();
  const [openSheet, setOpenSheet] = useState<"payment" | "statement" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  if (invoiceCount === 0) return null;

  const shareStatement = (fromDay: Day | null): void =>
    share({
      render: async (settings) => {
        const account = await read(clientAccount, { clientId: client.id });
        return renderStatement({ account, fromDay, today, client, job: null, settings, region });
      },
    });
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
              onPress: () => shareStatement(addDays(today, -RECENT_DAYS)),
              testID: "option-recent",
            },
            {
              icon: "clock",
              title: t("payments.statementAll"),
              onPress: () => shareStatement(null),
              testID: "option-all",
            },
          ]}
          onClose={closeSheet}
          title={t("document.statement")}
        />
      ) : null}
      {businessSheet}
    </>
  );
}
