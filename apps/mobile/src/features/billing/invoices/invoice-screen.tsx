import { allows, daysOverdue } from "@panetally/contracts/billing/invoice-status";
import { invoiceDetail, type InvoiceDetail } from "@panetally/persistence/queries/documents";
import { deleteInvoice } from "@panetally/services/billing/invoices";
import { invoiceView } from "@panetally/services/documents/view";
import type { ReactNode } from "react";

import { Found } from "@/components/ui/not-found";
import { Text } from "@/components/ui/text";
import { DocumentScreen } from "@/features/billing/document-screen";
import { InvoiceActions } from "@/features/billing/invoices/invoice-actions";
import { InvoiceBadge } from "@/features/billing/invoices/invoice-row";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";
import { useSettings } from "@/hooks/use-settings";
import { useToday } from "@/hooks/use-today";
import { matchRecordRoutes } from "@/lib/obsolete-routes";

function InvoicePage({ detail }: { readonly detail: InvoiceDetail }): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const settings = useSettings();
  const { invoice, client, job } = detail;
  const count = daysOverdue(invoice, useToday());
  const changes = {
    editLabel: t("billing.invoices.edit"),
    editRoute: `/more/invoices/${invoice.id}/edit`,
    deleteLabel: t("billing.invoices.delete"),
    deletion: deleteInvoice({ id: invoice.id }),
    showsDocument: matchRecordRoutes(invoice.id),
    afterDeletion: "/more/invoices",
  };
  return (
    <DocumentScreen
      changes={allows(invoice, "change") ? changes : null}
      client={client}
      job={job}
      status={
        <>
          <InvoiceBadge status={invoice.status} />
          {count > 0 ? (
            <Text tone="danger" variant="small">
              {t("billing.invoices.daysOverdue", { count })}
            </Text>
          ) : null}
        </>
      }
      view={invoiceView({ invoice, client, job, settings }, localizer)}
    >
      <InvoiceActions detail={detail} />
    </DocumentScreen>
  );
}

export function InvoiceScreen(): ReactNode {
  const queryResult = useQuery(invoiceDetail, { id: useRouteId() });
  return (
    <Found backTo="/more/invoices" queryResult={queryResult}>
      {(detail) => <InvoicePage detail={detail} />}
    </Found>
  );
}
