const DAY_MS = 86_400_000;

// UTC is only a calendar to count on here: no time zone ever touches a day.
const startOf = (day: Day): number => Date.parse(`${day}T00:00:00Z`);
const dayAt = (time: number): Day => new Date(time).toISOString().slice(0, 10);

export const isDay = (text: string): boolean =>
  /^[1-9]\d{3}-\d{2}-\d{2}$/.test(text) &&
  !Number.isNaN(startOf(text)) &&
  dayAt(startOf(text)) === text;

/** A calendar day, `YYYY-MM-DD`. */
export type Day = string;

/** A calendar month, `YYYY-MM`. */
export type Month = string;

/** A UTC timestamp as `toISOString` writes it, so that moments sort as text. */
export type Timestamp = string;

export const addDays = (day: Day, count: number): Day => dayAt(startOf(day) + count * DAY_MS);

export const daysBetween = (from: Day, to: Day): number => (startOf(to) - startOf(from)) / DAY_MS;

export const monthOf = (day: Day): Month => day.slice(0, 7);

/** The day that the device's own calendar shows at that time. */
export const localDay = (time: Date): Day =>
  dayAt(Date.UTC(time.getFullYear(), time.getMonth(), time.getDate()));

/** Local noon, which no clock change moves to another day. */
export const localNoon = (day: Day): Date =>
  new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8)), 12);
