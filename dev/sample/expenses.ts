import { prorateAmount } from "@panetally/contracts/allocation";
import { addDays, type Day } from "@panetally/contracts/days";
import {
  SEEDED_CATEGORIES,
  type Expense,
  type ExpenseCategory,
  type SeededCategory,
} from "@panetally/contracts/expenses/records";
import type { ExpenseId } from "@panetally/contracts/ids";
import { HUNDRED_PERCENT, type Money } from "@panetally/contracts/numbers";
import { splitByMonth } from "@panetally/contracts/reports/periods";
import { calculatePurchaseExpense } from "@panetally/contracts/stock/value";

import { getWorkingDay } from "./calendar";
import { nth, type Chance } from "./chance";
import { TAX_PERCENT } from "./documents";
import type { Work } from "./jobs";
import type { Purchase } from "./stock";

type Outlay = readonly [category: SeededCategory, note: string, usualAmount: Money];

const MONTHLY_COSTS: ReadonlyArray<readonly [dayOfMonth: number, Outlay]> = [
  [12, ["other", "Van lease", 54_000]],
  [18, ["other", "Insurance and phone", 41_000]],
  [25, ["rent", "Workshop rent", 125_000]],
];
const RUNNING_COSTS: ReadonlyArray<Outlay> = [
  ["fuel", "Diesel for the van", 9500],
  ["tools", "Cutting wheels and drill bits", 6200],
  ["fuel", "Diesel for the van", 9500],
  ["materials", "Screws, shims and setting blocks", 3600],
  ["other", "Glass recycling", 4800],
];
const JOB_COSTS: ReadonlyArray<Outlay> = [
  ["labour", "Second fitter", 18_000],
  ["tools", "Vacuum lifter hire", 8500],
  ["labour", "Second fitter", 18_000],
  ["other", "Parking at the site", 1800],
];

const TAXED_CATEGORIES: ReadonlyArray<SeededCategory> = ["materials", "tools"];
const EXPENSES_PER_JOB = 2;
const RECEIPT_COUNT = 3;

type ExpenseContext = {
  readonly chance: Chance;
  /** In the order of `SEEDED_CATEGORIES`. */
  readonly categories: ReadonlyArray<ExpenseCategory>;
  readonly today: Day;
};

export const createExpenseCategories = (chance: Chance): ReadonlyArray<ExpenseCategory> =>
  SEEDED_CATEGORIES.map((name) => ({
    id: chance.id(),
    name,
    isForMaterials: name === "materials",
  }));

function createExpense(
  { chance, categories }: ExpenseContext,
  [category, note, amount]: Outlay,
  { date, jobId }: Pick<Expense, "date" | "jobId">,
): Expense {
  return {
    id: chance.id(),
    categoryId: nth(categories, SEEDED_CATEGORIES.indexOf(category)).id,
    date,
    amount,
    tax: TAXED_CATEGORIES.includes(category)
      ? prorateAmount(amount, TAX_PERCENT, HUNDRED_PERCENT + TAX_PERCENT)
      : 0,
    jobId,
    purchaseId: null,
    supplier: null,
    note,
    receiptFileName: null,
  };
}

/** One for each purchase over the counter. The latest have a receipt. */
const createCounterExpenses = (
  { chance, categories }: ExpenseContext,
  purchases: ReadonlyArray<Purchase>,
): ReadonlyArray<Expense> =>
  purchases
    .filter(({ item }) => item === null)
    .map(({ adjustment }, index, { length }) => {
      const id = chance.id<ExpenseId>();
      const { delta: quantity, unitCost } = adjustment;
      return {
        id,
        categoryId: nth(categories, 0).id,
        date: adjustment.createdAt.slice(0, 10),
        ...calculatePurchaseExpense({ quantity, unitCost: unitCost ?? 0 }, TAX_PERCENT),
        jobId: null,
        purchaseId: adjustment.id,
        supplier: adjustment.supplier,
        note: "Trade counter",
        receiptFileName: index >= length - RECEIPT_COUNT ? `${id}.png` : null,
      };
    });

const createMonthlyExpenses = (context: ExpenseContext, firstDay: Day): ReadonlyArray<Expense> =>
  splitByMonth({ from: firstDay, to: context.today })
    .flatMap(({ from }) =>
      MONTHLY_COSTS.map(([dayOfMonth, outlay]) =>
        createExpense(context, outlay, { date: addDays(from, dayOfMonth - 1), jobId: null }),
      ),
    )
    .filter(({ date }) => date <= context.today);

/** Spreads `expenseCount` small costs evenly over the books. Every other one is a quoted job's own. */
function createSmallExpenses(
  context: ExpenseContext,
  works: ReadonlyArray<Work>,
  expenseCount: number,
): ReadonlyArray<Expense> {
  const { chance, today } = context;
  const dayCount = nth(works, 0).stage.age;
  return Array.from({ length: expenseCount }, (_, index) => {
    const progress = (index + 1) / (expenseCount + 1);
    const { job, stage, workedOn } = nth(works, Math.floor(progress * works.length));
    const isOnJob = index % 2 === 0 && workedOn !== null && stage.quote !== undefined;
    const [category, note, usualAmount] = isOnJob
      ? chance.pick(JOB_COSTS)
      : nth(RUNNING_COSTS, index);
    const amount = chance.between(usualAmount * 0.75, usualAmount * 1.25);
    return createExpense(
      context,
      [category, note, amount],
      isOnJob
        ? { date: workedOn, jobId: job.id }
        : { date: getWorkingDay(today, -Math.floor(dayCount * (1 - progress))), jobId: null },
    );
  });
}

/** Every purchase and monthly bill, and enough small costs to make two expenses for each job. Oldest first. */
export function createSampleExpenses(
  context: ExpenseContext,
  works: ReadonlyArray<Work>,
  purchases: ReadonlyArray<Purchase>,
  deliveryExpenses: ReadonlyArray<Expense>,
): ReadonlyArray<Expense> {
  const expenses = [
    ...deliveryExpenses,
    ...createCounterExpenses(context, purchases),
    ...createMonthlyExpenses(context, addDays(context.today, -nth(works, 0).stage.age)),
  ];
  const smallCount = Math.max(0, works.length * EXPENSES_PER_JOB - expenses.length);
  return [...expenses, ...createSmallExpenses(context, works, smallCount)].sort((left, right) =>
    left.date.localeCompare(right.date),
  );
}
