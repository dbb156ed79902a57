import { localDay } from "@panetally/contracts/days";
import { backupState } from "@panetally/persistence/queries/backup";
import { dashboard } from "@panetally/persistence/queries/dashboard";

import type { Database } from "@/lib/database";
import { prefetchQuery } from "@/lib/prefetch";

/**
 * Runs before the first render, and therefore before the overdue check takes the connection.
 * The Dashboard repeats a query that fails here, and reports the error.
 */
export async function prefetchDashboard(database: Database): Promise<void> {
  const today = localDay(new Date());
  await Promise.allSettled([
    prefetchQuery(database, dashboard, { today }),
    prefetchQuery(database, backupState, null),
  ]);
}
