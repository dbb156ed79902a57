import { isEstimateUnconfirmed } from "@panetally/contracts/jobs/costs";
import { jobDetail } from "@panetally/persistence/queries/job-detail";

import type { InputQuestion } from "@/components/form/questions";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";

type EstimateQuestions = ReadonlyArray<InputQuestion<{ readonly replacesEstimate: boolean }>>;

/** Asks whether real costs replace a job's estimate, unless the user has already answered for that job. */
export function useEstimateQuestions(): (jobId: string | null) => Promise<EstimateQuestions> {
  const { t, format } = useLocalizer();
  const { read } = useDatabase();
  return async (jobId) => {
    if (jobId === null) return [];
    // If the database cannot be read, the save that follows reports it.
    const detail = await read(jobDetail, { id: jobId }).catch(() => null);
    if (detail === null || !isEstimateUnconfirmed(detail.job)) return [];
    return [
      {
        title: t("expenses.estimate.title"),
        message: t("expenses.estimate.message", { amount: format.money(detail.job.estimatedCost) }),
        action: t("expenses.estimate.replace"),
        dismiss: null,
        changes: { replacesEstimate: true },
        alternative: { label: t("expenses.estimate.keep"), changes: { replacesEstimate: false } },
      },
    ];
  };
}
