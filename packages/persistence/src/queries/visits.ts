import { addDays, type Day } from "@panetally/contracts/days";
import type { JobId } from "@panetally/contracts/ids";
import type { Job } from "@panetally/contracts/jobs/records";
import type { Period } from "@panetally/contracts/reports/periods";
import type { Visit } from "@panetally/contracts/visits/records";
import { listVisitsOnDay, type DayVisit } from "@panetally/contracts/visits/schedule";
import { clients } from "@panetally/db/tables/clients";
import { jobs } from "@panetally/db/tables/jobs";
import { visits } from "@panetally/db/tables/visits";
import { and, desc, eq, gte, isNotNull, lte, sql, type SQL } from "drizzle-orm";

import type { Query, Sql } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { hasId } from "./fragments";
import { EFFECTIVE_LAST_DAY, JOB_STREET, matchVisitsFrom } from "./job-conditions";

export type JobHeading = Pick<Job, "title" | "status"> & {
  readonly jobId: JobId;
  readonly clientName: string;
  readonly street: string | null;
};

/** `lastDay` is earlier than the stored one if the job was completed during its fitting. */
export type VisitRow = Visit & JobHeading;

const getHeadingColumns = () => ({
  jobId: jobs.id,
  title: jobs.title,
  status: jobs.status,
  clientName: clients.name,
  street: JOB_STREET,
});

const selectVisits = (db: Sql, condition: SQL | undefined) =>
  db
    .select({ ...getRecordColumns("visit"), ...getHeadingColumns(), lastDay: EFFECTIVE_LAST_DAY })
    .from(visits)
    .innerJoin(jobs, eq(jobs.id, visits.jobId))
    .innerJoin(clients, eq(clients.id, jobs.clientId))
    .where(condition);

/** The visits that take place on any day of the period. By start time, then those without one. */
export const visitsInPeriod: Query<Period, ReadonlyArray<VisitRow>> = {
  reads: ["visit", "job", "client"],
  run: (db, { from, to }) =>
    selectVisits(db, and(matchVisitsFrom(from), lte(visits.firstDay, to))).orderBy(
      sql`${visits.startTime} nulls last`,
      visits.seq,
    ),
};

/** All of a job's visits, earliest first. */
export const jobVisits: Query<{ readonly jobId: string }, ReadonlyArray<Visit>> = {
  reads: ["visit"],
  run: (db, { jobId }) =>
    db
      .select(getRecordColumns("visit"))
      .from(visits)
      .where(hasId(visits.jobId, jobId))
      .orderBy(visits.firstDay, sql`${visits.startTime} nulls last`, visits.seq),
};

/** The visits with a reminder that start on `today` or later. */
export const remindedVisits: Query<{ readonly today: Day }, ReadonlyArray<VisitRow>> = {
  reads: visitsInPeriod.reads,
  run: (db, { today }) =>
    selectVisits(
      db,
      and(matchVisitsFrom(today), gte(visits.firstDay, today), isNotNull(visits.reminder)),
    ),
};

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
