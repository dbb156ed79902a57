import type { CuttingSummary } from "@panetally/persistence/queries/job-cutting";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/badge";
import { Row } from "@/components/ui/row";
import { useLocalizer } from "@/hooks/use-localizer";

type CuttingRowProps = { readonly jobId: string; readonly summary: CuttingSummary };

export function CuttingRow({
  jobId,
  summary: { planCount, unfinishedCount },
}: CuttingRowProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <Row
      end={unfinishedCount > 0 && <Badge label={t("cutting.statuses.unfinished")} tone="info" />}
      icon="cut"
      onPress={() => router.navigate(`/jobs/${jobId}/cutting`)}
      testID="action-planCutting"
      title={t(planCount === 0 ? "cutting.plan" : "backup.counted.cutPlan")}
    />
  );
}
