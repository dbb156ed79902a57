import { prorateAmount } from "@panetally/contracts/allocation";
import type { Lists } from "@panetally/contracts/backup/format";
import { monthOf } from "@panetally/contracts/days";
import {
  SEEDED_CATEGORIES,
  type Expense,
  type SeededCategory,
} from "@panetally/contracts/expenses/records";
import type { ExpenseCategoryId, ExpenseId } from "@panetally/contracts/ids";
import { HUNDRED_PERCENT, type Money } from "@panetally/contracts/numbers";
import type { StockAdjustment } from "@panetally/contracts/stock/records";
import { calculatePurchaseExpense } from "@panetally/contracts/stock/value";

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

const TAX_PERCENT = 8000;
const TAXED_CATEGORIES: ReadonlyArray<SeededCategory> = ["materials", "tools"];
const JOBS_PER_PURCHASE_EXPENSE = 10;
const RECEIPT_COUNT = 3;

/** Every few purchases, up to `count` of them. The latest have a receipt. */
function createPurchaseExpenses(
  chance: Chance,
  adjustments: ReadonlyArray<StockAdjustment>,
  categoryId: ExpenseCategoryId,
  count: number,
): ReadonlyArray<Expense> {
  const purchases = adjustments.filter(({ reason }) => reason === "purchase");
  const interval = Math.ceil(purchases.length / count);
  return purchases
    .filter((_, index) => index % interval === 0)
    .map((purchase, index, { length }) => {
      const id = chance.id<ExpenseId>();
      return {
        id,
        categoryId,
        date: purchase.createdAt.slice(0, 10),
        ...calculatePurchaseExpense(
          { quantity: purchase.delta, unitCost: purchase.unitCost ?? 0 },
          TAX_PERCENT,
        ),
        jobId: null,
        purchaseId: purchase.id,
        supplier: purchase.supplier,
        note: "Stock order",
        receiptFileName: index >= length - RECEIPT_COUNT ? `${id}.png` : null,
      };
    });
}

/** Two for each job: one of its own, and one for stock or for running the business. */
export const sampleExpenses = (
  chance: Chance,
  works: ReadonlyArray<Work>,
  adjustments: ReadonlyArray<StockAdjustment>,
): Pick<Lists, "expenseCategory" | "expense"> => {
  const expenseCategory = SEEDED_CATEGORIES.map((name) => ({
    id: chance.id<ExpenseCategoryId>(),
    name,
    isForMaterials: name === "materials",
  }));
  const spend = (outlay: Outlay, on: Pick<Expense, "date" | "jobId">): Expense => {
    const [category, note, usual] = outlay;
    const categoryId = nth(expenseCategory, SEEDED_CATEGORIES.indexOf(category)).id;
    const amount = outlay === RENT ? usual : chance.between(usual / 2, usual * 1.5);
    const tax = TAXED_CATEGORIES.includes(category)
      ? prorateAmount(amount, TAX_PERCENT, HUNDRED_PERCENT + TAX_PERCENT)
      : 0;
    return {
      id: chance.id(),
      categoryId,
      note,
      amount,
      tax,
      purchaseId: null,
      supplier: null,
      receiptFileName: null,
      ...on,
    };
  };

  const purchaseExpenses = createPurchaseExpenses(
    chance,
    adjustments,
    nth(expenseCategory, 0).id,
    Math.floor(works.length / JOBS_PER_PURCHASE_EXPENSE),
  );
  const expense = works.flatMap(({ job, enteredOn, workedOn }, index) => {
    const opensMonth = monthOf(works[index - 1]?.enteredOn ?? "") !== monthOf(enteredOn);
    const purchaseExpense =
      index % JOBS_PER_PURCHASE_EXPENSE === 1
        ? purchaseExpenses[Math.floor(index / JOBS_PER_PURCHASE_EXPENSE)]
        : undefined;
    return [
      purchaseExpense ??
        spend(opensMonth ? RENT : chance.pick(RUNNING_COSTS), { date: enteredOn, jobId: null }),
      workedOn === null
        ? spend(chance.pick(RUNNING_COSTS), { date: enteredOn, jobId: null })
        : spend(chance.pick(JOB_COSTS), { date: workedOn, jobId: job.id }),
    ];
  });
  return {
    expenseCategory,
    expense: expense.sort((left, right) => left.date.localeCompare(right.date)),
  };
};
