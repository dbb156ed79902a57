import { daysBetween, type Day } from "../days";

const REMINDER_DELAY_DAYS = 14;

/** `changedOn` is the day of the first change that no backup holds. */
export const isBackupDue = (changedOn: Day, today: Day): boolean =>
  daysBetween(changedOn, today) >= REMINDER_DELAY_DAYS;
