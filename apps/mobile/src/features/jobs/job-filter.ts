import type { JobFilter } from "@panetally/persistence/queries/jobs";
import { router } from "expo-router";

import { createStore, type Store } from "@/lib/store";

export type JobChipFilter = Pick<JobFilter, "status" | "stage" | "followUp" | "type">;

export const JOB_VIEWS = ["list", "week"] as const;

// Kept outside the Jobs tab, which stays mounted, so that a Dashboard figure can replace them.
export const jobViewStore: Store<(typeof JOB_VIEWS)[number]> =
  createStore<(typeof JOB_VIEWS)[number]>("list");
export const jobFilterStore: Store<JobChipFilter> = createStore({});
export const jobSearchStore: Store<string> = createStore("");
/** Rises with each reset, which returns the list to its top even if the filter is the same. */
export const jobResetCountStore: Store<number> = createStore(0);

export function resetJobFilter(filter: JobChipFilter): void {
  jobViewStore.set("list");
  jobFilterStore.set(filter);
  jobSearchStore.set("");
  jobResetCountStore.set(jobResetCountStore.get() + 1);
}

export function openJobs(filter: JobChipFilter): void {
  resetJobFilter(filter);
  router.navigate("/jobs");
}
