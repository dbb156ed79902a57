import type { Day, Month, Timestamp } from "@panetally/contracts/days";
import { getMinuteOfDay, type Time } from "@panetally/contracts/times";

import { once } from "./once";

export type DateFormats = {
  readonly day: (day: Day) => string;
  readonly dayWithWeekday: (day: Day) => string;
  /** The weekday, the day and the month, for a heading. */
  readonly weekday: (day: Day) => string;
  readonly time: (time: Time) => string;
  /** Its day and time on the device's clock. */
  readonly moment: (moment: Timestamp) => string;
  readonly month: (month: Month) => string;
  /** January is 1. */
  readonly monthName: (month: number, width: "long" | "short" | "narrow") => string;
  readonly year: (year: number) => string;
};

const MINUTE_MS = 60_000;

/** Vietnamese months are numbers, and its paperwork writes 28/09/2027. */
const dayPartsOf = (locale: string): Intl.DateTimeFormatOptions =>
  locale.startsWith("vi")
    ? { year: "numeric", month: "2-digit", day: "2-digit" }
    : { year: "numeric", month: "short", day: "numeric" };

// A month is only ever a label, and Intl writes it as in the middle of a sentence.
const asLabel = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const createDateFormats = (locale: string): DateFormats => {
  // A formatter keeps the zone it was built in, so each is fixed to UTC and given clock readings.
  const formatter = (parts: Intl.DateTimeFormatOptions): ((time: number) => string) => {
    const intl = once(
      () => new Intl.DateTimeFormat(locale, { ...parts, calendar: "gregory", timeZone: "UTC" }),
    );
    return (time) => intl().format(time);
  };
  const fullDay = formatter(dayPartsOf(locale));
  const dayAndTime = formatter({ ...dayPartsOf(locale), hour: "numeric", minute: "2-digit" });
  const fullDayWithWeekday = formatter({ ...dayPartsOf(locale), weekday: "short" });
  const weekdayAndMonth = formatter({ ...dayPartsOf(locale), year: undefined, weekday: "long" });
  const timeAlone = formatter({ hour: "numeric", minute: "2-digit" });
  const monthAndYear = formatter({ year: "numeric", month: "long" });
  const yearAlone = formatter({ year: "numeric" });
  const monthAlone = {
    long: formatter({ month: "long" }),
    short: formatter({ month: "short" }),
    narrow: formatter({ month: "narrow" }),
  };

  return {
    day: (day) => fullDay(Date.parse(day)),
    dayWithWeekday: (day) => fullDayWithWeekday(Date.parse(day)),
    weekday: (day) => asLabel(weekdayAndMonth(Date.parse(day))),
    time: (time) => timeAlone(getMinuteOfDay(time) * MINUTE_MS),
    moment: (moment) => {
      const time = new Date(moment);
      return dayAndTime(time.getTime() - time.getTimezoneOffset() * MINUTE_MS);
    },
    month: (month) => asLabel(monthAndYear(Date.parse(`${month}-01`))),
    monthName: (month, width) => asLabel(monthAlone[width](Date.UTC(2000, month - 1))),
    year: (year) => yearAlone(Date.UTC(year, 0)),
  };
};
