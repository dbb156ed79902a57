import { addDays, addMonths, daysBetween, monthOf, type Day, type Month } from "../days";

/** Both days are included. */
export type Period = { readonly from: Day; readonly to: Day };

/** Whether a sale counts on the day of its payment, or on the day of its invoice or credit note. */
export const REPORT_BASES = ["payment", "issue"] as const;
export type ReportBasis = (typeof REPORT_BASES)[number];

export type ReportScope = Period & { readonly basis: ReportBasis };

export const MONTHS_PER_YEAR = 12;
const MONTHS_PER_QUARTER = 3;

const createPeriod = (from: Day, monthCount: number): Period => ({
  from,
  to: addDays(addMonths(from, monthCount), -1),
});

const getMonthIndex = (day: Day): number =>
  Number(day.slice(0, 4)) * MONTHS_PER_YEAR + Number(day.slice(5, 7)) - 1;

export const getMonthPeriod = (month: Month): Period => createPeriod(`${month}-01`, 1);

export const getQuarterPeriod = (day: Day): Period =>
  createPeriod(
    addMonths(`${monthOf(day)}-01`, -(getMonthIndex(day) % MONTHS_PER_QUARTER)),
    MONTHS_PER_QUARTER,
  );

export const getYearPeriod = (year: number): Period => ({
  from: `${year}-01-01`,
  to: `${year}-12-31`,
});

/** Ends with the whole month of `today`. */
export const getLastTwelveMonths = (today: Day): Period =>
  createPeriod(addMonths(`${monthOf(today)}-01`, 1 - MONTHS_PER_YEAR), MONTHS_PER_YEAR);

/** The tax year that contains `day`. One that starts on 29 February starts on 1 March. */
export function getTaxYearPeriod(taxYearStart: Day, day: Day): Period {
  const start = day.slice(0, 4) + taxYearStart.slice(4).replace("-02-29", "-03-01");
  return createPeriod(start <= day ? start : addMonths(start, -MONTHS_PER_YEAR), MONTHS_PER_YEAR);
}

/** The adjacent period of the same length: in months if `period` is a whole number of them, and otherwise in days. */
export function shiftPeriod({ from, to }: Period, direction: -1 | 1): Period {
  const end = addDays(to, 1);
  const shiftDay = (day: Day) =>
    from.slice(8) === end.slice(8)
      ? addMonths(day, direction * (getMonthIndex(end) - getMonthIndex(from)))
      : addDays(day, direction * daysBetween(from, end));
  return direction === 1
    ? { from: end, to: addDays(shiftDay(end), -1) }
    : { from: shiftDay(from), to: addDays(from, -1) };
}

/** The part of `period` in each month that it touches. */
export const splitByMonth = ({ from, to }: Period): ReadonlyArray<Period> =>
  Array.from({ length: getMonthIndex(to) - getMonthIndex(from) + 1 }, (_, index) => {
    const month = getMonthPeriod(monthOf(addMonths(from, index)));
    return { from: index === 0 ? from : month.from, to: month.to < to ? month.to : to };
  });

export const isSamePeriod = (left: Period, right: Period): boolean =>
  left.from === right.from && left.to === right.to;

/** The limits keep a period's list of months short. */
export const isPeriodDay = (day: Day): boolean => day >= "1900-01-01" && day <= "2199-12-31";
