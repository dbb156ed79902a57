import type { JobFilter } from "@panetally/persistence/queries/jobs";
import { router } from "expo-router";

import { createStore, type Store } from "@/lib/store";

export type JobChipFilter = Pick<JobFilter, "status" | "type" | "notInvoiced">;

// Kept outside the Jobs tab, which stays mounted, so that a Dashboard tile can replace both.
export const jobFilterStore: Store<JobChipFilter> = createStore({});
export const jobSearchStore: Store<string> = createStore("");

export function resetJobFilter(filter: JobChipFilter): void {
  jobFilterStore.set(filter);
  jobSearchStore.set("");
}

export function openJobs(filter: JobChipFilter): void {
  resetJobFilter(filter);
  router.navigate("/jobs");
}
