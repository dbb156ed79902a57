import { getJobCost, type JobCosts } from "@panetally/contracts/jobs/costs";
import type { Job } from "@panetally/contracts/jobs/records";
import type { Money } from "@panetally/contracts/numbers";
import { takeUsagesAsActualCost } from "@panetally/services/jobs/job-costs";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { confirm } from "@/components/ui/dialog";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";

type CostedJob = Pick<Job, "id"> & JobCosts;

type CostNoticeProps = { readonly job: CostedJob; readonly materialsTotal: Money };

/** Offers to let the job's cost follow its materials, with a warning once they alone have passed it. */
export function CostNotice({ job, materialsTotal }: CostNoticeProps): ReactNode {
  const { t, format } = useLocalizer();
  const write = useWrite();
  if (job.costSource === "materials" || materialsTotal === 0) return null;

  const isCostPassed = materialsTotal > getJobCost(job);
  const hasActualCost = job.actualCost !== null;
  const overEstimate = job.estimatedCost === 0 ? "noCost" : "overEstimate";
  const passed = hasActualCost ? "overActual" : overEstimate;
  const cost = format.money(getJobCost(job));
  const total = format.money(materialsTotal);
  const take = (): void =>
    write.run(takeUsagesAsActualCost({ jobId: job.id }), {
      done: t("inventory.jobCost.taken", { total }),
    });
  const askFirst = (): void =>
    confirm(
      {
        title: t("inventory.jobCost.replaceTitle"),
        message: t("inventory.jobCost.replaceMessage", { cost, total }),
        action: t("inventory.jobCost.replace"),
      },
      take,
    );

  return (
    <>
      {isCostPassed ? (
        <Banner message={t(`inventory.jobCost.${passed}`, { cost })} tone="warning" />
      ) : null}
      <Button
        label={t("inventory.jobCost.take")}
        onPress={hasActualCost && job.actualCost !== materialsTotal ? askFirst : take}
        testID="action-takeAsActualCost"
        variant={isCostPassed ? "outline" : "plain"}
      />
    </>
  );
}
