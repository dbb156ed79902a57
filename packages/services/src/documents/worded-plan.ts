import type { InvoiceInput, LineInput } from "@panetally/contracts/billing/inputs";
import { sharePricing, type InvoicePlan } from "@panetally/contracts/billing/invoice-plan";

import { documentLocalizer } from "./sources";

/** As much of a new invoice as its job settles. */
export type InvoiceStart = Partial<
  Pick<InvoiceInput, "discountType" | "discountValue" | "taxPercent" | "isDeposit">
> & {
  readonly lines: ReadonlyArray<Partial<LineInput>>;
};

/** Words a deposit's or a balance's line in the client's document language. */
export function wordedPlan(
  plan: InvoicePlan,
  reader: Parameters<typeof documentLocalizer>[0],
): InvoiceStart {
  const { t, format } = documentLocalizer(reader);
  switch (plan.kind) {
    case "quote":
      return plan;
    case "title":
      return { lines: [{ description: plan.title }] };
    case "deposit": {
      const words = { percent: format.percent(plan.percent), quote: plan.quoteNumber };
      return { ...sharePricing(plan, t("billing.deposit.line", words)), isDeposit: true };
    }
    case "balance": {
      const words = { quote: plan.quoteNumber, invoices: format.list(plan.invoiceNumbers) };
      return sharePricing(plan, t("billing.deposit.balanceLine", words));
    }
  }
}
