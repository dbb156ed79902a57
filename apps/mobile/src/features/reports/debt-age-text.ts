import { DAYS_OVERDUE, type DebtAge } from "@panetally/contracts/reports/debt-ages";
import type { Localizer } from "@panetally/i18n/localizer";

export function describeDebtAge(age: DebtAge, { t, format }: Localizer): string {
  const { min, max } = DAYS_OVERDUE[age];
  if (min === -Infinity) return t("reports.notDue");
  return max === Infinity
    ? t("reports.overdueBeyond", { days: format.count(min - 1) })
    : t("reports.overdueBetween", { min: format.count(min), max: format.count(max) });
}
