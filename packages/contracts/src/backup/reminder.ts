import { daysBetween, type Day } from "../days";

const PATIENCE_DAYS = 14;

/** `changedOn` is the day of the first change that no backup holds. */
export const isBackupDue = (changedOn: Day, today: Day): boolean =>
  daysBetween(changedOn, today) >= PATIENCE_DAYS;
