import type { Day } from "@panetally/contracts/days";
import type { Job, JobType } from "@panetally/contracts/jobs/records";
import { OPEN_STATUSES, type JobStatus } from "@panetally/contracts/jobs/status";
import type { JobStage, JobSummary } from "@panetally/contracts/jobs/summary";
import type { Money } from "@panetally/contracts/numbers";
import type { Visit } from "@panetally/contracts/visits/records";
import { clients } from "@panetally/db/tables/clients";
import { jobs } from "@panetally/db/tables/jobs";
import { visits } from "@panetally/db/tables/visits";
import { and, count, eq, inArray, notInArray, sql, type SQL } from "drizzle-orm";

import type { Page, PagedQuery, Query } from "../query";
import { matchJobWord } from "./conditions";
import { everyWord, exactSum, filterBy } from "./fragments";
import { JOB_STREET, matchFollowUp, matchVisitsFrom, type JobFollowUp } from "./job-conditions";

type NextVisit = Pick<Visit, "kind" | "firstDay" | "startTime">;

export type JobRow = Pick<Job, "id" | "clientId" | "title" | "type" | "status" | "scheduledDate"> &
  Pick<JobSummary, "stage" | "price"> & {
    readonly clientName: string;
    readonly street: string | null;
    /** The first visit that has not ended before `JobFilter.today`. */
    readonly nextVisit: NextVisit | null;
  };

export type JobFilter = {
  readonly today: Day;
  readonly search?: string;
  readonly status?: JobStatus | null;
  readonly stage?: JobStage | null;
  readonly followUp?: JobFollowUp | null;
  readonly type?: JobType | null;
  readonly clientId?: string | null;
};

// `~` sorts after every day and every time.
const getVisitOrder = (today: Day) =>
  sql`max(${visits.firstDay}, ${today}) || coalesce(${visits.startTime}, '~')`;

const selectNextVisit = (columns: SQL, today: Day) =>
  sql`(select ${columns} from ${visits} where ${visits.jobId} = ${jobs.id} and ${matchVisitsFrom(today)}
    order by ${getVisitOrder(today)} limit 1)`;

const getSortKey = (today: Day) =>
  sql`coalesce(${selectNextVisit(getVisitOrder(today), today)}, '~')`;

const matchFilter = ({ today, search, status, stage, followUp, type, clientId }: JobFilter) =>
  and(
    filterBy(jobs.status, status),
    filterBy(jobs.stage, stage),
    filterBy(jobs.type, type),
    filterBy(jobs.clientId, clientId),
    followUp ? matchFollowUp(followUp, today) : undefined,
    everyWord(search, matchJobWord),
  );

/**
 * Selects `seq` for the page's jobs. Open jobs are few, and are sorted. The others are read in the order
 * of an index, which the plus keeps SQLite on, and only as far as the page reaches.
 */
function selectPage({ limit, offset, ...filter }: JobFilter & Page): SQL {
  const condition = matchFilter(filter) ?? sql`true`;
  const rowCount = limit + offset;
  const openJobs = sql`select 0 as is_closed, ${getSortKey(filter.today)} as sort_key, created_at, seq
    from ${jobs} indexed by jobs_by_status where ${inArray(jobs.status, OPEN_STATUSES)} and ${condition}`;
  const closedJobs = sql`select 1, null, created_at, seq from ${jobs}
    where ${condition} and ${notInArray(sql`+${jobs.status}`, [...OPEN_STATUSES])}
    order by created_at desc, seq desc limit ${rowCount}`;
  return sql`(${openJobs} union all select * from (${closedJobs})
    order by 1, 2, 3 desc, 4 desc limit ${limit} offset ${offset}) as page`;
}

/** Open jobs first, by their next visit. Otherwise newest first. */
export const jobList: PagedQuery<JobFilter, JobRow> = {
  reads: ["job", "client", "quote", "invoice", "visit", "order"],
  run: (db, args) =>
    db
      .select({
        id: jobs.id,
        clientId: jobs.clientId,
        title: jobs.title,
        type: jobs.type,
        status: jobs.status,
        scheduledDate: jobs.scheduledDate,
        stage: jobs.stage,
        price: jobs.price,
        clientName: clients.name,
        street: JOB_STREET,
        nextVisit: selectNextVisit(
          sql`json_object('kind', kind, 'firstDay', first_day, 'startTime', start_time)`,
          args.today,
        ).mapWith((json): NextVisit | null => JSON.parse(String(json))),
      })
      .from(jobs)
      .innerJoin(selectPage(args), sql`page.seq = ${jobs.seq}`)
      .innerJoin(clients, eq(clients.id, jobs.clientId))
      .orderBy(sql`is_closed, sort_key, page.created_at desc, page.seq desc`),
};

export type StageTotal = {
  readonly stage: JobStage;
  readonly jobCount: number;
  readonly total: Money;
};

/** The stages that have jobs, in no particular order. */
export const stageTotals: Query<null, ReadonlyArray<StageTotal>> = {
  reads: ["job", "quote", "invoice", "order"],
  run: (db) =>
    db
      .select({ stage: jobs.stage, jobCount: count(), total: exactSum(jobs.price) })
      .from(jobs)
      .groupBy(jobs.stage),
};
