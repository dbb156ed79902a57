import { addDays, type Day } from "@panetally/contracts/days";
import type { Job } from "@panetally/contracts/jobs/records";
import type { VisitKind } from "@panetally/contracts/visits/kinds";
import type { Visit } from "@panetally/contracts/visits/records";

import type { Chance } from "./chance";
import type { Work } from "./jobs";

type TimeSlot = Pick<Visit, "startTime" | "durationMinutes">;

const FITTING_SLOTS: ReadonlyArray<TimeSlot> = [
  { startTime: "08:00", durationMinutes: 210 },
  { startTime: "12:30", durationMinutes: 180 },
];
const SHORT_SLOTS: ReadonlyArray<TimeSlot> = [
  { startTime: "16:00", durationMinutes: 45 },
  { startTime: "17:00", durationMinutes: 45 },
];
const NO_TIME: TimeSlot = { startTime: null, durationMinutes: null };

/**
 * A fitting for each scheduled job, surveys for some, and a survey and a call-back today. A visit takes
 * its day's first free slot, or has no time, so none clash.
 */
export function createSampleVisits(
  chance: Chance,
  works: ReadonlyArray<Work>,
  today: Day,
): ReadonlyArray<Visit> {
  const takenSlotKeys = new Set<string>();

  function bookVisit(job: Job, kind: VisitKind, firstDay: Day, lastDay = firstDay): Visit {
    const listKeys = ({ startTime }: TimeSlot) =>
      [firstDay, lastDay].map((day) => `${day} ${startTime}`);
    const slot = (kind === "fitting" ? FITTING_SLOTS : SHORT_SLOTS).find((each) =>
      listKeys(each).every((key) => !takenSlotKeys.has(key)),
    );
    for (const key of slot ? listKeys(slot) : []) takenSlotKeys.add(key);
    return {
      id: chance.id(),
      jobId: job.id,
      kind,
      firstDay,
      lastDay,
      ...(slot ?? NO_TIME),
      reminder: firstDay > today ? "dayBefore" : null,
      note: kind === "callBack" ? "Handle is stiff." : null,
    };
  }

  function listVisits({ job, stage, enteredOn }: Work): ReadonlyArray<Visit> {
    const visits: Array<Visit> = [];
    if (stage.survey !== undefined) visits.push(bookVisit(job, "survey", enteredOn));
    if (stage.quote === undefined && job.status === "pending")
      visits.push(bookVisit(job, "survey", today));
    if (job.scheduledDate !== null) {
      const isTwoDays = job.status === "inProgress" && stage.deposit !== undefined;
      const lastDay = addDays(job.scheduledDate, isTwoDays ? 1 : 0);
      visits.push(bookVisit(job, "fitting", job.scheduledDate, lastDay));
    }
    if (stage.hasCallBack) visits.push(bookVisit(job, "callBack", today));
    return visits;
  }

  return works.flatMap(listVisits);
}
