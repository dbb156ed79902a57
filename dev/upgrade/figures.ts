import type { Day } from "@panetally/contracts/days";
import type { DashboardFigures } from "@panetally/persistence/queries/dashboard";
import type { PeriodReport } from "@panetally/persistence/queries/reports";
import type { WorkReport } from "@panetally/persistence/queries/work-report";
import { range } from "effect/Array";
import { pick } from "effect/Struct";

// The count of jobs that are not invoiced has a new rule, which the changelog describes.
const DASHBOARD_FIELDS = [
  "jobCounts",
  "revenueThisMonth",
  "owed",
  "overdueCount",
  "draftCount",
  "lowStockCount",
] as const;

const YEAR_FIELDS = ["revenue", "monthlyRevenue", "topClients", "jobsByType"] as const;

type YearFigures = Pick<PeriodReport, "revenue" | "topClients"> &
  Pick<WorkReport, "jobsByType"> & { readonly monthlyRevenue: ReadonlyArray<number> };

/** What both releases show on the Dashboard and in each year's report. */
export type Figures = {
  readonly dashboard: Pick<DashboardFigures, (typeof DASHBOARD_FIELDS)[number]>;
  readonly years: ReadonlyArray<YearFigures>;
};

type Readers = {
  readonly readDashboard: () => Promise<Figures["dashboard"]>;
  readonly readYear: (year: number) => Promise<YearFigures>;
};

export async function readFigures(today: Day, readers: Readers): Promise<Figures> {
  const thisYear = Number(today.slice(0, 4));
  const years = await Promise.all(range(thisYear - 10, thisYear).map(readers.readYear));
  return {
    dashboard: pick(await readers.readDashboard(), DASHBOARD_FIELDS),
    years: years.map((year) => pick(year, YEAR_FIELDS)),
  };
}
