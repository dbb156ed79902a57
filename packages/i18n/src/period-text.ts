import { addDays, monthOf, type Day } from "@panetally/contracts/days";
import { getYearPeriod, isSamePeriod, type Period } from "@panetally/contracts/reports/periods";

import type { Localizer } from "./localizer";

/** The shortest text that names `period`: a year, a month, a range of months or a range of days. */
export function describePeriod(period: Period, { t, format }: Localizer): string {
  const { from, to } = period;
  const year = Number(from.slice(0, 4));
  if (isSamePeriod(period, getYearPeriod(year))) return format.year(year);

  const isWholeMonths = from.endsWith("-01") && addDays(to, 1).endsWith("-01");
  const formatBound = (day: Day) => (isWholeMonths ? format.month(monthOf(day)) : format.day(day));
  const bounds = { from: formatBound(from), to: formatBound(to) };
  return bounds.from === bounds.to ? bounds.from : t("periods.range", bounds);
}
