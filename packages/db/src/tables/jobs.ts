import type { ClientId, JobId } from "@panetally/contracts/ids";
import type { Job, JobType } from "@panetally/contracts/jobs/records";
import type { JobStatus } from "@panetally/contracts/jobs/status";
import type { JobStage } from "@panetally/contracts/jobs/summary";
import { check, index, integer, snakeCase, text } from "drizzle-orm/sqlite-core";

import { createFlagColumn, identity, notNegative } from "../columns";
import { clients } from "./clients";

export const jobs = snakeCase.table(
  "jobs",
  {
    ...identity<JobId>(),
    clientId: text()
      .$type<ClientId>()
      .notNull()
      .references(() => clients.id),
    title: text().notNull(),
    /** The title and the site's address. */
    searchText: text().notNull(),
    type: text().$type<JobType>().notNull(),
    status: text().$type<JobStatus>().notNull(),
    scheduledDate: text(),
    /** The day on which reports count the job. */
    reportDay: text().notNull(),
    completedAt: text(),
    estimatedCost: integer().notNull(),
    actualCost: integer(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    siteAddress: text(),
    notes: text(),
    isNoCharge: createFlagColumn(),
    needsInvoice: createFlagColumn(),
    costSource: text().$type<Job["costSource"]>(),
    /** The actual cost, or else the estimate. */
    cost: integer().notNull().default(0),
    completedDay: text(),
    stage: text().$type<JobStage>().notNull().default("notQuoted"),
    price: integer().notNull().default(0),
    unbilled: integer().notNull().default(0),
    signature: text({ mode: "json" }).$type<Job["signature"]>(),
    /** What has been paid, less the cost and the expenses, all without tax. */
    profit: integer().notNull().default(0),
    isAgreed: createFlagColumn(),
  },
  (job) => [
    // These two hold what a search looks at, so that it reads no row that it does not find.
    index("jobs_by_age").on(
      job.createdAt,
      job.seq,
      job.searchText,
      job.clientId,
      job.status,
      job.id,
    ),
    index("jobs_by_status").on(job.status, job.createdAt, job.seq, job.searchText, job.clientId),
    index("jobs_by_type").on(job.type, job.createdAt),
    index("jobs_by_type_and_status").on(job.type, job.status, job.createdAt),
    index("jobs_by_client").on(job.clientId, job.createdAt),
    index("jobs_by_schedule").on(job.status, job.scheduledDate),
    index("jobs_by_report_day").on(job.reportDay, job.status, job.type),
    index("jobs_by_completed_day").on(job.completedDay, job.type, job.profit),
    index("jobs_by_stage").on(job.stage, job.createdAt, job.seq, job.price),
    check("job_costs", notNegative(job.estimatedCost, job.actualCost)),
  ],
);
