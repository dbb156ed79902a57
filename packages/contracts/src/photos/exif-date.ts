import { isDay, localNoon, type Timestamp } from "../days";

const EXIF_DATE_TIME = /^(19\d{2}|2\d{3}):(\d{2}):(\d{2}) ([01]\d|2[0-3]):([0-5]\d):([0-5]\d)$/;

/**
 * Parses `YYYY:MM:DD HH:MM:SS`, or returns null. The value has no time zone. It is read in the
 * device's, so that the app shows the day and time that the camera's clock showed.
 */
export function parseExifDateTime(value: unknown): Timestamp | null {
  const match = typeof value === "string" ? EXIF_DATE_TIME.exec(value) : null;
  if (match === null) return null;
  const [, year, month, dayOfMonth, hours, minutes, seconds] = match;
  const day = `${year}-${month}-${dayOfMonth}`;
  if (!isDay(day)) return null;
  const date = localNoon(day);
  date.setHours(Number(hours), Number(minutes), Number(seconds));
  return date.toISOString();
}
