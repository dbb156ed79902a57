import { daysOverdue } from "@panetally/contracts/billing/invoice-status";
import type { InvoiceStatus } from "@panetally/contracts/billing/records";
import type { Day } from "@panetally/contracts/days";
import type { Localizer } from "@panetally/i18n/localizer";
import type { InvoiceRow } from "@panetally/persistence/queries/invoices";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/badge";
import { dotted, Row } from "@/components/ui/row";
import { Amount } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToday } from "@/hooks/use-today";
import type { Tone } from "@/theme/tokens";

const TONES: Record<InvoiceStatus, Tone> = {
  draft: "neutral",
  sent: "info",
  paid: "success",
  overdue: "danger",
};

export function InvoiceBadge({ status }: { readonly status: InvoiceStatus }): ReactNode {
  const { t } = useLocalizer();
  return <Badge label={t(`billing.invoices.statuses.${status}`)} tone={TONES[status]} />;
}

/** The one date that matters for an invoice in its present state. */
function timing(invoice: InvoiceRow, today: Day, { t, format }: Localizer): string {
  const count = daysOverdue(invoice, today);
  if (count > 0) return t("billing.invoices.daysOverdue", { count });
  if (invoice.status === "draft")
    return t("billing.invoices.issuedOn", { date: format.day(invoice.issueDate) });
  return invoice.paidAt === null
    ? t("billing.invoices.dueOn", { date: format.day(invoice.dueDate) })
    : t("billing.invoices.paidOn", { date: format.day(invoice.paidAt) });
}

type InvoiceListRowProps = {
  readonly invoice: InvoiceRow;
  readonly withClient?: boolean;
  readonly onOpen?: () => void;
};

export function InvoiceListRow({
  invoice,
  withClient = true,
  onOpen,
}: InvoiceListRowProps): ReactNode {
  const localizer = useLocalizer();
  const today = useToday();
  return (
    <Row
      details={[
        dotted(
          withClient && invoice.clientName,
          invoice.isDeposit && localizer.t("billing.deposit.name"),
        ),
        timing(invoice, today, localizer),
      ]}
      end={
        <>
          <Amount value={invoice.total} variant="strong" />
          <InvoiceBadge status={invoice.status} />
        </>
      }
      mark={null}
      onPress={() => {
        onOpen?.();
        router.navigate(`/more/invoices/${invoice.id}`);
      }}
      testID="row"
      title={invoice.number}
      variant="record"
    />
  );
}
