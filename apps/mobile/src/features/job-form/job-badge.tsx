import type { JobStatus } from "@panetally/contracts/jobs/status";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/badge";
import { useLocalizer } from "@/hooks/use-localizer";
import type { Tone } from "@/theme/tokens";

const TONES: Record<JobStatus, Tone> = {
  pending: "neutral",
  inProgress: "info",
  completed: "success",
  cancelled: "neutral",
};

export function JobBadge({ status }: { readonly status: JobStatus }): ReactNode {
  const { t } = useLocalizer();
  return <Badge label={t(`jobs.statuses.${status}`)} tone={TONES[status]} />;
}
