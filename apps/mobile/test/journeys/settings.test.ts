import { journey } from "../lib/journey";
import { startOnInvoice } from "../lib/seeded-starts";
import { addClient, addInvoice, fillAll, saveSheet } from "../lib/steps";

journey("new invoices follow the settings", { clock: "2027-05-10T12:00:00Z" }, async ({ app }) => {
  await app.open("/more/settings");
  await app.expectText("version", /^Panetally \d+\.\d+\.\d+$/);
  await app.tap("open-business");
  await fillAll(app, { name: "Sample Glass", taxName: "GST", paymentInstructions: "Account 0000" });
  await app.tap("save");
  await app.tap("open-terms");
  await fillAll(app, { defaultTaxPercent: "12,5", paymentTermsDays: "30" });
  await saveSheet(app);
  await app.tap("open-numbering");
  await fillAll(app, { invoicePrefix: "SG/", nextInvoiceSeq: "41" });
  await saveSheet(app);

  await addClient(app, "Ana Test");
  await addInvoice(app, "200");
  await app.expectText("status", /SG\/0041/);
  await app.expectText("figure-dueDate", "Jun 9, 2027");
  await app.expectText("figure-total", "$225.00");
  for (const text of ["Sample Glass", "GST (12.5%)", "Account 0000"]) await app.sees(text);

  await app.navigate("/more/settings");
  await app.tap("open-numbering");
  await fillAll(app, { nextInvoiceSeq: "41" });
  await app.tap("save");
  await app.expectText("error", "This number has been used. The next free one is 42.");
});

journey("amounts keep their face value when the decimals change", async ({ app }) => {
  const invoice = await startOnInvoice(app, { unitPrice: 12_50 });
  await app.navigate("/more/settings");
  await app.tap("open-currency");
  await fillAll(app, { currencySymbol: "£" });
  await app.tap("option-0");
  await app.expectText("figure-example", "£12,500");
  await app.tap("save");
  await app.expectText("error", /“INV-0001” would lose digits/);
  await app.tap("option-3");
  await saveSheet(app);
  await app.restart(invoice);
  await app.expectText("figure-total", "£12.500");
});

journey(
  "the first-run prompt shows the region's currency",
  { locale: "en-IN" },
  async ({ app }) => {
    await app.open();
    await app.tap("open-currency", "₹12,500.00");
    await fillAll(app, { currencySymbol: "€" });
    await saveSheet(app);
    await app.expectText("figure-owed", "€0.00");
  },
);

journey("a tap beside a sheet closes it, after asking about what was typed", async ({ app }) => {
  const tapBeside = async () => {
    await app.waitForIdle();
    await app.page.mouse.click(195, 10);
  };
  await app.open("/more/settings");
  await app.tap("open-terms");
  await tapBeside();
  await app.doesNotSee("Days to pay");

  await app.tap("open-terms");
  await fillAll(app, { paymentTermsDays: "30" });
  await tapBeside();
  await app.tap("cancel", "Keep editing");
  await saveSheet(app);
  await app.sees("due in 30 days");
});
