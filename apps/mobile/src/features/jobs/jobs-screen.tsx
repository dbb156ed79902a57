import { jobList } from "@panetally/persistence/queries/jobs";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { FilterChip } from "@/components/ui/chip";
import { Inline } from "@/components/ui/layout";
import { ListScreen } from "@/components/ui/list-screen";
import { SearchField } from "@/components/ui/search-field";
import { statusChoices, typeChoices } from "@/features/job-form/job-choices";
import {
  jobFilterStore,
  jobSearchStore,
  resetJobFilter,
  type JobChipFilter,
} from "@/features/jobs/job-filter";
import { JobListRow } from "@/features/jobs/job-row";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useStoreValue } from "@/hooks/use-store";

export function JobsScreen(): ReactNode {
  const { t } = useLocalizer();
  const filter = useStoreValue(jobFilterStore);
  const queryResult = usePagedQuery(jobList, filter, { searchStore: jobSearchStore });
  const updateFilter = (change: JobChipFilter): void =>
    jobFilterStore.set({ ...filter, ...change });
  const isFiltered = queryResult.loadedSearch !== "" || Object.values(filter).some(Boolean);
  return (
    <ListScreen
      add={{ label: t("jobs.add"), onPress: () => router.navigate("/jobs/new") }}
      empty={{ icon: "job", title: t("jobs.empty"), message: t("jobs.emptyHint") }}
      header={
        <>
          <SearchField label={t("jobs.search")} store={jobSearchStore} />
          <Inline>
            <FilterChip
              choices={[
                ...statusChoices(t),
                { value: "notInvoiced", label: t("jobs.notInvoiced") },
              ]}
              label={t("jobs.status")}
              onChange={(status) =>
                updateFilter(
                  status === "notInvoiced"
                    ? { status: null, notInvoiced: true }
                    : { status, notInvoiced: false },
                )
              }
              testID="filter-status"
              value={filter.notInvoiced ? "notInvoiced" : (filter.status ?? null)}
            />
            <FilterChip
              choices={typeChoices(t)}
              label={t("jobs.type")}
              onChange={(type) => updateFilter({ type })}
              testID="filter-type"
              value={filter.type ?? null}
            />
          </Inline>
        </>
      }
      onShowAll={isFiltered ? () => resetJobFilter({}) : undefined}
      queryResult={queryResult}
      renderRow={(job) => <JobListRow job={job} />}
      title={t("common.tabs.jobs")}
    />
  );
}
