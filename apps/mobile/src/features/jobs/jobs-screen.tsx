import { jobList, type JobFilter } from "@panetally/persistence/queries/jobs";
import { router } from "expo-router";
import { useSyncExternalStore, type ReactNode } from "react";

import { FilterChip } from "@/components/ui/chip";
import { Inline } from "@/components/ui/layout";
import { ListScreen } from "@/components/ui/list-screen";
import { SearchField } from "@/components/ui/search-field";
import { statusChoices, typeChoices } from "@/features/jobs/job-choices";
import { jobFilter } from "@/features/jobs/job-filter";
import { JobListRow } from "@/features/jobs/job-row";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedRead } from "@/hooks/use-read";

export function JobsScreen(): ReactNode {
  const { t } = useLocalizer();
  const filter = useSyncExternalStore(jobFilter.subscribe, jobFilter.get);
  const reading = usePagedRead(jobList, filter);
  const narrow = (change: JobFilter): void => jobFilter.set({ ...filter, ...change });
  return (
    <ListScreen
      add={{ label: t("jobs.add"), onPress: () => router.navigate("/jobs/new") }}
      empty={{ icon: "job", title: t("jobs.empty"), message: t("jobs.emptyHint") }}
      onShowAll={Object.values(filter).some(Boolean) ? () => jobFilter.set({}) : undefined}
      reading={reading}
      renderRow={(job) => <JobListRow job={job} />}
      title={t("common.tabs.jobs")}
    >
      <SearchField
        label={t("jobs.search")}
        onChange={(search) => narrow({ search })}
        value={filter.search ?? ""}
      />
      <Inline>
        <FilterChip
          choices={[...statusChoices(t), { value: "notInvoiced", label: t("jobs.notInvoiced") }]}
          label={t("jobs.status")}
          onChange={(status) =>
            narrow(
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
          onChange={(type) => narrow({ type })}
          testID="filter-type"
          value={filter.type ?? null}
        />
      </Inline>
    </ListScreen>
  );
}
