import type { Day, Moment, Month } from "@panetally/contracts/days";

import { once } from "./once";

export type DateFormats = {
  readonly day: (day: Day) => string;
  /** Its day and time on the device's clock. */
  readonly moment: (moment: Moment) => string;
  readonly month: (month: Month) => string;
  /** January is 1. */
  readonly monthName: (month: number, width: "long" | "short" | "narrow") => string;
  readonly year: (year: number) => string;
};

const MINUTE_MS = 60_000;
const DAY_PARTS: Intl.DateTimeFormatOptions = { year: "numeric", month: "short", day: "numeric" };

export const createDateFormats = (locale: string): DateFormats => {
  // A formatter keeps the zone it was built in, so each is fixed to UTC and given clock readings.
  const formatter = (parts: Intl.DateTimeFormatOptions): ((time: number) => string) => {
    const intl = once(
      () => new Intl.DateTimeFormat(locale, { ...parts, calendar: "gregory", timeZone: "UTC" }),
    );
    return (time) => intl().format(time);
  };
  const fullDay = formatter(DAY_PARTS);
  const dayAndTime = formatter({ ...DAY_PARTS, hour: "numeric", minute: "2-digit" });
  const monthAndYear = formatter({ year: "numeric", month: "long" });
  const yearAlone = formatter({ year: "numeric" });
  const monthAlone = {
    long: formatter({ month: "long" }),
    short: formatter({ month: "short" }),
    narrow: formatter({ month: "narrow" }),
  };

  return {
    day: (day) => fullDay(Date.parse(day)),
    moment: (moment) => {
      const time = new Date(moment);
      return dayAndTime(time.getTime() - time.getTimezoneOffset() * MINUTE_MS);
    },
    month: (month) => monthAndYear(Date.parse(`${month}-01`)),
    monthName: (month, width) => monthAlone[width](Date.UTC(2000, month - 1)),
    year: (year) => yearAlone(Date.UTC(year, 0)),
  };
};
