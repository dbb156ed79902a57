import type { Invoice } from "@panetally/contracts/billing/records";
import { sumOf } from "@panetally/contracts/numbers";
import { calculateUncreditedAmount } from "@panetally/contracts/payments/ledger";
import type { Localizer } from "@panetally/i18n/localizer";

/** A hint for whoever bills a job once more. It counts drafts, and leaves out what was credited. */
export const describeInvoicedAmount = (
  invoices: ReadonlyArray<Invoice>,
  { t, format }: Pick<Localizer, "t" | "format">,
): string | undefined =>
  invoices.length === 0
    ? undefined
    : t("billing.alreadyInvoiced", {
        amount: format.money(sumOf(invoices.map(calculateUncreditedAmount))),
      });
