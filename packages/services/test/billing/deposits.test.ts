import {
  calculateDepositAmount,
  calculateQuoteRemainder,
} from "@panetally/contracts/billing/deposits";
import { calculateNetTotals } from "@panetally/contracts/billing/totals";
import { lineSuggestions } from "@panetally/persistence/queries/line-suggestions";
import { aLine } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import { formatCaseSummary, parseCasePricing } from "../../../contracts/test/lib/case-pricing";
import { checkInvoiceSendable, markInvoiceSent } from "../../src/billing/invoice-transitions";
import cases from "../cases/deposits.json";
import { openJobBilling } from "../lib/job-billing";

test.each(cases)("$why", async ({ quote: quoted, deposits, finalInvoice, expect: expected }) => {
  const { writeQuote, sendDeposit, sendFinal, readJob } = await openJobBilling();
  const quote = await writeQuote(0, parseCasePricing(quoted));
  for (const { percent, amount } of deposits as Array<{ percent?: number; amount?: number }>) {
    const remainder = calculateQuoteRemainder(quote, (await readJob()).invoices);
    await sendDeposit(amount ?? calculateDepositAmount(quote, percent! * 1000, remainder));
  }
  await sendFinal(parseCasePricing(finalInvoice));
  const summaries = (await readJob()).invoices.map((invoice) =>
    formatCaseSummary(calculateNetTotals(invoice)),
  );
  expect(summaries).toMatchObject([...expected.deposits, expected.finalInvoice]);
});

test("a second half is capped at the cent that is left", async () => {
  const quote = await (await openJobBilling()).writeQuote(100_01);
  expect(calculateDepositAmount(quote, 50_000, 50_00)).toBe(50_00);
});

test("a deposit above what is left of the quote is refused", async () => {
  const { writeQuote, draftDeposit } = await openJobBilling();
  await writeQuote(1000_00);
  await draftDeposit(600_00);
  await expect(draftDeposit(400_01)).rejects.toMatchObject({
    _tag: "DepositLimitError",
    remainder: 400_00,
  });
});

test("a draft deposit cannot be sent once the quote has fallen below it", async () => {
  const { writeQuote, draftDeposit, run } = await openJobBilling();
  await writeQuote(1000_00);
  const deposit = await draftDeposit(600_00);
  await writeQuote(500_00);
  await expect(run(checkInvoiceSendable(deposit))).rejects.toMatchObject({
    _tag: "DepositLimitError",
  });
});

test("a job with a final invoice takes no new deposit", async () => {
  const { writeQuote, draftDeposit, draftFinal } = await openJobBilling();
  await writeQuote(1000_00);
  await draftFinal();
  await expect(draftDeposit(100_00)).rejects.toMatchObject({ _tag: "FinalInvoiceExistsError" });
});

test("a draft deposit cannot be sent after the final invoice", async () => {
  const { writeQuote, draftDeposit, sendFinal, run } = await openJobBilling();
  await writeQuote(1000_00);
  const deposit = await draftDeposit(100_00);
  await sendFinal();
  await expect(run(markInvoiceSent(deposit))).rejects.toMatchObject({
    _tag: "FinalInvoiceExistsError",
  });
});

test("a deposit's line is not suggested", async () => {
  const { writeQuote, sendDeposit, read } = await openJobBilling();
  await writeQuote(0, { lines: [aLine({ description: "Delivery" })] });
  await sendDeposit(30_00);
  expect(await read(lineSuggestions, { search: "de" })).toMatchObject([
    { description: "Delivery" },
  ]);
});

test.each([
  [true, 100_00],
  [false, 144_00],
])(
  "a price of 120 with pricesIncludeTax %s is suggested as %i on the other basis",
  async (pricesIncludeTax, unitPrice) => {
    const { writeQuote, read } = await openJobBilling();
    await writeQuote(120_00, { taxPercent: 20_000, pricesIncludeTax });
    expect(
      await read(lineSuggestions, { search: "glass", pricesIncludeTax: !pricesIncludeTax }),
    ).toMatchObject([{ unitPrice }]);
  },
);
