import type { Job } from "@panetally/contracts/jobs/records";
import { OPEN_STATUSES } from "@panetally/contracts/jobs/status";
import { isCuttableNeed, listStockNeeds, type JobNeeds } from "@panetally/contracts/openings/needs";
import { jobNeeds } from "@panetally/persistence/queries/needs";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/badge";
import { Row } from "@/components/ui/row";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

const STATUS_TONES = {
  invalid: "danger",
  outdated: "warning",
  short: "warning",
  toPlan: "neutral",
  inStock: "neutral",
  logged: "success",
} as const;

/** Null if nothing comes from stock, or if a closed job's recipes or stock have since moved on. */
function getNeedsStatus(needs: JobNeeds, job: Job): keyof typeof STATUS_TONES | null {
  const stockNeeds = listStockNeeds(needs);
  if (OPEN_STATUSES.includes(job.status)) {
    if (needs.invalidPieces.length > 0) return "invalid";
    if (needs.materials.some(({ isOutdated }) => isOutdated)) return "outdated";
    if (stockNeeds.some(({ shortage }) => shortage > 0)) return "short";
    // An area or a length in stock does not say that the pieces can be cut from it.
    if (stockNeeds.some(isCuttableNeed)) return "toPlan";
    if (stockNeeds.length > 0) return "inStock";
  }
  const isLogged =
    stockNeeds.length === 0 && needs.materials.some(({ loggedQuantity }) => loggedQuantity > 0);
  return isLogged ? "logged" : null;
}

export function NeedsRow({ job }: { readonly job: Job }): ReactNode {
  const { t } = useLocalizer();
  const { data: needs } = useQuery(jobNeeds, { jobId: job.id });
  const status = needs ? getNeedsStatus(needs, job) : null;
  return (
    <Row
      end={
        status && (
          <Badge
            label={t(`survey.needs.statuses.${status}`)}
            testID="needs-status"
            tone={STATUS_TONES[status]}
          />
        )
      }
      icon="stock"
      onPress={() => router.navigate(`/jobs/${job.id}/needs`)}
      testID="open-needs"
      title={t("survey.needs.title")}
    />
  );
}
