import { expect, test } from "vitest";

import { dashboardFigures } from "../../src/queries/dashboard";
import { aClient, aJob, aMaterial, anInvoice } from "../lib/builders";
import { queryable } from "../lib/queryable";

const today = "2026-03-10";
const issueDate = "2026-03-01";

test("empty books show zeros, and a first material already counts as data", async () => {
  const { put, read } = await queryable();
  expect(await read(dashboardFigures, { today })).toEqual({
    jobCounts: { pending: 0, inProgress: 0, completed: 0, cancelled: 0 },
    revenueThisMonth: 0,
    owed: 0,
    overdueCount: 0,
    draftCount: 0,
    lowStockCount: 0,
    notInvoicedCount: 0,
    refundCount: 0,
    lateCount: 0,
    lateOrderCount: 0,
    unansweredCount: 0,
    unscheduledCount: 0,
    hasData: false,
  });
  await put("material", aMaterial());
  expect(await read(dashboardFigures, { today })).toMatchObject({ hasData: true });
});

test("each figure counts its own records", async () => {
  const { put, putInvoices, read } = await queryable();
  const { id: clientId } = await put("client", aClient());
  for (const status of [
    "pending",
    "pending",
    "pending",
    "completed",
    "completed",
    "cancelled",
  ] as const) {
    await put("job", aJob({ clientId, status, needsInvoice: status === "completed" }));
  }
  for (const paidAt of ["2026-02-28", "2026-03-01", "2026-03-10", "2025-03-10"]) {
    await putInvoices(anInvoice({ clientId, status: "paid", paidAt }));
  }
  for (const status of ["draft", "sent", "sent"] as const)
    await putInvoices(anInvoice({ clientId, status }));
  await putInvoices(anInvoice({ clientId, status: "overdue", issueDate, dueDate: "2026-03-09" }));
  await put(
    "material",
    aMaterial(),
    aMaterial({ quantity: 1 }),
    aMaterial({ archivedAt: `${today}T00:00:00.000Z` }),
  );

  expect(await read(dashboardFigures, { today })).toEqual({
    jobCounts: { pending: 3, inProgress: 0, completed: 2, cancelled: 1 },
    revenueThisMonth: 20_000,
    owed: 30_000,
    overdueCount: 1,
    draftCount: 1,
    lowStockCount: 1,
    notInvoicedCount: 2,
    refundCount: 0,
    lateCount: 0,
    lateOrderCount: 0,
    unansweredCount: 0,
    unscheduledCount: 0,
    hasData: true,
  });
});

test.each([
  { status: "sent", dueDate: "2026-03-09", expected: 1 },
  { status: "overdue", dueDate: today, expected: 0 },
  { status: "draft", dueDate: "2026-03-09", expected: 0 },
] as const)(
  "overdueCount is $expected for status $status and dueDate $dueDate",
  async ({ status, dueDate, expected }) => {
    const { put, read } = await queryable();
    const { id: clientId } = await put("client", aClient());
    await put("invoice", anInvoice({ clientId, status, issueDate, dueDate }));
    expect((await read(dashboardFigures, { today })).overdueCount).toBe(expected);
  },
);
