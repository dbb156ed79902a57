import { expect } from "vitest";

import { journey } from "../lib/journey";
import { seedRecords } from "../lib/seed";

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
