import { invoicePlanOf } from "@panetally/contracts/billing/invoice-plan";
import { jobDetail } from "@panetally/persistence/queries/job-detail";
import { wordedPlan } from "@panetally/services/documents/worded-plan";

import type { Field } from "@/components/form/form-state";
import {
  isUntouched,
  pricingValues,
  type DocumentValues,
} from "@/features/billing/editor/document-values";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

/** Gives the way to fill an invoice from a job's quote. It never replaces a typed line. */
export function useQuotedLines(form: Field<DocumentValues>): (jobId: string) => Promise<void> {
  const { read } = useDatabase();
  const { numbers, region } = useLocalizer();
  const settings = useSettings();
  return async (id) => {
    const detail = await read(jobDetail, { id }).catch(() => null);
    if (detail === null || !form.get().lines.every(isUntouched)) return;
    const plan = invoicePlanOf(detail);
    if (plan.kind === "title") return;
    const worded = wordedPlan(plan, { client: detail.client, settings, region });
    form.set({ ...form.get(), ...pricingValues({ ...plan, ...worded }, numbers) });
  };
}
