import { addDays, addMonths, monthOf, type Month } from "@panetally/contracts/days";
import { sumOf } from "@panetally/contracts/numbers";
import { isOrderLate } from "@panetally/contracts/orders/progress";
import { calculateStockValue } from "@panetally/contracts/stock/value";
import { listVisitsOnDay } from "@panetally/contracts/visits/schedule";
import { describe, expect, test } from "vitest";

import { ONE_GLAZIER, sampleBusiness } from "./business";
import { isWeekend } from "./calendar";

const DAYS = [
  ["New Year's Day", "2027-01-01"],
  ["a Monday early in the month", "2027-05-03"],
  ["a Sunday", "2027-08-15"],
  ["a leap day", "2028-02-29"],
];

/** In dollars, with tax. */
const MONTHLY_REVENUE = { min: 8000, max: 28_000 };
const MONTHLY_SPENDING = { min: 4000, max: 14_000 };
const STOCK_VALUE = { min: 3000, max: 12_000 };

function expectDollarsWithin(cents: number, { min, max }: { min: number; max: number }): void {
  expect(cents / 100).toBeGreaterThan(min);
  expect(cents / 100).toBeLessThan(max);
}

describe.each(DAYS)("on %s", (_name, today) => {
  const { settings, lists } = sampleBusiness({ ...ONE_GLAZIER, today });
  /** The first month has no earlier jobs to be paid for, and this month is not over. */
  const wholeMonths = Array.from({ length: ONE_GLAZIER.years * 12 - 2 }, (_, index) =>
    monthOf(addMonths(today, -1 - index)),
  );

  const sumRevenue = (month: Month) =>
    sumOf(
      lists.payment
        .filter(({ kind, paidAt }) => kind === "payment" && monthOf(paidAt) === month)
        .map(({ amount }) => amount),
    );
  const sumSpending = (month: Month) =>
    sumOf(lists.expense.filter(({ date }) => monthOf(date) === month).map(({ amount }) => amount));

  test("today has four visits, each at its own time", () => {
    const startTimes = listVisitsOnDay(lists.visit, today).map(({ startTime }) => startTime);
    expect(startTimes.sort()).toEqual(["08:00", "12:30", "16:00", "17:00"]);
  });

  test("no visits clash", () => {
    const visits = lists.visit.flatMap(({ firstDay }) => listVisitsOnDay(lists.visit, firstDay));
    expect(visits.filter(({ hasClash }) => hasClash)).toEqual([]);
  });

  test("weekends are free, apart from today and tomorrow", () => {
    const days = lists.visit.map(({ firstDay }) => firstDay).filter(isWeekend);
    expect(days.filter((day) => day !== today && day !== addDays(today, 1))).toEqual([]);
  });

  test("an invoice is part paid and not yet due", () => {
    expect(
      lists.invoice.some(({ status, paidAmount }) => status === "sent" && paidAmount > 0),
    ).toBe(true);
  });

  test("an order is on its way and not late", () => {
    expect(
      lists.order.some((order) => order.status === "ordered" && !isOrderLate(order, today)),
    ).toBe(true);
  });

  test("a cut plan waits to be cut", () => {
    expect(lists.cutPlan.filter(({ finishedAt }) => finishedAt === null)).toHaveLength(1);
  });

  test("the business has a logo", () => {
    expect(lists.image.map(({ id }) => id)).toContain(settings.branding.logoId);
  });

  test("each whole month's revenue is that of one glazier", () => {
    for (const month of wholeMonths) expectDollarsWithin(sumRevenue(month), MONTHLY_REVENUE);
  });

  test("each whole month's spending is that of one glazier", () => {
    for (const month of wholeMonths) expectDollarsWithin(sumSpending(month), MONTHLY_SPENDING);
  });

  test("every month takes in more than it spends, this one too", () => {
    const lossMonths = [...wholeMonths, monthOf(today)].filter(
      (month) => sumRevenue(month) <= sumSpending(month),
    );
    expect(lossMonths).toEqual([]);
  });

  test("the stock is that of a small workshop", () => {
    expectDollarsWithin(sumOf(lists.material.map(calculateStockValue)), STOCK_VALUE);
  });
});
