import { daysBetween, type Day } from "@panetally/contracts/days";
import type { Localizer } from "@panetally/i18n/localizer";
import type { AgendaItem } from "@panetally/persistence/queries/agenda";
import type { VisitRow } from "@panetally/persistence/queries/visits";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { dotted, Row } from "@/components/ui/row";
import { Figure, Text } from "@/components/ui/text";
import { JobBadge } from "@/features/job-form/job-badge";
import { useLocalizer } from "@/hooks/use-localizer";

type AgendaRowProps = {
  readonly item: AgendaItem;
  readonly day: Day;
  readonly onPress: () => void;
  readonly testID: string;
};

function describeVisitOnDay(visit: VisitRow, day: Day, { t, format }: Localizer): string {
  const kind = t(`visits.kinds.${visit.kind}`);
  if (visit.firstDay === visit.lastDay) return kind;
  const number = format.count(daysBetween(visit.firstDay, day) + 1);
  const total = format.count(daysBetween(visit.firstDay, visit.lastDay) + 1);
  return t("visits.dayOfTotal", { kind, number, total });
}

/** One job's visits on `day`, with their times at the end. */
export function AgendaRow({ item, day, ...row }: AgendaRowProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { visits, status } = item;
  const isFinished = status === "completed" && visits.every(({ kind }) => kind === "fitting");
  return (
    <Row
      details={[dotted(item.clientName, item.street)]}
      end={
        <View style={styles.end}>
          {visits.map((visit) => (
            <Fragment key={visit.id}>
              {visit.startTime === null ? null : (
                <Figure variant="strong">{format.time(visit.startTime)}</Figure>
              )}
              <Text tone="neutral" variant="small">
                {describeVisitOnDay(visit, day, localizer)}
              </Text>
            </Fragment>
          ))}
          {visits.some(({ hasClash }) => hasClash) ? (
            <Badge label={t("visits.clash")} testID="clash" tone="warning" />
          ) : null}
          {visits.length === 0 || isFinished ? <JobBadge status={status} /> : null}
        </View>
      }
      mark={null}
      title={item.title}
      variant="record"
      {...row}
    />
  );
}

const styles = StyleSheet.create({ end: { alignItems: "flex-end", maxWidth: "100%" } });
