import { localNoon, type Day } from "./days";

/** A reading of the wall clock, `HH:MM`. It belongs to no time zone. */
export type Time = string;

export const MINUTES_PER_DAY = 1440;

export const isTime = (text: string): boolean => /^(?:[01]\d|2[0-3]):[0-5]\d$/.test(text);

export const getMinuteOfDay = (time: Time): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Wraps around midnight. */
export const createTime = (minuteOfDay: number): Time =>
  new Date(minuteOfDay * 60_000).toISOString().slice(11, 16);

/** The instant at which the device's clock shows `time` on `day`, with that day's own UTC offset. */
export function createLocalDate(day: Day, time: Time): Date {
  const date = localNoon(day);
  date.setHours(0, getMinuteOfDay(time));
  return date;
}

export const getLocalTime = (date: Date): Time =>
  createTime(date.getHours() * 60 + date.getMinutes());
