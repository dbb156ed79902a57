import type { DeductionChoice } from "@panetally/contracts/billing/inputs";
import { getInvoicePricing } from "@panetally/contracts/billing/quote-pricing";
import { isActiveQuote } from "@panetally/contracts/billing/quote-status";
import type { Invoice } from "@panetally/contracts/billing/records";
import type { Day } from "@panetally/contracts/days";
import { isFinalInvoiceDue } from "@panetally/contracts/jobs/billing-state";
import type { Settings } from "@panetally/contracts/settings/records";
import type { NumberFields } from "@panetally/i18n/number-fields";
import type { JobDetail } from "@panetally/persistence/queries/job-detail";

import {
  createBlankPricing,
  createPricingValues,
  isUntouched,
  type DocumentValues,
  type InitialPricing,
} from "@/features/billing/editor/document-values";
import type { PickedClient } from "@/features/client-form/client-field";
import type { PickedJob } from "@/features/job-form/job-field";

export type InvoiceKind = "deposit" | "final" | "separate";

export type InvoiceValues = DocumentValues & {
  readonly deductionChoices: ReadonlyArray<DeductionChoice>;
  readonly clientId: PickedClient | null;
  readonly jobId: PickedJob | null;
  readonly kind: InvoiceKind;
  /** Whether the user has chosen `kind`, so that it need not be asked. */
  readonly isKindConfirmed: boolean;
  readonly dueDate: Day | null;
  /** What was last filled in from a job, to tell it from what the user typed. */
  readonly prefilled: Pick<DocumentValues, "lines" | "note"> | null;
};

/** What a new invoice starts with. */
export type InvoicePrefill = InitialPricing & {
  readonly kind: InvoiceKind;
  readonly note: string | null;
};

export function getInvoiceKind({ isDeposit, isFinal }: Invoice): InvoiceKind {
  if (isDeposit) return "deposit";
  return isFinal ? "final" : "separate";
}

export const getDefaultKind = (detail: JobDetail | null): InvoiceKind =>
  detail !== null && isFinalInvoiceDue(detail) ? "final" : "separate";

export function createPrefill(
  detail: JobDetail | null,
  kind: InvoiceKind,
  settings: Settings,
): InvoicePrefill {
  const blank = { ...createBlankPricing(settings), kind, note: null };
  if (detail === null) return blank;
  if (!isActiveQuote(detail.quote)) return { ...blank, lines: [{ description: detail.job.title }] };
  return kind === "final"
    ? { ...getInvoicePricing(detail.quote), kind, note: detail.quote.note }
    : blank;
}

export function getPrefilledValues(
  prefill: InvoicePrefill,
  numbers: NumberFields,
): InvoiceValues["prefilled"] {
  const { lines } = createPricingValues(prefill, numbers);
  return lines.every(isUntouched) ? null : { lines, note: prefill.note ?? "" };
}
