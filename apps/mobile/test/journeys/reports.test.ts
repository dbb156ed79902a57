import { getTaxFields } from "@panetally/contracts/tax/rates";
import { saveExpense } from "@panetally/services/expenses/expenses";
import { expect } from "vitest";

import { readSheets } from "../../../../packages/services/test/lib/exports";
import { payAmount } from "../../../../packages/services/test/lib/payments";
import type { App } from "../lib/app";
import { downloadFile } from "../lib/backup";
import { journey } from "../lib/journey";
import { seedRecords } from "../lib/seed";
import { fillAll, saveSheet } from "../lib/steps";

const IN_MARCH = { clock: "2026-03-10T12:00:00Z" };

journey(
  "this month's bar sums a client's two invoices, and she is top",
  IN_MARCH,
  async ({ app }) => {
    await seedRecords(app, async (seed) => {
      const ana = await seed.addClient({ name: "Ana Test" });
      const abel = await seed.addClient({ name: "Abel Roux" });
      await seed.addPaidInvoice(ana, 100_00);
      await seed.addPaidInvoice(ana, 250_50);
      await seed.addPaidInvoice(abel, 175_25, "2026-01-31");
      await seed.addPaidInvoice(abel, 900_00, "2025-11-30");
    });

    await app.open("/more/reports");
    await app.expectText("figure-total", "$1,425.75");
    await app.pick("field-year", "2026");
    await app.expectText("figure-monthRevenue", "$350.50");
    await app.expectText("figure-total", "$525.75");
    expect(await app.id("row").allTextContents()).toEqual(["Ana Test$350.50", "Abel Roux$175.25"]);

    const bar = (name?: string) => app.page.getByRole("radio", { name });
    const heightOf = async (name: string) =>
      (await bar(name).locator("rect").boundingBox())!.height;
    await expect.poll(() => bar().count()).toBe(12);
    expect(await heightOf("March: $350.50")).toBe(2 * (await heightOf("January: $175.25")));

    await app.tapElement(bar("January"));
    await app.expectText("figure-monthRevenue", "$175.25");
    await app.tap("action-nextMonth");
    await app.expectText("figure-monthRevenue", "$0.00");

    await app.pick("field-year", "2025");
    await app.expectText("figure-total", "$900.00");
    await app.expectText("figure-monthRevenue", "$900.00");
    await app.tap("row", "Abel Roux");
    await app.expectText("figure-clientRevenue", "$1,075.25");
    await app.back();
    await app.expectText("field-year", "2025");
  },
);

journey(
  "a year with nothing paid says so, and still counts its jobs",
  IN_MARCH,
  async ({ app }) => {
    await seedRecords(app, async (seed) => {
      const client = await seed.addClient();
      const job = await seed.addJob(client, { type: "slidingDoor" });
      await seed.addInvoice(client, { unitPrice: 100_00 }, { jobId: job.id });
    });
    await app.open("/more/reports");
    await app.sees("No paid invoices in this period");
    await app.sees("Sliding door");
    await app.expectText("figure-slidingDoor", "1");
  },
);

/** 1,000.00 with 20% tax, billed in December and half paid in March, and 100.00 with 20% spent in March. */
async function startOnReports(app: App) {
  await seedRecords(app, async (seed) => {
    const invoice = await seed.addInvoice(
      await seed.addClient(),
      { unitPrice: 1000_00 },
      { issueDate: "2025-12-20", ...getTaxFields([{ name: "VAT 20% & co", percent: 20_000 }]) },
    );
    await seed.run(payAmount(invoice, 600_00));
    await seed.run(
      saveExpense({
        ...(await seed.addExpense()),
        amount: 120_00,
        tax: 20_00,
      }),
    );
  });
  await app.open("/more/reports");
}

journey("a quarter's profit and tax follow the basis", IN_MARCH, async ({ app }) => {
  await startOnReports(app);
  await app.pick("field-year", "quarter");
  await app.expectText("figure-profit", "$400.00");
  await app.expectText("figure-taxDue", "$80.00");
  await app.pick("field-basis", "issue");
  await app.expectText("figure-sales", "$0.00");
  await app.sees("Before: $1,000.00");
  await app.tap("action-previousPeriod");
  await app.expectText("figure-taxDue", "$200.00");
});

journey("a figure opens its rows, and a row its record", IN_MARCH, async ({ app }) => {
  await startOnReports(app);
  await app.tap("figure-taxRate");
  await app.expectText("row", /INV-0001\$100.00.*Ana Test/);
  await app.back();
  await app.tap("figure-upTo90");
  await app.tap("row", "$600.00");
  await app.expectText("figure-balance", "$600.00");
});

journey("the tax year keeps its first day", IN_MARCH, async ({ app }) => {
  await startOnReports(app);
  await app.pick("field-year", "taxYear");
  await app.fill("field-taxYearStart", "2026-04-06");
  await saveSheet(app);
  await app.restart("/more/invoices");
  await app.pick("filter-period", "taxYear");
  await app.expectText("filter-period", "Apr 6, 2025 – Apr 5, 2026");
  await app.expectText("figure-invoiced", "$1,200.00");
  await app.tap("action-nextPeriod");
  await app.sees("Nothing matches");
});

journey("two dates must be in order", IN_MARCH, async ({ app }) => {
  await startOnReports(app);
  await app.pick("field-year", "custom");
  await fillAll(app, { from: "2026-03-10", to: "2026-03-09" });
  await app.tap("save");
  await app.expectText("error", "This cannot be before the first day.");
  await app.fill("field-to", "2026-03-10");
  await saveSheet(app);
  await app.expectText("field-year", "Mar 10, 2026");
  await app.expectText("figure-total", "$600.00");
});

journey("the export downloads as a workbook", IN_MARCH, async ({ app }) => {
  await startOnReports(app);
  await app.tap("action-export");
  const sheets = await readSheets((await downloadFile(app, "option-xlsx")).bytes);
  expect(sheets.Payments).toMatchObject([{ Net: 500, Tax: 100 }]);
});

journey("a top client's figure opens their payments in the period", IN_MARCH, async ({ app }) => {
  await startOnReports(app);
  await app.tap("figure-topClient");
  await app.sees("Revenue · Ana Test");
  await app.expectText("row", /INV-0001\$600.00/);
});
