import { addDays, type Day } from "../days";
import type { Period } from "./periods";

export const DEBT_AGES = ["notDue", "upTo30", "upTo60", "upTo90", "over90"] as const;
export type DebtAge = (typeof DEBT_AGES)[number];

/** The days since the due date, both bounds included. */
export const DAYS_OVERDUE: Readonly<
  Record<DebtAge, { readonly min: number; readonly max: number }>
> = {
  notDue: { min: -Infinity, max: 0 },
  upTo30: { min: 1, max: 30 },
  upTo60: { min: 31, max: 60 },
  upTo90: { min: 61, max: 90 },
  over90: { min: 91, max: Infinity },
};

/** The due dates of the debts that have `age` on `today`. */
export function getDuePeriod(age: DebtAge, today: Day): Period {
  const { min, max } = DAYS_OVERDUE[age];
  return {
    from: max === Infinity ? "0000-01-01" : addDays(today, -max),
    to: min === -Infinity ? "9999-12-31" : addDays(today, -min),
  };
}
