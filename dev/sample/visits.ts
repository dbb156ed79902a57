import { addDays, type Day } from "@panetally/contracts/days";
import type { Job, JobType } from "@panetally/contracts/jobs/records";
import type { VisitKind } from "@panetally/contracts/visits/kinds";
import type { Visit } from "@panetally/contracts/visits/records";

import type { Chance } from "./chance";
import type { Work } from "./jobs";

const START_TIMES = ["08:00", "08:30", "09:00"];
const LONG_JOB_TYPES: ReadonlyArray<JobType> = ["facade", "glassPartition", "railing"];
const CALL_BACK_AGE = 27;

/** A fitting for each scheduled job, surveys for some, and a survey and a call-back today. */
export function createSampleVisits(
  chance: Chance,
  works: ReadonlyArray<Work>,
  today: Day,
): ReadonlyArray<Visit> {
  const createVisit = (
    job: Job,
    kind: VisitKind,
    firstDay: Day,
    fields: Partial<Visit>,
  ): Visit => ({
    id: chance.id(),
    jobId: job.id,
    kind,
    firstDay,
    lastDay: firstDay,
    startTime: null,
    durationMinutes: null,
    reminder: firstDay > today ? "dayBefore" : null,
    note: null,
    ...fields,
  });

  function listVisits({ job, stage, enteredOn }: Work): ReadonlyArray<Visit> {
    const visits: Array<Visit> = [];
    if (stage.quote !== undefined && chance.oneIn(4))
      visits.push(
        createVisit(job, "survey", enteredOn, { startTime: "16:00", durationMinutes: 30 }),
      );
    if (stage.quote === undefined && job.status === "pending")
      visits.push(createVisit(job, "survey", today, { startTime: "15:30", durationMinutes: 60 }));
    if (job.scheduledDate !== null) {
      const isLong = job.status === "inProgress" || LONG_JOB_TYPES.includes(job.type);
      const startTime = job.scheduledDate === today ? "11:00" : chance.pick(START_TIMES);
      const lastDay = addDays(job.scheduledDate, isLong ? 1 : 0);
      visits.push(
        createVisit(job, "fitting", job.scheduledDate, {
          lastDay,
          startTime,
        }),
      );
    }
    if (stage.age === CALL_BACK_AGE && stage.invoice === "sent")
      visits.push(
        createVisit(job, "callBack", today, { startTime: "17:00", note: "Handle is stiff." }),
      );
    return visits;
  }

  return works.flatMap(listVisits);
}
