import { addDays, getWeekStart, type Day } from "@panetally/contracts/days";
import { listVisitsOnDay } from "@panetally/contracts/visits/schedule";
import { getFirstWeekday } from "@panetally/i18n/regions";
import { jobDetail } from "@panetally/persistence/queries/job-detail";
import { jobVisits, visitsInPeriod, type VisitRow } from "@panetally/persistence/queries/visits";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Button, IconButton } from "@/components/ui/button";
import { Rows } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Column } from "@/components/ui/layout";
import { Loaded } from "@/components/ui/loaded";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useToday } from "@/hooks/use-today";

import { AgendaRow } from "./agenda-row";
import { VisitMenu } from "./visit-menu";
import { VisitSheet } from "./visit-sheet";

const DAYS_PER_WEEK = 7;

/** A row's last day can be shortened, so the menu reads the stored visit. */
function StoredVisitMenu({
  row,
  onClose,
}: {
  readonly row: VisitRow;
  readonly onClose: () => void;
}): ReactNode {
  const detail = useQuery(jobDetail, { id: row.jobId }).data;
  const visit = useQuery(jobVisits, { jobId: row.jobId }).data?.find(({ id }) => id === row.id);
  if (!detail || visit === undefined) return null;
  return (
    <VisitMenu canOpenJob client={detail.client} job={detail.job} onClose={onClose} visit={visit} />
  );
}

type DayCardProps = {
  readonly day: Day;
  readonly visits: ReadonlyArray<VisitRow>;
  readonly onBook: () => void;
  readonly onOpen: (visit: VisitRow) => void;
};

function DayCard({ day, visits, onBook, onOpen }: DayCardProps): ReactNode {
  const { t, format } = useLocalizer();
  const today = useToday();
  const title = format.weekday(day);
  const fullTitle = day === today ? `${title} ${t("dashboard.today")}` : title;
  return (
    <Rows>
      <Row
        aria-label={t("common.labelled", { label: t("visits.add"), value: fullTitle })}
        end={day === today ? <Badge label={t("dashboard.today")} tone="info" /> : undefined}
        mark={<Icon name="add" tone="neutral" />}
        onPress={onBook}
        testID={`day-${day}`}
        title={title}
        tone="neutral"
      />
      {listVisitsOnDay(visits, day).map((visit) => (
        <AgendaRow
          day={day}
          item={{ ...visit, visits: [visit] }}
          key={visit.id}
          onPress={() => onOpen(visit)}
          testID="visit"
        />
      ))}
    </Rows>
  );
}

/** Seven days from the region's first, each with its visits. */
export function Week(): ReactNode {
  const { t, format, region } = useLocalizer();
  const today = useToday();
  const [weekOffset, setWeekOffset] = useState(0);
  const [bookedDay, setBookedDay] = useState<Day | null>(null);
  const [openVisit, setOpenVisit] = useState<VisitRow | null>(null);
  const from = addDays(getWeekStart(today, getFirstWeekday(region)), weekOffset * DAYS_PER_WEEK);
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(from, index));
  const to = addDays(from, DAYS_PER_WEEK - 1);
  const queryResult = useQuery(visitsInPeriod, { from, to });

  return (
    <Column>
      <View style={styles.navigation}>
        <IconButton
          icon="previous"
          label={t("visits.previousWeek")}
          onPress={() => setWeekOffset(weekOffset - 1)}
          repeatable
          testID="action-previousWeek"
        />
        <Text aria-level={2} role="heading" style={styles.title} testID="week" variant="label">
          {`${format.day(from)} – ${format.day(to)}`}
        </Text>
        <IconButton
          icon="forward"
          label={t("visits.nextWeek")}
          onPress={() => setWeekOffset(weekOffset + 1)}
          repeatable
          testID="action-nextWeek"
        />
      </View>
      <Loaded queryResult={queryResult}>
        {(visits) =>
          days.map((day) => (
            <DayCard
              day={day}
              key={day}
              onBook={() => setBookedDay(day)}
              onOpen={setOpenVisit}
              visits={visits}
            />
          ))
        }
      </Loaded>
      {weekOffset === 0 ? null : (
        <Button
          label={t("visits.thisWeek")}
          onPress={() => setWeekOffset(0)}
          testID="action-thisWeek"
        />
      )}
      {bookedDay ? (
        <VisitSheet
          job={null}
          onClose={() => setBookedDay(null)}
          visit={{ kind: "survey", firstDay: bookedDay }}
        />
      ) : null}
      {openVisit ? (
        <StoredVisitMenu key={openVisit.id} onClose={() => setOpenVisit(null)} row={openVisit} />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  navigation: { alignItems: "center", flexDirection: "row" },
  title: { flex: 1, textAlign: "center" },
});
