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

type InvoiceLabel = InvoiceStatus | "partPaid" | "cancelled";

const TONES: Record<InvoiceLabel, Tone> = {
  draft: "neutral",
  sent: "info",
  paid: "success",
  overdue: "danger",
  partPaid: "warning",
  cancelled: "neutral",
};

type BadgeProps = { readonly invoice: Pick<InvoiceRow, "status" | "isCancelled" | "paidAmount"> };

function listLabels({
  status,
  isCancelled,
  paidAmount,
}: BadgeProps["invoice"]): ReadonlyArray<InvoiceLabel> {
  if (isCancelled) return ["cancelled"];
  if (paidAmount === 0 || status === "paid") return [status];
  return status === "overdue" ? ["partPaid", status] : ["partPaid"];
}

export function InvoiceBadge({ invoice }: BadgeProps): ReactNode {
  const { t } = useLocalizer();
  return listLabels(invoice).map((label) => (
    <Badge key={label} label={t(`billing.invoices.statuses.${label}`)} tone={TONES[label]} />
  ));
}

/** Null where the status and the total already say what is owed. */
export function describeBalance(
  { total, balance }: Pick<InvoiceRow, "total" | "balance">,
  { t, format }: Localizer,
): string | null {
  if (balance < 0)
    return t("common.labelled", { label: t("payments.toRefund"), value: format.money(-balance) });
  return balance === 0 || balance === total
    ? null
    : t("payments.stillOwed", { amount: format.money(balance) });
}

type ListedInvoice = Omit<InvoiceRow, "clientName"> & { readonly clientName?: string };

/** The one date that matters for an invoice in its present state. */
function describeTiming(invoice: ListedInvoice, today: Day, { t, format }: Localizer): string {
  const count = daysOverdue(invoice, today);
  if (count > 0) return t("billing.invoices.daysOverdue", { count });
  if (
    invoice.status === "draft" ||
    (invoice.status === "paid" && (invoice.isCancelled || invoice.paidAmount === 0))
  )
    return t("billing.invoices.issuedOn", { date: format.day(invoice.issueDate) });
  return invoice.paidAt === null
    ? t("billing.invoices.dueOn", { date: format.day(invoice.dueDate) })
    : t("billing.invoices.paidOn", { date: format.day(invoice.paidAt) });
}

type InvoiceListRowProps = {
  readonly invoice: ListedInvoice;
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
        describeTiming(invoice, today, localizer),
        describeBalance(invoice, localizer),
      ]}
      end={
        <>
          <Amount value={invoice.monthRevenue ?? invoice.total} variant="strong" />
          <InvoiceBadge invoice={invoice} />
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
