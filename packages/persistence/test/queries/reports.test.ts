import type { ClientId } from "@panetally/contracts/ids";
import { MAX_MONEY } from "@panetally/contracts/numbers";
import { getYearPeriod, REPORT_BASES } from "@panetally/contracts/reports/periods";
import * as Effect from "effect/Effect";
import { describe, expect, test } from "vitest";

import { periodReport, reportYears } from "../../src/queries/reports";
import { workReport } from "../../src/queries/work-report";
import { aCategory, aClient, aJob, aLine, anExpense, anInvoice } from "../lib/builders";
import { queryable } from "../lib/queryable";

const YEAR_2026 = { ...getYearPeriod(2026), basis: "payment" } as const;

const open = async () => {
  const { put, putInvoices, read } = await queryable();
  return { put, putInvoices, read, clientId: (await put("client", aClient())).id };
};

const paid = (clientId: ClientId, paidAt: string, unitPrice: number) =>
  anInvoice({ clientId, status: "paid", paidAt, lines: [aLine({ unitPrice })] });

test("revenue is the payments, by their month", async () => {
  const { putInvoices, read, clientId } = await open();
  await putInvoices(
    paid(clientId, "2025-12-31", 1),
    paid(clientId, "2026-01-01", 20),
    paid(clientId, "2026-01-31", 300),
    paid(clientId, "2026-12-31", 4000),
    paid(clientId, "2027-01-01", 50_000),
    anInvoice({ clientId, status: "sent", lastPaidAt: "2026-03-10" }),
  );
  const report = await read(periodReport, YEAR_2026);
  expect(report.months.map(({ revenue }) => revenue)).toEqual([
    320, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 4000,
  ]);
  expect(report).toMatchObject({
    revenue: 4320,
    topClients: [{ clientId, name: "Ana Test", revenue: 4320 }],
  });
});

test("the top clients are the five who paid most in that year", async () => {
  const { put, putInvoices, read, clientId } = await open();
  await putInvoices(paid(clientId, "2025-06-01", 9000));
  for (const price of [300, 100, 600, 200, 500, 400]) {
    const { id } = await put("client", aClient());
    await putInvoices(paid(id, "2026-02-01", price), paid(id, "2026-09-01", 1));
  }
  const { topClients } = await read(periodReport, YEAR_2026);
  expect(topClients.map(({ revenue }) => revenue)).toEqual([601, 501, 401, 301, 201]);
});

test("jobs count by their scheduled day, else the day they were made, unless cancelled", async () => {
  const { put, read, clientId } = await open();
  const createdAt = "2025-06-01T12:00:00.000Z";
  await put(
    "job",
    aJob({ clientId, type: "door" }),
    aJob({ clientId, type: "mirror", createdAt, scheduledDate: "2026-01-01" }),
    aJob({ clientId, type: "mirror", status: "inProgress" }),
    aJob({ clientId, type: "door", status: "cancelled" }),
    aJob({ clientId, type: "facade", scheduledDate: "2027-01-01" }),
    aJob({ clientId, type: "awning", createdAt }),
  );
  expect((await read(workReport, YEAR_2026)).jobsByType).toEqual([
    { type: "mirror", count: 2 },
    { type: "door", count: 1 },
  ]);
});

describe("profit by type", () => {
  async function seedJobExpense() {
    const { put, read, repository } = await queryable();
    const { id: clientId } = await put("client", aClient());
    const completed = { status: "completed", completedAt: "2026-03-01T12:00:00.000Z" } as const;
    const job = await put("job", aJob({ clientId, ...completed, estimatedCost: 1000 }));
    const { id: categoryId } = await put("expenseCategory", aCategory());
    const expense = await put("expense", anExpense({ categoryId, jobId: job.id, amount: 300 }));
    const readProfit = async () => (await read(workReport, YEAR_2026)).profitByType[0]?.profit;
    return { put, repository, expense, readProfit };
  }

  test("subtracts an expense that is saved after its job", async () => {
    const { readProfit } = await seedJobExpense();
    expect(await readProfit()).toBe(-1300);
  });

  test("drops an expense that leaves its job", async () => {
    const { put, expense, readProfit } = await seedJobExpense();
    await put("expense", { ...expense, jobId: null });
    expect(await readProfit()).toBe(-1000);
  });

  test("drops a deleted expense", async () => {
    const { repository, expense, readProfit } = await seedJobExpense();
    await Effect.runPromise(
      repository.transact((records) => records.delete("expense", { id: expense.id })),
    );
    expect(await readProfit()).toBe(-1000);
  });
});

test("the years on offer are this one and those with payments or jobs", async () => {
  const { put, putInvoices, read, clientId } = await open();
  expect(await read(reportYears, { thisYear: 2026 })).toEqual([2026]);

  await putInvoices(paid(clientId, "2019-01-01", 1), paid(clientId, "2026-01-01", 1));
  await put(
    "job",
    aJob({ clientId, scheduledDate: "2027-02-01" }),
    aJob({ clientId, scheduledDate: "2022-02-01", status: "cancelled" }),
  );
  expect(await read(reportYears, { thisYear: 2026 })).toEqual([2027, 2026, 2019]);
});

test("a year's total that cannot be exact fails, though each month's can", async () => {
  const { putInvoices, read, clientId } = await open();
  const huge = Array.from({ length: 99 }, (_, n) =>
    paid(clientId, `2026-0${(n % 9) + 1}-01`, MAX_MONEY),
  );
  await putInvoices(...huge);
  await expect(read(periodReport, YEAR_2026)).rejects.toMatchObject({ _tag: "StorageFailed" });
});

test.each(REPORT_BASES)("a report by %s scans no table of records", async (basis) => {
  const { read, connection } = await queryable();
  const plan = await connection.planOf(() =>
    Promise.all([read(periodReport, { ...YEAR_2026, basis }), read(workReport, YEAR_2026)]),
  );
  const steps = plan.match(/^\w+ (payments|jobs|invoices|credit_notes|expenses|quotes)\b.*/gm)!;
  expect(steps.filter((step) => !/^SEARCH .*(>\? AND \w+<\?|id=\?)\)$/.test(step))).toEqual([]);
});
