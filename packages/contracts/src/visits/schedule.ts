import { addDays, daysBetween, type Day } from "../days";
import { getMinuteOfDay, MINUTES_PER_DAY } from "../times";
import type { Visit } from "./records";

export type VisitTiming = Pick<Visit, "firstDay" | "lastDay" | "startTime" | "durationMinutes">;

/** For a visit that has a start time and no duration. */
export const DEFAULT_DURATION_MINUTES = 60;

const isVisitOnDay = ({ firstDay, lastDay }: VisitTiming, day: Day): boolean =>
  firstDay <= day && day <= lastDay;

/** Keeps the number of days. */
export const moveVisitDays = (
  { firstDay, lastDay }: Pick<Visit, "firstDay" | "lastDay">,
  newFirstDay: Day,
): Pick<Visit, "firstDay" | "lastDay"> => ({
  firstDay: newFirstDay,
  lastDay: addDays(newFirstDay, daysBetween(firstDay, lastDay)),
});

/** Without a start time, a visit of several days takes them whole, and a visit of one day fits in anywhere. */
function getBusyMinutes(visit: VisitTiming): { start: number; end: number } | null {
  if (visit.startTime === null)
    return visit.firstDay === visit.lastDay ? null : { start: 0, end: MINUTES_PER_DAY };
  const start = getMinuteOfDay(visit.startTime);
  return { start, end: start + (visit.durationMinutes ?? DEFAULT_DURATION_MINUTES) };
}

type Booking = VisitTiming & { readonly jobId: string | null };

/** Whether two visits to different jobs need the installer at the same time. */
export function isClash(first: Booking, second: Booking): boolean {
  const hasCommonDay = first.firstDay <= second.lastDay && second.firstDay <= first.lastDay;
  if (!hasCommonDay || first.jobId === second.jobId) return false;
  const [firstBusy, secondBusy] = [getBusyMinutes(first), getBusyMinutes(second)];
  if (firstBusy === null || secondBusy === null) return false;
  return firstBusy.start < secondBusy.end && secondBusy.start < firstBusy.end;
}

export type DayVisit<Value> = Value & { readonly hasClash: boolean };

/** Those of `visits` that cover `day`, in the same order. */
export function listVisitsOnDay<Value extends Booking>(
  visits: ReadonlyArray<Value>,
  day: Day,
): ReadonlyArray<DayVisit<Value>> {
  const dayVisits = visits.filter((visit) => isVisitOnDay(visit, day));
  const busyVisits = dayVisits.filter((visit) => getBusyMinutes(visit) !== null);
  return dayVisits.map((visit) => ({
    ...visit,
    hasClash: busyVisits.some((other) => isClash(visit, other)),
  }));
}
