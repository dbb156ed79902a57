import { daysBetween, localDay, type Day, type Moment } from "../days";

const PATIENCE_DAYS = 14;

export const isBackupDue = (changedSince: Moment | null, today: Day): boolean =>
  changedSince !== null && daysBetween(localDay(new Date(changedSince)), today) >= PATIENCE_DAYS;
