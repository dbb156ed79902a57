import type { Invoice } from "@panetally/contracts/billing/records";
import type { PaymentMethod } from "@panetally/contracts/payments/methods";
import type { CreditNote, Payment } from "@panetally/contracts/payments/records";
import type { InvoiceItem } from "@panetally/contracts/reports/invoice-items";
import { BUILT_IN_UNITS } from "@panetally/contracts/stock/records";
import { sumTaxPercents } from "@panetally/contracts/tax/rates";
import type { Localizer } from "@panetally/i18n/localizer";
import type { ExportedInvoice, InvoiceLabels } from "@panetally/persistence/queries/export";

import { createAmountColumns, type ExportTable, type NetAndTax } from "./table";

export function createInvoiceTable(localizer: Localizer): ExportTable<ExportedInvoice & NetAndTax> {
  const { t } = localizer;
  return {
    fileName: "invoices",
    title: t("common.more.invoices"),
    columns: [
      [t("export.number"), "text", ({ number }) => number],
      [t("document.issueDate"), "day", ({ issueDate }) => issueDate],
      [t("document.dueDate"), "day", ({ dueDate }) => dueDate],
      [t("clients.one"), "text", ({ clientName }) => clientName],
      [t("export.taxNumber"), "text", ({ issuedTo }) => issuedTo?.taxNumber ?? null],
      [t("jobs.one"), "text", ({ jobTitle }) => jobTitle],
      [
        t("export.kind"),
        "text",
        ({ isDeposit }) => t(isDeposit ? "document.depositInvoice" : "document.invoice"),
      ],
      [
        t("jobs.status"),
        "text",
        ({ status, isCancelled }) =>
          t(`billing.invoices.statuses.${isCancelled ? "cancelled" : status}`),
      ],
      ...createAmountColumns(localizer),
      [t("document.credited"), "money", ({ creditedAmount }) => creditedAmount],
      [t("document.received"), "money", ({ paidAmount }) => paidAmount],
      [t("document.balance"), "money", ({ balance }) => balance],
      [t("common.note"), "text", ({ note }) => note],
    ],
  };
}

function describeItem(item: InvoiceItem, { t, format }: Localizer): string {
  if (item.kind === "line") return item.line.description;
  if (item.kind === "discount") return t("document.discount");
  return t("document.deduction", {
    number: item.deduction.number,
    date: format.day(item.deduction.issueDate),
  });
}

export function createLineTable(
  localizer: Localizer,
): ExportTable<InvoiceItem & { readonly invoice: Invoice }> {
  const { t, format } = localizer;
  const getLine = (item: InvoiceItem) => (item.kind === "line" ? item.line : null);
  // Translating a unit takes longer than encoding the rest of its row.
  const unitNames = new Map<string | null, string>(
    BUILT_IN_UNITS.map((unit) => [unit, format.unit(unit)]),
  );
  const getUnitName = (unit: string | null) => unitNames.get(unit) ?? unit;
  return {
    fileName: "invoice-lines",
    title: t("export.lines"),
    columns: [
      [t("document.invoice"), "text", ({ invoice }) => invoice.number],
      [t("document.issueDate"), "day", ({ invoice }) => invoice.issueDate],
      [t("document.description"), "text", (item) => describeItem(item, localizer)],
      [t("document.code"), "text", (item) => getLine(item)?.code ?? null],
      [t("document.quantity"), "decimal", (item) => getLine(item)?.quantity ?? null],
      [t("inventory.unit"), "text", (item) => getUnitName(getLine(item)?.unit ?? null)],
      [t("export.unitPrice"), "money", (item) => getLine(item)?.unitPrice ?? null],

      [
        t("settings.business.taxName"),
        "text",
        ({ parts, invoice }) =>
          parts.flatMap(({ name }) => name ?? invoice.issuedBy?.taxName ?? []).join(" + ") || null,
      ],
      [t("export.taxPercent"), "decimal", ({ parts }) => sumTaxPercents(parts)],
      ...createAmountColumns(localizer),
    ],
  };
}

export type PaymentExportRow = InvoiceLabels &
  NetAndTax &
  Pick<Payment, "paidAt" | "note"> & {
    readonly kind: Payment["kind"] | "zeroInvoice";
    readonly method: PaymentMethod | null;
  };

export function createPaymentTable(localizer: Localizer): ExportTable<PaymentExportRow> {
  const { t } = localizer;
  return {
    fileName: "payments",
    title: t("backup.counted.payment"),
    columns: [
      [t("document.date"), "day", ({ paidAt }) => paidAt],
      [t("document.invoice"), "text", ({ invoiceNumber }) => invoiceNumber],
      [t("clients.one"), "text", ({ clientName }) => clientName],
      [
        t("export.kind"),
        "text",
        ({ kind }) =>
          kind === "zeroInvoice" ? t("export.zeroInvoice") : t(`payments.kinds.${kind}`),
      ],
      [t("payments.method"), "text", ({ method }) => method && t(`payments.methods.${method}`)],
      ...createAmountColumns(localizer),
      [t("common.note"), "text", ({ note }) => note],
    ],
  };
}

export function createCreditNoteTable(
  localizer: Localizer,
): ExportTable<CreditNote & InvoiceLabels & NetAndTax> {
  const { t } = localizer;
  return {
    fileName: "credit-notes",
    title: t("backup.counted.creditNote"),
    columns: [
      [t("export.number"), "text", ({ number }) => number],
      [t("document.issueDate"), "day", ({ issueDate }) => issueDate],
      [t("document.invoice"), "text", ({ invoiceNumber }) => invoiceNumber],
      [t("clients.one"), "text", ({ clientName }) => clientName],
      [
        t("payments.reason"),
        "text",
        ({ reason, isVoid }) => (isVoid ? t("payments.void") : t(`payments.reasons.${reason}`)),
      ],
      ...createAmountColumns(localizer),
      [t("common.note"), "text", ({ note }) => note],
    ],
  };
}
