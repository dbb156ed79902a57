import { isDay } from "../days";

const DAY_LENGTH = "2026-03-31".length;
const NORMALIZED_TIMESTAMP = /^.{10}T.{8}\.\d{3}Z$/;
const ISO_TIME =
  /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:Z|([+-]\d\d):?(\d\d)?)?)?$/i;

/** Any ISO 8601 time as `toISOString` writes it. With no zone it is UTC. Other text is left alone. */
export function normalizeTimestamp(text: string): string {
  if (NORMALIZED_TIMESTAMP.test(text)) return text;
  const [
    ,
    day = "",
    clock = "00:00",
    seconds = "00",
    fraction = "",
    hours = "+00",
    minutes = "00",
  ] = ISO_TIME.exec(text.trim()) ?? [];
  const milliseconds = fraction.padEnd(3, "0").slice(0, 3);
  const time = Date.parse(`${day}T${clock}:${seconds}.${milliseconds}${hours}:${minutes}`);
  return isDay(day) && !Number.isNaN(time) ? new Date(time).toISOString() : text;
}

/** Midnight names its day. Any other time could be on either of two days, so it is left alone. */
export const normalizeDay = (text: string): string =>
  text.length === DAY_LENGTH
    ? text
    : text.trim().replace(/[T ]00:00(:00(\.0+)?)?(Z|[+-][\d:]{2,5})?$/i, "");
