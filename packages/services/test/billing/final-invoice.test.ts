import type { Invoice } from "@panetally/contracts/billing/records";
import { calculateDocumentTotal } from "@panetally/contracts/billing/totals";
import { calculateJobMoney } from "@panetally/contracts/jobs/money";
import { getNextStep } from "@panetally/contracts/jobs/next-step";
import { describe, expect, test } from "vitest";

import { voidCreditNote } from "../../src/billing/credit-notes";
import { keepInvoiceLines, takeQuoteLines } from "../../src/billing/draft-invoices";
import { markInvoiceSent, revertInvoice } from "../../src/billing/invoice-transitions";
import { deleteInvoice, saveInvoice } from "../../src/billing/invoices";
import { deleteJob } from "../../src/jobs/delete-job";
import { createLines, openJobBilling } from "../lib/job-billing";
import { creditAmount, payBalance, refundAmount } from "../lib/payments";

/** A quote of 2,000.00 with an issued deposit of 600.00. */
async function openJobWithDeposit() {
  const billing = await openJobBilling();
  await billing.writeQuote(2000_00);
  return { ...billing, deposit: await billing.sendDeposit(600_00) };
}

describe("the total of a final invoice", () => {
  test("leaves out separate work", async () => {
    const { sendSeparate, sendFinal } = await openJobWithDeposit();
    await sendSeparate(200_00);
    expect(calculateDocumentTotal(await sendFinal())).toBe(1400_00);
  });

  test("takes off separate work that is ticked", async () => {
    const { sendSeparate, sendFinal } = await openJobWithDeposit();
    const { number } = await sendSeparate(200_00);
    expect(
      calculateDocumentTotal(await sendFinal({ deductionChoices: [{ number, isDeducted: true }] })),
    ).toBe(1200_00);
  });

  test("is the whole quote after a paid call-out", async () => {
    const { run, sendSeparate, writeQuote, sendFinal } = await openJobBilling();
    await run(payBalance(await sendSeparate(150_00)));
    await writeQuote(1000_00);
    expect(calculateDocumentTotal(await sendFinal())).toBe(1000_00);
  });

  test("has all of a tax that was added after the deposit", async () => {
    const { writeQuote, sendFinal } = await openJobWithDeposit();
    await writeQuote(2000_00, { taxPercent: 10_000 });
    expect(calculateDocumentTotal(await sendFinal())).toBe(1600_00);
  });
});

describe("a draft final invoice", () => {
  test.each([
    ["credited", (deposit: Invoice) => creditAmount(deposit, 100_00), 1500_00],
    [
      "edited",
      (deposit: Invoice) => saveInvoice({ ...deposit, lines: createLines(700_00) }),
      1300_00,
    ],
    ["deleted", (deposit: Invoice) => deleteInvoice(deposit), 2000_00],
    ["taken off the job", (deposit: Invoice) => saveInvoice({ ...deposit, jobId: null }), 2000_00],
  ])("follows a deposit that is %s", async (_change, changeDeposit, total) => {
    const { run, deposit, draftFinal, readInvoice } = await openJobWithDeposit();
    const final = await draftFinal();
    await run<unknown>(changeDeposit(deposit));
    expect(await readInvoice(final)).toMatchObject({ total });
  });

  test("takes off a deposit that is sent after it", async () => {
    const { run, draftDeposit, draftFinal, readInvoice } = await openJobWithDeposit();
    const second = await draftDeposit(400_00);
    const final = await draftFinal();
    await run(markInvoiceSent(second));
    expect(await readInvoice(final)).toMatchObject({ total: 1000_00 });
  });

  test("is to be reviewed after its quote is repriced", async () => {
    const { writeQuote, draftFinal, readJob } = await openJobBilling();
    await writeQuote(1000_00);
    await draftFinal();
    await writeQuote(800_00);
    expect(getNextStep(await readJob())?.step).toBe("reviewInvoice");
  });

  test.each([
    ["takes the new lines", takeQuoteLines, 200_00],
    ["keeps its lines", keepInvoiceLines, 1400_00],
  ])("%s on request", async (_choice, resolveChange, total) => {
    const { run, writeQuote, draftFinal, readInvoice } = await openJobWithDeposit();
    const final = await draftFinal();
    await writeQuote(800_00);
    await run(resolveChange(final));
    expect(await readInvoice(final)).toMatchObject({ total, isQuoteChanged: false });
  });
});

describe("an issued final invoice", () => {
  test.each([
    ["edited", saveInvoice],
    ["deleted", deleteInvoice],
  ])("keeps its deposit from being %s", async (_change, changeDeposit) => {
    const { run, deposit, sendFinal } = await openJobWithDeposit();
    const { number } = await sendFinal();
    await expect(run<unknown>(changeDeposit(deposit))).rejects.toMatchObject({
      reason: "deducted",
      number,
    });
  });

  test("still locks its deposit after the job is deleted", async () => {
    const { run, job, deposit, sendFinal } = await openJobWithDeposit();
    await sendFinal();
    await run(deleteJob({ id: job.id, returnMaterials: false }));
    await expect(run(deleteInvoice(deposit))).rejects.toMatchObject({ reason: "deducted" });
  });

  test("keeps its deduction through a credit on the deposit and an edit", async () => {
    const { run, deposit, sendFinal } = await openJobWithDeposit();
    const final = await sendFinal();
    await run(creditAmount(deposit, 100_00));
    expect(calculateDocumentTotal(await run(saveInvoice({ ...final, note: "PO 1" })))).toBe(
      1400_00,
    );
  });

  test("keeps a credit note that it allowed for from being voided", async () => {
    const { run, deposit, sendFinal } = await openJobWithDeposit();
    const creditNote = await run(creditAmount(deposit, 100_00));
    await sendFinal();
    await expect(run(voidCreditNote(creditNote))).rejects.toMatchObject({ reason: "deducted" });
  });

  test("is the job's only one", async () => {
    const { sendFinal, draftFinal } = await openJobWithDeposit();
    await sendFinal();
    await expect(draftFinal()).rejects.toMatchObject({ _tag: "FinalInvoiceExistsError" });
  });

  test("leaves its deposit to a new one once it is cancelled", async () => {
    const { run, sendFinal } = await openJobWithDeposit();
    await run(creditAmount(await sendFinal(), 1400_00));
    expect(calculateDocumentTotal(await sendFinal())).toBe(1400_00);
  });

  test("stays cancelled once its deposit has changed", async () => {
    const { run, deposit, sendFinal } = await openJobWithDeposit();
    const cancellation = await run(creditAmount(await sendFinal(), 1400_00));
    await run(deleteInvoice(deposit));
    await expect(run(voidCreditNote(cancellation))).rejects.toMatchObject({
      _tag: "StaleDeductionsError",
    });
  });
});

describe("deposits above the full price", () => {
  async function openReducedJob() {
    const billing = await openJobBilling();
    await billing.writeQuote(5000_00, { taxPercent: 10_000 });
    const deposit = await billing.run(payBalance(await billing.sendDeposit(1650_00)));
    await billing.writeQuote(1200_00, { taxPercent: 10_000 });
    return { ...billing, deposit };
  }

  test("show as to refund as soon as the quote is cut", async () => {
    const { readJob } = await openReducedJob();
    expect(calculateJobMoney(await readJob())).toMatchObject({
      price: 1320_00,
      toCome: 0,
      toRefund: 330_00,
    });
  });

  test("are credited when the final invoice is issued for 0", async () => {
    const { readJob, sendFinal } = await openReducedJob();
    await sendFinal();
    expect((await readJob()).invoices).toMatchObject([
      { balance: -330_00 },
      { total: 0, taxable: 0, status: "paid" },
    ]);
  });

  test("are credited on the latest deposits first", async () => {
    const { sendDeposit, sendFinal, readJob } = await openJobWithDeposit();
    await sendDeposit(400_00);
    await sendFinal({ lines: createLines(500_00) });
    expect((await readJob()).invoices.map(({ creditedAmount }) => creditedAmount)).toEqual([
      100_00, 400_00, 0,
    ]);
  });

  test("are no longer credited once the final invoice is reverted", async () => {
    const { run, deposit, readInvoice, sendFinal } = await openReducedJob();
    await run(revertInvoice(await sendFinal()));
    expect(await readInvoice(deposit)).toMatchObject({ creditedAmount: 0 });
  });

  test("stay credited through a revert if the excess was refunded", async () => {
    const { run, deposit, readInvoice, sendFinal } = await openReducedJob();
    const final = await sendFinal();
    await run(refundAmount(deposit, 330_00));
    await run(revertInvoice(final));
    expect(await readInvoice(deposit)).toMatchObject({ balance: 0 });
  });
});

test("a reverted final invoice no longer deducts a deposit that was cancelled meanwhile", async () => {
  const { run, deposit, sendFinal } = await openJobWithDeposit();
  const final = await sendFinal({ lines: createLines(600_00) });
  await run(creditAmount(deposit, 600_00));
  expect(calculateDocumentTotal(await run(revertInvoice(final)))).toBe(600_00);
});

test("a deposit that was never sent does not keep a paid job open", async () => {
  const { run, writeQuote, draftDeposit, sendFinal, completeJob, readJob } = await openJobBilling();
  await writeQuote(2000_00);
  await draftDeposit(600_00);
  await run(payBalance(await sendFinal()));
  await completeJob();
  expect(getNextStep(await readJob())).toBeNull();
});
