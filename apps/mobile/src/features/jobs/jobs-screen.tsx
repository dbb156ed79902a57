import { JOB_STATUSES, type JobStatus } from "@panetally/contracts/jobs/status";
import { JOB_FOLLOW_UPS, type JobFollowUp } from "@panetally/persistence/queries/job-conditions";
import { jobList } from "@panetally/persistence/queries/jobs";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { FilterChip } from "@/components/ui/chip";
import { Column, Inline } from "@/components/ui/layout";
import { ListScreen } from "@/components/ui/list-screen";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { Segments } from "@/components/ui/segments";
import { statusChoices, typeChoices } from "@/features/job-form/job-choices";
import { Week } from "@/features/visits/week";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useStoreValue } from "@/hooks/use-store";
import { useToday } from "@/hooks/use-today";

import {
  JOB_VIEWS,
  jobFilterStore,
  jobResetCountStore,
  jobSearchStore,
  jobViewStore,
  resetJobFilter,
  type JobChipFilter,
} from "./job-filter";
import { JobListRow } from "./job-row";
import { StageFilter } from "./stage-filter";

const FOLLOW_UP_LABELS = {
  notInvoiced: "jobs.notInvoiced",
  late: "jobs.late",
  unscheduled: "jobs.unscheduled",
} as const;

function ViewSwitch(): ReactNode {
  const { t } = useLocalizer();
  return (
    <Segments
      choices={JOB_VIEWS.map((value) => ({ value, label: t(`jobs.views.${value}`) }))}
      label={t("common.tabs.jobs")}
      onChange={jobViewStore.set}
      testID="field-view"
      value={useStoreValue(jobViewStore)}
    />
  );
}

function FilterChips({ filter }: { readonly filter: JobChipFilter }): ReactNode {
  const { t } = useLocalizer();
  return (
    <Inline>
      <FilterChip<JobStatus | JobFollowUp>
        choices={[
          ...statusChoices(t),
          ...JOB_FOLLOW_UPS.map((value) => ({ value, label: t(FOLLOW_UP_LABELS[value]) })),
        ]}
        label={t("jobs.status")}
        onChange={(value) =>
          jobFilterStore.set({
            type: filter.type,
            status: JOB_STATUSES.find((status) => status === value),
            followUp: JOB_FOLLOW_UPS.find((followUp) => followUp === value),
          })
        }
        testID="filter-status"
        value={filter.followUp ?? filter.status ?? null}
      />
      <FilterChip
        choices={typeChoices(t)}
        label={t("jobs.type")}
        onChange={(type) => jobFilterStore.set({ ...filter, type })}
        testID="filter-type"
        value={filter.type ?? null}
      />
    </Inline>
  );
}

function JobList(): ReactNode {
  const { t } = useLocalizer();
  const today = useToday();
  const filter = useStoreValue(jobFilterStore);
  const resetCount = useStoreValue(jobResetCountStore);
  const queryResult = usePagedQuery(
    jobList,
    { ...filter, today },
    { searchStore: jobSearchStore, resetCount },
  );
  const isFiltered = queryResult.loadedSearch !== "" || Object.values(filter).some(Boolean);

  return (
    <ListScreen
      add={{ label: t("jobs.add"), onPress: () => router.navigate("/jobs/new") }}
      empty={{ icon: "job", title: t("jobs.empty"), message: t("jobs.emptyHint") }}
      header={
        <>
          <ViewSwitch />
          <SearchField label={t("jobs.search")} store={jobSearchStore} />
          <StageFilter selected={filter.stage ?? null} />
          <FilterChips filter={filter} />
        </>
      }
      onShowAll={isFiltered ? () => resetJobFilter({}) : undefined}
      queryResult={queryResult}
      renderRow={(job) => <JobListRow job={job} />}
      title={t("common.tabs.jobs")}
    />
  );
}

export function JobsScreen(): ReactNode {
  const { t } = useLocalizer();
  if (useStoreValue(jobViewStore) === "list") return <JobList />;
  return (
    <Screen title={t("common.tabs.jobs")}>
      <Column>
        <ViewSwitch />
        <Week />
      </Column>
    </Screen>
  );
}
