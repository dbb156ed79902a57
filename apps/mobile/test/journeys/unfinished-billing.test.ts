import type { App } from "../lib/app";
import { journey } from "../lib/journey";
import { startOnJob, startOnQuote } from "../lib/seeded-starts";
import { fillAll, fillLines, markPaid, saveInvoice, saveQuote, saveSheet } from "../lib/steps";

/** Ends on the quote, which comes to $330.00, and returns the job's path. */
async function startOnTaxedQuote(app: App) {
  const line = { quantity: 3000, unitPrice: 100_00 };
  const quote = await startOnQuote(app, line, { taxPercent: 10_000 });
  return quote.replace("/quote", "");
}

journey("an unsent invoice stays in sight until it is paid", async ({ app }) => {
  await startOnTaxedQuote(app);
  await app.navigate("/more/invoices/new");
  await app.tap("field-jobId");
  await app.tapElement(app.page.getByRole("radio", { name: /Kitchen window/ }));
  await app.expectText("figure-total", "$330.00");
  await fillAll(app, { quantity: "1" });
  await saveInvoice(app);

  await app.navigate("/dashboard");
  await app.expectText("figure-draftCount", "1");
  await app.tap("figure-draftCount");
  await app.tap("row", "INV-0001");
  await markPaid(app);
  await app.open("/more/invoices?status=paidThisMonth");
  await app.expectText("figure-revenueThisMonth", "$110.00");
});

journey("a job that was closed with no charge can still be invoiced", async ({ app }) => {
  await startOnJob(app, { status: "completed" });
  await app.tap("action-noCharge");
  await app.tap("uninvoiced", "Closed with no further invoice");
  await app.expectText("action-next", "Create invoice");
});

journey(
  "a quote that ran out is revised from today",
  { clock: "2026-06-10T12:00Z" },
  async ({ app }) => {
    await startOnJob(app);
    await app.tap("action-next", "Write quote");
    await fillLines(app, [["Pane", "3", "100"]]);
    await fillAll(app, { issueDate: "2026-03-01" });
    await saveQuote(app);
    await app.sees("Mar 31, 2026");
    await app.tap("action-edit");
    await fillAll(app, { unitPrice: "120" });
    await saveQuote(app);
    await app.sees("Jul 10, 2026");
  },
);

journey(
  "a priced line is not removed, nor its page reloaded, without a question",
  async ({ app }) => {
    await app.open("/more/invoices/new");
    await fillAll(app, { unitPrice: "80" });
    await app.tap("action-removeLine");
    await app.sees("Remove “Line 1”?");
    await app.tap("cancel");

    const asked = app.page.waitForEvent("dialog");
    await app.page.evaluate(() => void setTimeout(() => location.reload()));
    await (await asked).dismiss();
    await app.expectText("figure-total", "$80.00");
  },
);

journey("a second deposit starts within what is left of the quote", async ({ app }) => {
  const job = await startOnTaxedQuote(app);
  await app.tap("action-askDeposit");
  await fillAll(app, { percent: "60" });
  await saveSheet(app);
  await saveInvoice(app);
  await app.navigate(job);
  await app.tap("action-askDeposit");
  await app.sees("Already invoiced: $198.00");
  await app.expectText("figure-deposit", "$66.00");
});
