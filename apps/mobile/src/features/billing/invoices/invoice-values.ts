import type { DeductionChoice } from "@panetally/contracts/billing/inputs";
import { getInvoicePricing } from "@panetally/contracts/billing/quote-pricing";
import { isActiveQuote } from "@panetally/contracts/billing/quote-status";
import type { Invoice } from "@panetally/contracts/billing/records";
import type { Day } from "@panetally/contracts/days";
import type { DocumentExtras } from "@panetally/contracts/documents/extras";
import { isFinalInvoiceDue } from "@panetally/contracts/jobs/billing-state";
import type { Job } from "@panetally/contracts/jobs/records";
import { getCompletedDay } from "@panetally/contracts/jobs/report-day";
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
import { createBlankExtras, type ExtrasValues } from "@/features/billing/editor/extras-values";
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
  readonly prefilledExtras: ExtrasValues;
};

/** What a new invoice starts with. */
export type InvoicePrefill = InitialPricing &
  DocumentExtras & {
    readonly kind: InvoiceKind;
    readonly note: string | null;
  };

export function getInvoiceKind({ isDeposit, isFinal }: Invoice): InvoiceKind {
  if (isDeposit) return "deposit";
  return isFinal ? "final" : "separate";
}

export const getDefaultKind = (detail: JobDetail | null): InvoiceKind =>
  detail !== null && isFinalInvoiceDue(detail) ? "final" : "separate";

function getWorkDate(job: Job | undefined, today: Day): Day {
  const day = job && (getCompletedDay(job) ?? job.scheduledDate);
  return day && day < today ? day : today;
}

/** An invoice that bills the quote takes its reference and its fields. */
export function createInvoiceExtras(
  detail: JobDetail | null,
  kind: InvoiceKind,
  settings: Settings,
  today: Day,
): DocumentExtras {
  const blank = createBlankExtras(settings);
  const quote =
    kind !== "separate" && detail !== null && isActiveQuote(detail.quote) ? detail.quote : null;
  return {
    ...blank,
    ...(quote && {
      reference: quote.reference,
      extraFields: quote.extraFields.length > 0 ? quote.extraFields : blank.extraFields,
    }),
    workDate:
      settings.pageOptions.isWorkDateShown && kind !== "deposit"
        ? getWorkDate(detail?.job, today)
        : null,
  };
}

export function createPrefill(
  detail: JobDetail | null,
  kind: InvoiceKind,
  settings: Settings,
  today: Day,
): InvoicePrefill {
  const blank = {
    ...createBlankPricing(settings),
    ...createInvoiceExtras(detail, kind, settings, today),
    kind,
    note: null,
  };
  if (detail === null) return blank;
  if (!isActiveQuote(detail.quote)) return { ...blank, lines: [{ description: detail.job.title }] };
  return kind === "final"
    ? { ...blank, ...getInvoicePricing(detail.quote), note: detail.quote.note }
    : blank;
}

export function getPrefilledValues(
  prefill: InvoicePrefill,
  numbers: NumberFields,
): InvoiceValues["prefilled"] {
  const { lines } = createPricingValues(prefill, numbers);
  return lines.every(isUntouched) ? null : { lines, note: prefill.note ?? "" };
}
