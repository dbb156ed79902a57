import { addDays, type Day } from "@panetally/contracts/days";
import type { JobId } from "@panetally/contracts/ids";
import { listVisitsOnDay, type DayVisit } from "@panetally/contracts/visits/schedule";
import { clients } from "@panetally/db/tables/clients";
import { jobs } from "@panetally/db/tables/jobs";
import { desc, eq } from "drizzle-orm";

import type { Query } from "../query";
import { getHeadingColumns, visitsInPeriod, type JobHeading, type VisitRow } from "./visits";

/** One job's work on one day. A job that is only in progress has no visits. */
export type AgendaItem = JobHeading & { readonly visits: ReadonlyArray<DayVisit<VisitRow>> };

function listAgendaItems(
  periodVisits: ReadonlyArray<VisitRow>,
  day: Day,
): ReadonlyArray<AgendaItem> {
  const items = new Map<JobId, AgendaItem>();
  for (const visit of listVisitsOnDay(periodVisits, day))
    items.set(visit.jobId, {
      ...visit,
      visits: [...(items.get(visit.jobId)?.visits ?? []), visit],
    });
  return [...items.values()];
}

export type Agenda = Readonly<Record<"today" | "tomorrow", ReadonlyArray<AgendaItem>>>;

/** A job is today's if a visit covers today, or if it is in progress. */
export const agenda: Query<{ readonly today: Day }, Agenda> = {
  reads: visitsInPeriod.reads,
  run: async (db, { today }) => {
    const tomorrow = addDays(today, 1);
    const periodVisits = await visitsInPeriod.run(db, { from: today, to: tomorrow });
    const jobsInProgress = await db
      .select(getHeadingColumns())
      .from(jobs)
      .innerJoin(clients, eq(clients.id, jobs.clientId))
      .where(eq(jobs.status, "inProgress"))
      .orderBy(desc(jobs.createdAt), desc(jobs.seq));
    const visitedItems = listAgendaItems(periodVisits, today);
    const visitedIds = new Set(visitedItems.map(({ jobId }) => jobId));
    const unvisitedItems = jobsInProgress
      .filter(({ jobId }) => !visitedIds.has(jobId))
      .map((job) => ({ ...job, visits: [] }));
    return {
      today: [...visitedItems, ...unvisitedItems],
      tomorrow: listAgendaItems(periodVisits, tomorrow),
    };
  },
};
