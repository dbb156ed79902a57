import type { VisitKind } from "@panetally/contracts/visits/kinds";
import type { Localizer } from "@panetally/i18n/localizer";
import type { JobRow } from "@panetally/persistence/queries/jobs";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { dotted, Row } from "@/components/ui/row";
import { Amount } from "@/components/ui/text";
import { JobBadge } from "@/features/job-form/job-badge";
import { useLocalizer } from "@/hooks/use-localizer";

type JobListRowProps = {
  readonly job: JobRow;
  readonly withClient?: boolean;
  readonly onOpen?: () => void;
};

/** The next visit, and the scheduled date unless that visit is the fitting. */
function listDateLines(
  { nextVisit, scheduledDate }: JobRow,
  { t, format }: Localizer,
): ReadonlyArray<string | null> {
  const describeDay = (kind: VisitKind, day: string, time: string | null) =>
    dotted(t(`visits.kinds.${kind}`), format.dayWithWeekday(day), time && format.time(time));
  return [
    nextVisit && describeDay(nextVisit.kind, nextVisit.firstDay, nextVisit.startTime),
    scheduledDate !== null && nextVisit?.kind !== "fitting"
      ? describeDay("fitting", scheduledDate, null)
      : null,
  ];
}

export function JobListRow({ job, withClient = true, onOpen }: JobListRowProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  // The chip already says "In progress" or "Cancelled".
  const stage = job.stage !== job.status && t(`jobs.stageNames.${job.stage}`);
  return (
    <Row
      details={[
        dotted(withClient && job.clientName, job.street),
        dotted(stage, t(`jobs.types.${job.type}`)),
        ...listDateLines(job, localizer),
      ]}
      mark={null}
      onPress={() => {
        onOpen?.();
        router.navigate(`/jobs/${job.id}`);
      }}
      end={
        <>
          {job.price === 0 ? null : <Amount value={job.price} variant="strong" />}
          <JobBadge status={job.status} />
        </>
      }
      testID="row"
      title={job.title}
      variant="record"
    />
  );
}
