import { addDays, daysBetween, getWeekStart, type Day } from "@panetally/contracts/days";

const MONDAY = 1;

/** 0 for Monday and 6 for Sunday. */
const getWeekdayIndex = (day: Day): number => daysBetween(getWeekStart(day, MONDAY), day);

export const isWeekend = (day: Day): boolean => getWeekdayIndex(day) >= 5;

/**
 * The weekday nearest to `offsetDays` from `today`. Today and tomorrow always count as working days,
 * so that the Dashboard has visits, and a past day stays in the past.
 */
export function getWorkingDay(today: Day, offsetDays: number): Day {
  const day = addDays(today, offsetDays);
  if (offsetDays === 0 || offsetDays === 1 || !isWeekend(day)) return day;
  const isSaturday = getWeekdayIndex(day) === 5;
  if (isSaturday) return addDays(day, -1);
  return addDays(day, offsetDays === -1 ? -2 : 1);
}
