import { calculateTotals } from "@panetally/contracts/billing/totals";
import { calculateMargin } from "@panetally/contracts/jobs/margin";
import { sumOf } from "@panetally/contracts/numbers";
import { recordCounts } from "@panetally/persistence/queries/backup";
import { clientDetail } from "@panetally/persistence/queries/clients";
import { dashboardFigures } from "@panetally/persistence/queries/dashboard";
import { invoiceList } from "@panetally/persistence/queries/invoices";
import { jobDetail } from "@panetally/persistence/queries/job-detail";
import { periodReport } from "@panetally/persistence/queries/reports";
import { stockFigures } from "@panetally/persistence/queries/stock";
import { expect, test, vi } from "vitest";

import { refreshOverdue } from "../../src/billing/refresh-overdue";
import expected from "../cases/small-business.expected.json";
import { restoreOnNewDevice, SMALL_BUSINESS } from "../lib/backups";
import { YEAR_2026 } from "../lib/exports";
import { readFullReport } from "../lib/reports";

vi.stubEnv("TZ", "UTC");
const { today } = expected;
const device = await restoreOnNewDevice(SMALL_BUSINESS);
const { read } = device.database;
const { list } = device.records;
device.setClock(`${today}T15:00`);
await device.run(refreshOverdue());

const byId = async (entity: "client" | "job", figure: (id: string) => Promise<number>) =>
  Object.fromEntries(
    await Promise.all((await list(entity)).map(async ({ id }) => [id, await figure(id)])),
  );

test("the small business shows every expected figure", async () => {
  const report = await readFullReport(read, YEAR_2026);
  const invoices = await read(invoiceList, { limit: 100, offset: 0 });
  expect({
    today,
    ...(await read(dashboardFigures, { today })),
    ...(await read(stockFigures, null)),
    ...report,
    year: 2026,
    monthlyRevenue: report.months.map(({ revenue }) => revenue),
    jobsByType: Object.fromEntries(report.jobsByType.map(({ type, count }) => [type, count])),
    invoiceTotals: Object.fromEntries(invoices.map(({ id, total }) => [id, total])),
    clientRevenue: await byId("client", async (id) => (await read(clientDetail, { id }))!.revenue),
    jobMargins: await byId(
      "job",
      async (id) => calculateMargin((await read(jobDetail, { id }))!).margin,
    ),
  }).toMatchObject(expected);
});

test("the device then counts what the file held", async () => {
  expect(await read(recordCounts, null)).toEqual({
    client: 10,
    job: 40,
    quote: 20,
    invoice: 35,
    material: 6,
    expense: 80,
    jobPhoto: 3,
  });
});

test("its jobs' costs do not follow their materials", async () => {
  expect(new Set((await list("job")).map(({ costSource }) => costSource))).toEqual(new Set([null]));
});

test("the tax collected is that of its paid invoices", async () => {
  const expected = sumOf(
    (await list("invoice"))
      .filter(({ paidAt }) => paidAt?.startsWith("2026"))
      .map((invoice) => calculateTotals(invoice).tax),
  );
  expect(expected).toBeGreaterThan(0);
  expect((await read(periodReport, YEAR_2026)).taxCollected).toBe(expected);
});
