import type { JobId, VisitId } from "@panetally/contracts/ids";
import type { VisitKind } from "@panetally/contracts/visits/kinds";
import type { Visit } from "@panetally/contracts/visits/records";
import { sql } from "drizzle-orm";
import { check, index, integer, snakeCase, text } from "drizzle-orm/sqlite-core";

import { identity } from "../columns";
import { jobs } from "./jobs";

export const visits = snakeCase.table(
  "visits",
  {
    ...identity<VisitId>(),
    jobId: text()
      .$type<JobId>()
      .notNull()
      .references(() => jobs.id),
    kind: text().$type<VisitKind>().notNull(),
    firstDay: text().notNull(),
    lastDay: text().notNull(),
    startTime: text(),
    durationMinutes: integer(),
    reminder: text().$type<Visit["reminder"]>(),
    note: text(),
  },
  (visit) => [
    index("visits_by_job").on(visit.jobId, visit.lastDay),
    index("visits_by_last_day").on(visit.lastDay, visit.firstDay),
    check("visit_days", sql`${visit.lastDay} >= ${visit.firstDay}`),
  ],
);
