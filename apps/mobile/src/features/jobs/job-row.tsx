import type { JobStatus } from "@panetally/contracts/jobs/status";
import type { JobRow } from "@panetally/persistence/queries/jobs";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/badge";
import { dotted, Row } from "@/components/ui/row";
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

type JobListRowProps = {
  readonly job: JobRow;
  readonly withClient?: boolean;
  readonly onOpen?: () => void;
};

export function JobListRow({ job, withClient = true, onOpen }: JobListRowProps): ReactNode {
  const { t, format } = useLocalizer();
  const facts = [t(`jobs.types.${job.type}`), job.scheduledDate && format.day(job.scheduledDate)];
  return (
    <Row
      details={withClient ? [job.clientName, dotted(...facts)] : facts}
      end={<JobBadge status={job.status} />}
      mark={null}
      onPress={() => {
        onOpen?.();
        router.navigate(`/jobs/${job.id}`);
      }}
      testID="row"
      title={job.title}
      variant="record"
    />
  );
}
