import type { Day } from "@panetally/contracts/days";
import { getSiteAddress } from "@panetally/contracts/jobs/site";
import { clients } from "@panetally/db/tables/clients";
import { jobs } from "@panetally/db/tables/jobs";
import { visits } from "@panetally/db/tables/visits";
import { sql, type SQL } from "drizzle-orm";

/** The jobs that the Dashboard asks the user to follow up, beyond those of one stage. */
export const JOB_FOLLOW_UPS = ["notInvoiced", "late", "unscheduled"] as const;
export type JobFollowUp = (typeof JOB_FOLLOW_UPS)[number];

/** A figure and the list that it opens share this condition. */
export function matchFollowUp(followUp: JobFollowUp, today: Day): SQL {
  switch (followUp) {
    case "notInvoiced":
      return sql`${jobs.stage} = 'toInvoice'`;
    case "late":
      return sql`${jobs.status} = 'pending' and ${jobs.scheduledDate} < ${today} and not exists (
        select 1 from visits where job_id = jobs.id and kind = 'fitting' and last_day >= ${today})`;
    case "unscheduled":
      return sql`${jobs.status} = 'pending' and ${jobs.scheduledDate} is null and ${jobs.isAgreed}
        and exists (select 1 from quotes where job_id = jobs.id)`;
  }
}

/** The first line of the site's address. Requires a join to `clients`. */
export const JOB_STREET: SQL<string | null> =
  sql`json_array(${jobs.siteAddress}, ${clients.address})`.mapWith((json) => {
    const [siteAddress, address]: [string | null, string | null] = JSON.parse(String(json));
    return getSiteAddress({ siteAddress }, { address })?.split(/[\r\n]/, 1)[0] ?? null;
  });

/** The last day on which a visit still takes place: a fitting ends when its job is completed. */
export const EFFECTIVE_LAST_DAY: SQL<Day> = sql`iif(${visits.kind} = 'fitting' and ${jobs.completedDay} < ${visits.lastDay}, ${jobs.completedDay}, ${visits.lastDay})`;

/** Whether a visit takes place on `day` or later. A cancelled job keeps its visits, but none takes place. */
export const matchVisitsFrom = (day: Day): SQL =>
  sql`${visits.lastDay} >= ${day} and +${jobs.status} <> 'cancelled' and ${EFFECTIVE_LAST_DAY} >= max(${day}, ${visits.firstDay})`;
