import type { Lists } from "@panetally/contracts/backup/format";
import { monthOf } from "@panetally/contracts/days";
import {
  SEEDED_CATEGORIES,
  type Expense,
  type SeededCategory,
} from "@panetally/contracts/expenses/records";
import type { ExpenseCategoryId } from "@panetally/contracts/ids";
import type { Money } from "@panetally/contracts/numbers";

import { nth, type Chance } from "./chance";
import type { Work } from "./jobs";

type Outlay = readonly [category: SeededCategory, note: string, usual: Money];

const RENT: Outlay = ["rent", "Workshop rent", 145_000];
const RUNNING_COSTS: ReadonlyArray<Outlay> = [
  ["fuel", "Diesel for the van", 7500],
  ["fuel", "Fuel for the generator", 3000],
  ["tools", "Cutting wheels and drill bits", 4200],
  ["materials", "Screws, shims and setting blocks", 3600],
  ["other", "Glass recycling", 2800],
];
const JOB_COSTS: ReadonlyArray<Outlay> = [
  ["labour", "Second fitter", 9000],
  ["fuel", "Trip to measure", 1800],
  ["tools", "Vacuum lifter hire", 5500],
  ["other", "Parking at the site", 1200],
];

/** Two for each job: one of its own, and one for running the business. */
export const sampleExpenses = (
  chance: Chance,
  works: ReadonlyArray<Work>,
): Pick<Lists, "expenseCategory" | "expense"> => {
  const expenseCategory = SEEDED_CATEGORIES.map((name) => ({
    id: chance.id<ExpenseCategoryId>(),
    name,
  }));
  const spend = (outlay: Outlay, on: Pick<Expense, "date" | "jobId">): Expense => {
    const [category, note, usual] = outlay;
    const categoryId = nth(expenseCategory, SEEDED_CATEGORIES.indexOf(category)).id;
    const amount = outlay === RENT ? usual : chance.between(usual / 2, usual * 1.5);
    return { id: chance.id(), categoryId, note, amount, ...on };
  };

  const expense = works.flatMap(({ job, enteredOn, workedOn }, index) => {
    const opensMonth = monthOf(works[index - 1]?.enteredOn ?? "") !== monthOf(enteredOn);
    return [
      spend(opensMonth ? RENT : chance.pick(RUNNING_COSTS), { date: enteredOn, jobId: null }),
      workedOn === null
        ? spend(chance.pick(RUNNING_COSTS), { date: enteredOn, jobId: null })
        : spend(chance.pick(JOB_COSTS), { date: workedOn, jobId: job.id }),
    ];
  });
  return { expenseCategory, expense };
};
