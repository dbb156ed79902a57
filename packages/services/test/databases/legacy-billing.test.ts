import { getInvoicePricing } from "@panetally/contracts/billing/quote-pricing";
import type { Invoice } from "@panetally/contracts/billing/records";
import { calculateDocumentTotal, calculateNetTotals } from "@panetally/contracts/billing/totals";
import { isFinalInvoiceDue } from "@panetally/contracts/jobs/billing-state";
import { calculateMargin } from "@panetally/contracts/jobs/margin";
import type { JobStatus } from "@panetally/contracts/jobs/status";
import { sumOf } from "@panetally/contracts/numbers";
import { dashboardFigures } from "@panetally/persistence/queries/dashboard";
import { invoiceDetail } from "@panetally/persistence/queries/documents";
import { invoicesTotal } from "@panetally/persistence/queries/invoices";
import { jobDetail } from "@panetally/persistence/queries/job-detail";
import { jobList } from "@panetally/persistence/queries/jobs";
import { lineSuggestions } from "@panetally/persistence/queries/line-suggestions";
import { quoteList } from "@panetally/persistence/queries/quotes";
import { describe, expect, test } from "vitest";

import { aJob, aLine, anInvoice, aQuote } from "../../../persistence/test/lib/builders";
import { markInvoiceSent } from "../../src/billing/invoice-transitions";
import { saveInvoice } from "../../src/billing/invoices";
import { addClient, backUp, restoreOnNewDevice } from "../lib/backups";
import { zeroSector } from "../lib/damage";
import { startDevice } from "../lib/device";
import { YEAR_2026 } from "../lib/exports";
import { createLines } from "../lib/job-billing";
import { copyToVersion1Device, restoreAsFormat } from "../lib/legacy";
import { readFullReport } from "../lib/reports";

const PAID = { status: "paid", paidAt: "2026-03-10" } as const;
const createDeposit = (fields?: Partial<Invoice>) => ({
  ...PAID,
  isDeposit: true,
  lines: [aLine({ description: "Deposit", unitPrice: 600_00 })],
  ...fields,
});
const createBalance = (unitPrice: number, fields?: Partial<Invoice>) => ({
  ...PAID,
  lines: [aLine({ description: "Balance of quote QUOTE", unitPrice })],
  ...fields,
});
const createExtra = () => ({
  ...PAID,
  lines: [aLine({ description: "Extra", unitPrice: 200_00 })],
});

/** By title, jobs as version 1.0.0 billed them. Each has a quote of 2,000.00 plus 10%. */
const LEGACY_JOBS: Record<string, { status: JobStatus; invoices: Array<Partial<Invoice>> }> = {
  depositOnly: { status: "completed", invoices: [createDeposit()] },
  openWithExtra: { status: "inProgress", invoices: [createDeposit(), createExtra()] },
  completedWithExtra: { status: "completed", invoices: [createDeposit(), createExtra()] },
  finished: { status: "completed", invoices: [createDeposit(), createBalance(1400_00)] },
  finishedWithDiscount: {
    status: "completed",
    invoices: [createDeposit(), createBalance(1350_00)],
  },
  drafts: {
    status: "inProgress",
    invoices: [
      createDeposit({ status: "draft", paidAt: null }),
      createBalance(1400_00, { status: "draft", paidAt: null }),
    ],
  },
  staged: {
    status: "inProgress",
    invoices: [createDeposit(), createExtra(), createBalance(1200_00)],
  },
  halfBilled: { status: "inProgress", invoices: [{ ...PAID, lines: createLines(600_00) }] },
  mostlyBilled: { status: "completed", invoices: [{ ...PAID, lines: createLines(1200_00) }] },
  finishedWithExtra: {
    status: "completed",
    invoices: [{ ...PAID, lines: createLines(2000_00) }, createExtra()],
  },
  zero: {
    status: "pending",
    invoices: [{ status: "overdue", lines: [aLine({ description: "Survey", unitPrice: 0 })] }],
  },
};

const source = await startDevice();
const { id: clientId } = await addClient(source);
for (const [title, { status, invoices }] of Object.entries(LEGACY_JOBS)) {
  const { put } = source.records;
  const { id: jobId } = await put("job", aJob({ clientId, title, status, estimatedCost: 500_00 }));
  const { number } = await put(
    "quote",
    aQuote({ jobId, status: "accepted", taxPercent: 10_000, lines: createLines(2000_00) }),
  );
  for (const fields of invoices) {
    const lines = fields.lines!.map((line) => ({
      ...line,
      description: line.description.replace("QUOTE", number),
    }));
    await put("invoice", anInvoice({ clientId, jobId, taxPercent: 10_000, ...fields, lines }));
  }
}
const EXPECTED_REVENUE = 13_365_00;

describe.each([
  ["a version 1 database", () => copyToVersion1Device(source).restart()],
  ["a format 1 backup", () => restoreAsFormat(source, 1)],
  ["a format 2 backup", () => restoreAsFormat(source, 2)],
])("from %s", async (_source, openDevice) => {
  const device = await openDevice();
  const { read } = device.database;
  const readJob = async (title: string) =>
    (await read(jobDetail, (await device.records.list("job", { title }))[0]!))!;
  const payments = await device.records.list("payment");
  const figures = await read(dashboardFigures, { today: "2026-03-10" });
  const report = await readFullReport(read, YEAR_2026);
  const completedJobs = await Promise.all(
    (await device.records.list("job", { status: "completed" })).map(({ title }) => readJob(title)),
  );
  const uninvoicedJobs = await read(jobList, {
    followUp: "notInvoiced",
    today: "2026-03-10",
    limit: 10,
    offset: 0,
  });

  test("each paid invoice has one payment on its paid day", async () => {
    const paidInvoices = await source.records.list("invoice", { status: "paid" });
    expect(payments).toMatchObject(
      paidInvoices.map((invoice) => ({
        invoiceId: invoice.id,
        paidAt: invoice.paidAt,
        amount: calculateDocumentTotal(invoice),
      })),
    );
  });

  test("the tax in each payment is reported", () => {
    expect(report.taxRates).toEqual([
      { rate: { name: null, percent: 10_000 }, base: 12_150_00, tax: 1215_00 },
    ]);
  });

  test("the completed jobs' profit is reported", () => {
    const profit = sumOf(completedJobs.map((detail) => calculateMargin(detail).profit));
    expect(report.profitByType).toEqual([{ type: "window", count: 6, profit }]);
  });

  test("revenue and the amount owed read as before", () => {
    expect(figures).toMatchObject({ revenueThisMonth: EXPECTED_REVENUE, owed: 0 });
  });

  test("only completed jobs with most of their quote unbilled are not invoiced", () => {
    expect(uninvoicedJobs).toMatchObject([
      { title: "completedWithExtra" },
      { title: "depositOnly" },
    ]);
  });

  test.each(["finished", "finishedWithDiscount", "staged"])(
    "the job %s has its final invoice",
    async (title) => {
      expect(isFinalInvoiceDue(await readJob(title))).toBe(false);
    },
  );

  test.each(["depositOnly", "openWithExtra", "completedWithExtra", "halfBilled"])(
    "the job %s is finished with the rest of its quote",
    async (title) => {
      const { job, quote } = await readJob(title);
      const input = {
        ...anInvoice({ clientId, jobId: job.id, isFinal: true }),
        ...getInvoicePricing(quote!),
        id: null,
      };
      expect(calculateNetTotals(await device.run(saveInvoice(input)))).toMatchObject({
        taxable: 1400_00,
        tax: 140_00,
      });
    },
  );

  test("a draft balance does not take its deposit off twice", async () => {
    await device.run(markInvoiceSent((await readJob("drafts")).invoices[0]!));
    expect((await readJob("drafts")).invoices).toMatchObject([
      { total: 660_00 },
      { total: 1540_00 },
    ]);
  });

  test("a later extra is not the final invoice", async () => {
    expect((await readJob("finishedWithExtra")).invoices).toMatchObject([
      { isFinal: true },
      { isFinal: false },
    ]);
  });

  test("an issued balance locks its deposit", async () => {
    const [deposit, balance] = (await readJob("finished")).invoices;
    expect(await read(invoiceDetail, deposit!)).toMatchObject({ deductedBy: balance!.number });
  });

  test("an overdue invoice for 0 is paid", async () => {
    expect((await readJob("zero")).invoices).toMatchObject([{ status: "paid" }]);
  });

  test("a balance line is not suggested", async () => {
    expect(await read(lineSuggestions, { search: "balance" })).toEqual([]);
  });

  test("a quote is found by its number", async () => {
    expect(await read(quoteList, { search: "doc-", limit: 20, offset: 0 })).toHaveLength(11);
  });
});

test.each([
  "clients",
  "jobs",
  "quotes",
  "quote_lines",
  "invoices_by_payment",
  "invoices_by_job",
  "invoices_by_due_date",
])("a version 1 database with damage in %s keeps its revenue through a salvage", async (name) => {
  const device = copyToVersion1Device(source);
  const { database } = await device.databaseFiles.connect(device.databaseName);
  zeroSector(
    device,
    database.prepare("SELECT pgoffset FROM dbstat WHERE name = ?").pluck().get(name) as number,
  );
  const { zip } = await backUp(await device.restart(), { confirmSalvage: async () => true });
  const restored = await restoreOnNewDevice(zip);
  expect(await restored.database.read(invoicesTotal, { paidMonth: "2026-03" })).toBe(
    EXPECTED_REVENUE,
  );
});
