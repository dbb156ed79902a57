const DAY_MS = 86_400_000;

// UTC is only a calendar to count on here: no time zone ever touches a day.
const startOf = (day: Day): number => Date.parse(`${day}T00:00:00Z`);
const dayAt = (time: number): Day => new Date(time).toISOString().slice(0, 10);

const DAY_PATTERN = /^[1-9]\d{3}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;
const TIME_PATTERN = /^.{10}T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const SHORTEST_MONTH_DAYS = 28;

export function isDay(text: string): boolean {
  if (!DAY_PATTERN.test(text)) return false;
  const dayOfMonth = Number(text.slice(8));
  return dayOfMonth <= SHORTEST_MONTH_DAYS || new Date(startOf(text)).getUTCDate() === dayOfMonth;
}

export const isTimestamp = (text: string): boolean =>
  TIME_PATTERN.test(text) && isDay(text.slice(0, 10));

/** A calendar day, `YYYY-MM-DD`. */
export type Day = string;

/** A calendar month, `YYYY-MM`. */
export type Month = string;

/** A UTC timestamp as `toISOString` writes it, so that timestamps sort as text. */
export type Timestamp = string;

export const addDays = (day: Day, count: number): Day => dayAt(startOf(day) + count * DAY_MS);

export const daysBetween = (from: Day, to: Day): number => (startOf(to) - startOf(from)) / DAY_MS;

/** A day that the resulting month lacks becomes that month's last. */
export function addMonths(day: Day, count: number): Day {
  const [year, monthIndex] = [Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1 + count];
  return dayAt(
    Math.min(Date.UTC(year, monthIndex, Number(day.slice(8))), Date.UTC(year, monthIndex + 1, 0)),
  );
}

/** `firstWeekday` is 0 for Sunday and 6 for Saturday. */
export const getWeekStart = (day: Day, firstWeekday: number): Day =>
  addDays(day, -((new Date(startOf(day)).getUTCDay() - firstWeekday + 7) % 7));

export const monthOf = (day: Day): Month => day.slice(0, 7);

/** The day that the device's own calendar shows at that time. */
export const localDay = (time: Date): Day =>
  dayAt(Date.UTC(time.getFullYear(), time.getMonth(), time.getDate()));

/** Local noon, which no clock change moves to another day. */
export const localNoon = (day: Day): Date =>
  new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8)), 12);

const MAX_LIKELY_DAYS_AHEAD = 366;
const MAX_LIKELY_DAYS_BACK = 3660;

/** Whether `day` is so far from `today` that its year was probably mistyped. */
export const isUnlikelyDay = (day: Day, today: Day): boolean =>
  daysBetween(today, day) > MAX_LIKELY_DAYS_AHEAD || daysBetween(day, today) > MAX_LIKELY_DAYS_BACK;
