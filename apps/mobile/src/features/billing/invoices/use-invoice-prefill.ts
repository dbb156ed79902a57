import { jobDetail, type JobDetail } from "@panetally/persistence/queries/job-detail";
import { useRef } from "react";

import type { Field } from "@/components/form/form-state";
import { confirm } from "@/components/ui/dialog";
import { createPricingValues, isUntouched } from "@/features/billing/editor/document-values";
import {
  createPrefill,
  getDefaultKind,
  type InvoiceKind,
  type InvoicePrefill,
  type InvoiceValues,
} from "@/features/billing/invoices/invoice-values";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

type InvoicePrefiller = {
  /** Call after the job has been picked or cleared. */
  readonly applyJob: (jobId: string | null) => Promise<void>;
  readonly applyKind: (detail: JobDetail, kind: InvoiceKind) => void;
};

/** Keeps a new invoice's lines in step with its job and its kind. It replaces no typed line without asking. */
export function useInvoicePrefill(form: Field<InvoiceValues>, isNew: boolean): InvoicePrefiller {
  const { read } = useDatabase();
  const { t, numbers } = useLocalizer();
  const settings = useSettings();
  const prefilled = useRef(form.state.get().clean as InvoiceValues);

  const hasTypedLines = (): boolean => {
    const { lines } = form.get();
    return !lines.every(isUntouched) && (!isNew || lines !== prefilled.current.lines);
  };

  const applyPrefill = (prefill: InvoicePrefill): void => {
    const current = form.get();
    const hasTypedNote = current.note !== "" && (!isNew || current.note !== prefilled.current.note);
    prefilled.current = {
      ...current,
      ...createPricingValues(prefill, numbers),
      kind: prefill.kind,
      note: prefill.note ?? "",
    };
    form.set(hasTypedNote ? { ...prefilled.current, note: current.note } : prefilled.current);
  };

  return {
    applyJob: async (jobId) => {
      const kind = !isNew && form.get().kind === "deposit" ? "deposit" : "separate";
      form.set({ ...form.get(), kind, isKindConfirmed: false, deductionChoices: [] });
      const detail = jobId === null ? null : await read(jobDetail, { id: jobId }).catch(() => null);
      if (!isNew || (form.get().jobId?.id ?? null) !== jobId) return;

      const prefill = createPrefill(detail, getDefaultKind(detail), settings);
      const wasPrefilled = !prefilled.current.lines.every(isUntouched);
      if (!hasTypedLines()) {
        if (wasPrefilled || prefill.kind === "final") applyPrefill(prefill);
      } else if (wasPrefilled && prefill.kind === "final") {
        confirm(
          {
            title: t("billing.invoices.replaceLinesTitle"),
            action: t("billing.invoices.replaceLines"),
            dismiss: t("billing.invoices.keepLines"),
          },
          () => applyPrefill(prefill),
        );
      }
    },
    applyKind: (detail, kind) => {
      if (kind !== form.get().kind && !hasTypedLines())
        applyPrefill(createPrefill(detail, kind, settings));
      form.set({ ...form.get(), kind, isKindConfirmed: true });
    },
  };
}
