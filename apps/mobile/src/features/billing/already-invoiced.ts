import { sumOf } from "@panetally/contracts/numbers";
import type { Localizer } from "@panetally/i18n/localizer";
import type { InvoiceRow } from "@panetally/persistence/queries/invoices";

/** A hint for whoever bills a job once more. */
export const alreadyInvoiced = (
  invoices: ReadonlyArray<InvoiceRow>,
  { t, format }: Pick<Localizer, "t" | "format">,
): string | undefined =>
  invoices.length === 0
    ? undefined
    : t("billing.alreadyInvoiced", {
        amount: format.money(sumOf(invoices.map(({ total }) => total))),
      });
