import { addDays } from "../days";
import { createLocalDate } from "../times";
import type { Visit } from "./records";

export const REMINDERS = ["sameDay", "dayBefore"] as const;

/** `sameDay` applies only to a visit without a start time. */
export const REMINDER_TIMES = { sameDay: "07:00", dayBefore: "18:00" } as const;

const HOUR_MS = 3_600_000;

/** In the device's current time zone. Null for a visit without a reminder. */
export function getReminderDate({
  firstDay,
  startTime,
  reminder,
}: Pick<Visit, "firstDay" | "startTime" | "reminder">): Date | null {
  if (reminder === null) return null;
  if (reminder === "dayBefore")
    return createLocalDate(addDays(firstDay, -1), REMINDER_TIMES.dayBefore);
  if (startTime === null) return createLocalDate(firstDay, REMINDER_TIMES.sameDay);
  return new Date(createLocalDate(firstDay, startTime).getTime() - HOUR_MS);
}
