import type { Day } from "@panetally/contracts/days";
import type { AgendaItem } from "@panetally/persistence/queries/agenda";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Rows, Section } from "@/components/ui/card";
import { GrowingRows } from "@/components/ui/growing-rows";
import { Row } from "@/components/ui/row";
import { jobViewStore } from "@/features/jobs/job-filter";
import { AgendaRow } from "@/features/visits/agenda-row";
import { useLocalizer } from "@/hooks/use-localizer";

// More are drawn on request, for a user who leaves hundreds of jobs in progress.
const INITIAL_ROW_COUNT = 30;

type AgendaSectionProps = {
  readonly title: string;
  readonly day: Day;
  readonly items: ReadonlyArray<AgendaItem>;
  readonly rowTestId: string;
  readonly end?: ReactNode;
};

/** Shows nothing for a day without work. */
export function AgendaSection({
  day,
  items,
  rowTestId,
  ...section
}: AgendaSectionProps): ReactNode {
  if (items.length === 0) return null;
  return (
    <Section {...section}>
      <GrowingRows
        initialCount={INITIAL_ROW_COUNT}
        items={items}
        renderRow={(item) => (
          <AgendaRow
            day={day}
            item={item}
            key={item.jobId}
            onPress={() => router.navigate(`/jobs/${item.jobId}`)}
            testID={rowTestId}
          />
        )}
      />
    </Section>
  );
}

function openWeek(): void {
  jobViewStore.set("week");
  router.navigate("/jobs");
}

export function NothingToday(): ReactNode {
  const { t } = useLocalizer();
  return (
    <Rows>
      <Row
        details={[t("dashboard.seeWeek")]}
        icon="calendar"
        onPress={openWeek}
        testID="open-week"
        title={t("dashboard.nothingToday")}
      />
    </Rows>
  );
}
