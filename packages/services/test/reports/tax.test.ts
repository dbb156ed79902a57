import { getMonthPeriod, type ReportBasis } from "@panetally/contracts/reports/periods";
import { getTaxFields } from "@panetally/contracts/tax/rates";
import { profitReport } from "@panetally/persistence/queries/profit-report";
import { expect, test } from "vitest";

import { voidCreditNote } from "../../src/billing/credit-notes";
import { updateBusiness } from "../../src/settings/update-business";
import type { SqliteBooks } from "../lib/books";
import { createLines, openJobBilling } from "../lib/job-billing";
import { creditAmount, payAmount, payBalance } from "../lib/payments";

const readMonth = ({ read }: SqliteBooks, month: string, basis: ReportBasis) =>
  read(profitReport, { ...getMonthPeriod(month), basis });

test("a tax in parts is collected under each part", async () => {
  const billing = await openJobBilling();
  const taxParts = [
    { name: "CGST", percent: 9000 },
    { name: "SGST", percent: 9000 },
  ];
  await billing.sendSeparate(1000_00, getTaxFields(taxParts));
  expect((await readMonth(billing, "2026-03", "issue")).taxRates).toEqual(
    taxParts.map((rate) => ({ rate, base: 1000_00, tax: 90_00 })),
  );
});

test("a typed percent counts under the business's name for its tax", async () => {
  const billing = await openJobBilling();
  const { business } = (await billing.list("settings"))[0]!;
  const rate = { name: "VAT", percent: 20_000 };
  await billing.run(updateBusiness({ ...business, taxName: "VAT" }));
  await billing.sendSeparate(100_00, { taxPercent: 20_000 });
  await billing.sendSeparate(100_00, getTaxFields([rate]));
  expect((await readMonth(billing, "2026-03", "issue")).taxRates).toEqual([
    { rate, base: 200_00, tax: 40_00 },
  ]);
});

test.each([
  ["payment", [0, 83_33]],
  ["issue", [200_00, -20_00]],
] as const)(
  "by %s, a later part payment and credit note give the taxes %j",
  async (basis, expected) => {
    const billing = await openJobBilling();
    const invoice = await billing.sendSeparate(1000_00, { taxPercent: 20_000 });
    billing.setClock("2026-04-02T12:00");
    await billing.run(payAmount(invoice, 500_00, "2026-04-01"));
    await billing.run(creditAmount(invoice, 120_00, { issueDate: "2026-04-01" }));
    const reports = [
      await readMonth(billing, "2026-03", basis),
      await readMonth(billing, "2026-04", basis),
    ];
    expect(reports.map(({ taxCollected }) => taxCollected)).toEqual(expected);
  },
);

test("an invoice for 0 counts on its issue day", async () => {
  const billing = await openJobBilling();
  await billing.writeQuote(1200_00);
  await billing.run(payBalance(await billing.sendDeposit(1200_00)));
  await billing.sendFinal({
    lines: createLines(1000_00),
    taxPercent: 20_000,
    issueDate: "2026-04-01",
    dueDate: "2026-04-01",
  });
  expect(await readMonth(billing, "2026-04", "payment")).toMatchObject({
    sales: { current: -200_00 },
    taxCollected: 200_00,
  });
});

test("both bases agree after the first of two credit notes is voided", async () => {
  const billing = await openJobBilling();
  const invoice = await billing.sendSeparate(100_00, { taxPercent: 10_000 });
  const firstNote = await billing.run(creditAmount(invoice, 36_67));
  await billing.run(creditAmount(invoice, 36_67));
  await billing.run(voidCreditNote(firstNote));
  await billing.run(payBalance(invoice));
  expect(await readMonth(billing, "2026-03", "payment")).toEqual(
    await readMonth(billing, "2026-03", "issue"),
  );
});
