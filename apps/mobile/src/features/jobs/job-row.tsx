import type { VisitKind } from "@panetally/contracts/visits/kinds";
import type { Localizer } from "@panetally/i18n/localizer";
import type { JobRow } from "@panetally/persistence/queries/jobs";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Split } from "@/components/ui/layout";
import { Press } from "@/components/ui/press";
import { dotted } from "@/components/ui/row";
import { Amount, Text } from "@/components/ui/text";
import { JobBadge } from "@/features/job-form/job-badge";
import { useLocalizer } from "@/hooks/use-localizer";
import { GUTTER } from "@/theme/tokens";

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
  const openJob = (): void => {
    onOpen?.();
    router.navigate(`/jobs/${job.id}`);
  };
  const whereLine = dotted(withClient && job.clientName, job.street);
  const dateLines = listDateLines(job, localizer).filter(Boolean).join("\n");
  // Unlike in `Row`, the value and the chip do not narrow the other lines.
  return (
    <Press onPress={openJob} style={styles.row} testID="row">
      <Split end={job.price === 0 ? null : <Amount value={job.price} variant="strong" />}>
        <Text variant="strong">{job.title}</Text>
      </Split>
      {whereLine ? (
        <Text tone="neutral" variant="small">
          {whereLine}
        </Text>
      ) : null}
      <Split end={<JobBadge status={job.status} />}>
        <Text variant="small">{dotted(stage, t(`jobs.types.${job.type}`))}</Text>
      </Split>
      {dateLines ? (
        <Text tone="neutral" variant="small">
          {dateLines}
        </Text>
      ) : null}
    </Press>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: GUTTER, paddingVertical: 12 } });
