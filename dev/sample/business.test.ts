import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { INVOICE_STATUSES, QUOTE_STATUSES } from "@panetally/contracts/billing/records";
import { dashboardFigures } from "@panetally/persistence/queries/dashboard";
import { expect, onTestFinished, test } from "vitest";

import { restoreOnNewDevice } from "../../packages/services/test/lib/backups";
import { sampleBusiness } from "./business";
import { writeSampleBackup } from "./write-backup";

const today = "2026-03-01";
const year = sampleBusiness({ jobs: 300, years: 1, today });

test("the sample restores as it is, with work at every stage", async () => {
  const directory = mkdtempSync(join(tmpdir(), "panetally-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, "sample.zip");
  await writeSampleBackup(year, path);

  const device = await restoreOnNewDevice(readFileSync(path));
  expect(await device.records.snapshot()).toMatchObject({
    ...year.lists,
    settings: [year.settings],
  });

  const figures = await device.database.read(dashboardFigures, { today });
  expect(figures).toMatchObject({
    jobCounts: { pending: 8, inProgress: 2 },
    overdueCount: 3,
    lowStockCount: 3,
    notInvoicedCount: 1,
  });
  expect(figures.revenueThisMonth).toBeGreaterThan(0);
  expect(new Set(year.lists.quote.map(({ status }) => status))).toEqual(new Set(QUOTE_STATUSES));
  expect(new Set(year.lists.invoice.map(({ status }) => status))).toEqual(
    new Set(INVOICE_STATUSES),
  );
});

test("nothing has happened after today, and stock was never below zero", () => {
  const { invoice, expense, stockAdjustment } = year.lists;
  const days = [
    ...invoice.map(({ paidAt, issueDate }) => paidAt ?? issueDate),
    ...expense.map(({ date }) => date),
    ...stockAdjustment.map(({ createdAt }) => createdAt),
  ];
  expect(days.filter((day) => day > today)).toEqual([]);

  const balances = new Map<string, number>();
  for (const { materialId, delta } of stockAdjustment) {
    balances.set(materialId, (balances.get(materialId) ?? 0) + delta);
    expect(balances.get(materialId)).toBeGreaterThanOrEqual(0);
  }
});

test.each([100, 10_000])("%i jobs keep the proportions", (jobs) => {
  const { lists } = sampleBusiness({ jobs, years: jobs === 100 ? 1 : 10, today });
  const getRatio = ({ length }: ReadonlyArray<unknown>) => length / jobs;
  const { client, job, invoice, material, materialUsage, expense, opening, order, cutPlan } = lists;
  expect([client, job, invoice, material, materialUsage, expense].map(getRatio)).toEqual([
    0.2, 1, 1, 0.05, 4, 2,
  ]);
  expect(getRatio([...new Set(opening.map(({ jobId }) => jobId))])).toBeCloseTo(0.35, 1);
  expect(getRatio(opening)).toBeCloseTo(1.4, 0);
  expect(getRatio(order.filter(({ jobId }) => jobId !== null))).toBeCloseTo(0.2, 1);
  expect(getRatio(cutPlan)).toBeCloseTo(0.05, 1);
});

test("a seed decides the whole business", () => {
  const size = { jobs: 40, years: 1, today };
  expect(sampleBusiness(size)).toEqual(sampleBusiness(size));
  expect(sampleBusiness({ ...size, seed: 2 })).not.toEqual(sampleBusiness(size));
});
