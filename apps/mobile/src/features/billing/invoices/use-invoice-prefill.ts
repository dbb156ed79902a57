import type { Invoice } from "@panetally/contracts/billing/records";
import { jobDetail, type JobDetail } from "@panetally/persistence/queries/job-detail";
import * as Equal from "effect/Equal";

import type { Field } from "@/components/form/form-state";
import { confirm } from "@/components/ui/dialog";
import { createPricingValues, isUntouched } from "@/features/billing/editor/document-values";
import { createExtrasValues, type ExtrasValues } from "@/features/billing/editor/extras-values";
import {
  createPrefill,
  getDefaultKind,
  getInvoiceKind,
  getPrefilledValues,
  type InvoiceKind,
  type InvoicePrefill,
  type InvoiceValues,
} from "@/features/billing/invoices/invoice-values";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";
import { useToday } from "@/hooks/use-today";

type InvoicePrefiller = {
  /** Call after the job has been picked or cleared. */
  readonly applyJob: (jobId: string | null) => Promise<void>;
  readonly applyKind: (detail: JobDetail, kind: InvoiceKind) => void;
};

const hasTypedLines = ({ lines, prefilled }: InvoiceValues): boolean =>
  !lines.every(isUntouched) && !Equal.equals(lines, prefilled?.lines);

/** Refills a new invoice when its job or its kind changes. It replaces no typed line without asking. */
export function useInvoicePrefill(
  form: Field<InvoiceValues>,
  stored: Invoice | null,
): InvoicePrefiller {
  const { read } = useDatabase();
  const { t, numbers } = useLocalizer();
  const settings = useSettings();
  const today = useToday();

  const applyPrefill = (prefill: InvoicePrefill): void => {
    const current = form.get();
    const hasTypedNote = current.note !== "" && current.note !== current.prefilled?.note;
    form.set({
      ...current,
      ...createPricingValues(prefill, numbers),
      kind: prefill.kind,
      note: hasTypedNote ? current.note : (prefill.note ?? ""),
      prefilled: getPrefilledValues(prefill, numbers),
    });
  };

  /** Replaces only what the user has left as it was filled in. */
  const applyExtras = (prefill: InvoicePrefill): void => {
    const current = form.get();
    const extras = createExtrasValues(prefill);
    const pickValue = <Name extends keyof ExtrasValues>(name: Name): ExtrasValues[Name] =>
      Equal.equals(current[name], current.prefilledExtras[name]) ? extras[name] : current[name];
    form.set({
      ...current,
      workDate: pickValue("workDate"),
      reference: pickValue("reference"),
      extraFields: pickValue("extraFields"),
      prefilledExtras: extras,
    });
  };

  const getKindOnJob = (jobId: string | null): InvoiceKind =>
    stored !== null && (stored.isDeposit || stored.jobId === jobId)
      ? getInvoiceKind(stored)
      : "separate";

  return {
    applyJob: async (jobId) => {
      form.set({
        ...form.get(),
        kind: getKindOnJob(jobId),
        isKindConfirmed: false,
        deductionChoices: [],
        photos: stored?.jobId === jobId ? stored.photos : [],
      });
      if (stored !== null) return;
      const detail = jobId === null ? null : await read(jobDetail, { id: jobId }).catch(() => null);
      const values = form.get();
      if ((values.jobId?.id ?? null) !== jobId) return;

      const prefill = createPrefill(detail, getDefaultKind(detail), settings, today);
      applyExtras(prefill);
      if (!hasTypedLines(values)) {
        if (values.prefilled !== null || prefill.kind === "final") applyPrefill(prefill);
      } else if (values.prefilled !== null && jobId !== null) {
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
      const prefill = createPrefill(detail, kind, settings, today);
      if (kind !== form.get().kind && !hasTypedLines(form.get())) applyPrefill(prefill);
      if (stored === null) applyExtras(prefill);
      form.set({ ...form.get(), kind, isKindConfirmed: true });
    },
  };
}
