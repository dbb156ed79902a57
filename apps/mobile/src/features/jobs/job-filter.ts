import type { JobFilter } from "@panetally/persistence/queries/jobs";
import { router } from "expo-router";

import { createCell, type Cell } from "@/lib/cell";

/** Kept outside the Jobs tab, which stays mounted, so that a Dashboard tile can replace all of it. */
export const jobFilter: Cell<JobFilter> = createCell({});

export function openJobs(filter: JobFilter): void {
  jobFilter.set(filter);
  router.navigate("/jobs");
}
