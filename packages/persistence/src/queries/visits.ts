import type { Day } from "@panetally/contracts/days";
import type { JobId } from "@panetally/contracts/ids";
import type { Job } from "@panetally/contracts/jobs/records";
import type { Period } from "@panetally/contracts/reports/periods";
import type { Visit } from "@panetally/contracts/visits/records";
import { clients } from "@panetally/db/tables/clients";
import { jobs } from "@panetally/db/tables/jobs";
import { visits } from "@panetally/db/tables/visits";
import { and, eq, gte, isNotNull, lte, sql, type SQL } from "drizzle-orm";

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

// oxlint-disable-next-line typescript/explicit-module-boundary-types -- Drizzle infers the columns
export const getHeadingColumns = () => ({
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
