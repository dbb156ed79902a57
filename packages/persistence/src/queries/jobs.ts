import type { Day } from "@panetally/contracts/days";
import type { Job, JobType } from "@panetally/contracts/jobs/records";
import { OPEN_STATUSES, type JobStatus } from "@panetally/contracts/jobs/status";
import { jobs, NEEDS_INVOICE } from "@panetally/db/tables/jobs";
import { and, desc, gte, inArray } from "drizzle-orm";

import type { PagedQuery, Query, Sql } from "../query";
import { clientNameOf, foundWithClient } from "./conditions";
import { filterBy } from "./fragments";

const UPCOMING = 5;

export type JobRow = Pick<
  Job,
  "id" | "clientId" | "title" | "type" | "status" | "scheduledDate"
> & {
  readonly clientName: string;
};

export type JobFilter = {
  readonly search?: string;
  readonly status?: JobStatus | null;
  readonly type?: JobType | null;
  readonly clientId?: string | null;
  /** Only the jobs that are completed, not invoiced. */
  readonly notInvoiced?: boolean;
};

const jobRows = (db: Sql) =>
  db
    .select({
      id: jobs.id,
      clientId: jobs.clientId,
      title: jobs.title,
      type: jobs.type,
      status: jobs.status,
      scheduledDate: jobs.scheduledDate,
      clientName: clientNameOf(jobs),
    })
    .from(jobs);

/** Newest first. */
export const jobList: PagedQuery<JobFilter, JobRow> = {
  reads: ["job", "client"],
  run: (db, { search, status, type, clientId, notInvoiced, limit, offset }) =>
    jobRows(db)
      .where(
        and(
          filterBy(jobs.status, status),
          filterBy(jobs.type, type),
          filterBy(jobs.clientId, clientId),
          notInvoiced === true ? NEEDS_INVOICE : undefined,
          foundWithClient(jobs, search),
        ),
      )
      .orderBy(desc(jobs.createdAt), desc(jobs.seq))
      .limit(limit)
      .offset(offset),
};

/** The next open jobs that are scheduled for today or later, soonest first. */
export const upcomingJobs: Query<{ readonly today: Day }, ReadonlyArray<JobRow>> = {
  reads: ["job", "client"],
  run: (db, { today }) =>
    jobRows(db)
      .where(and(inArray(jobs.status, OPEN_STATUSES), gte(jobs.scheduledDate, today)))
      .orderBy(jobs.scheduledDate, jobs.seq)
      .limit(UPCOMING),
};
