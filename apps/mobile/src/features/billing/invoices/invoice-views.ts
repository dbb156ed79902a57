import { INVOICE_STATUSES } from "@panetally/contracts/billing/records";
import { router } from "expo-router";

export const INVOICE_VIEWS = ["unpaid", ...INVOICE_STATUSES, "paidThisMonth", "toRefund"] as const;
export type InvoiceView = (typeof INVOICE_VIEWS)[number];

export const openInvoices = (view: InvoiceView): void =>
  router.navigate(`/more/invoices?status=${view}`);
