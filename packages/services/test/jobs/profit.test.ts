import { calculateMargin } from "@panetally/contracts/jobs/margin";
import { expect, test } from "vitest";

import { anExpense } from "../../../persistence/test/lib/builders";
import { setQuoteStatus } from "../../src/billing/quotes";
import { saveJob } from "../../src/jobs/save-job";
import { setJobStatus } from "../../src/jobs/set-job-status";
import { updateCurrency } from "../../src/settings/update-settings";
import { openJobBilling } from "../lib/job-billing";
import { payAmount, payBalance } from "../lib/payments";

async function openCostedJob(estimatedCost: number) {
  const billing = await openJobBilling();
  await billing.run(saveJob({ ...billing.job, estimatedCost }));
  return { ...billing, readMargin: async () => calculateMargin(await billing.readJob()) };
}

test("1,000 plus 20% tax on a job that cost 1,100 is a loss of 100", async () => {
  const { run, sendSeparate, readMargin } = await openCostedJob(1100_00);
  await run(payBalance(await sendSeparate(1000_00, { taxPercent: 20_000 })));
  expect(await readMargin()).toMatchObject({ margin: 100_00, profit: -100_00, isFinal: true });
});

test("the tax in a linked expense is no cost", async () => {
  const { put, list, job, readMargin } = await openCostedJob(0);
  const [category] = await list("expenseCategory");
  await put(
    "expense",
    anExpense({ categoryId: category!.id, jobId: job.id, amount: 120_00, tax: 20_00 }),
  );
  expect(await readMargin()).toMatchObject({ margin: -120_00, profit: -100_00 });
});

test("the expected profit is without tax, whatever has been paid so far", async () => {
  const { run, writeQuote, sendDeposit, readMargin } = await openCostedJob(400_00);
  await writeQuote(1000_00, { taxPercent: 20_000 });
  await run(payBalance(await sendDeposit(333_33)));
  expect((await readMargin()).expectedProfit).toBe(600_00);
});

test.each([
  ["pending", 100_00, 700_00],
  ["pending", 400_00, 600_00],
  ["completed", 100_00, 900_00],
] as const)(
  "with openings that cost 300, a %s job that has cost %i expects %i",
  async (status, cost, expected) => {
    const { run, job, writeQuote, readJob } = await openCostedJob(cost);
    await writeQuote(1000_00);
    await run(setJobStatus({ id: job.id, status }));
    expect(calculateMargin(await readJob(), 300_00).expectedProfit).toBe(expected);
  },
);

test("a declined quote gives no forecast", async () => {
  const { run, writeQuote, readMargin } = await openCostedJob(100_00);
  await run(setQuoteStatus({ id: (await writeQuote(1000_00)).id, status: "declined" }));
  expect((await readMargin()).expectedProfit).toBeNull();
});

test("a cancelled job has no forecast", async () => {
  const { run, job, writeQuote, readMargin } = await openCostedJob(100_00);
  await writeQuote(1000_00);
  await run(setJobStatus({ id: job.id, status: "cancelled" }));
  expect((await readMargin()).expectedProfit).toBeNull();
});

test("the tax in a part payment does not prevent a change to a currency without decimals", async () => {
  const { run, sendSeparate, list } = await openCostedJob(0);
  await run(payAmount(await sendSeparate(100_00, { taxPercent: 20_000 }), 50_00));
  await run(updateCurrency({ currencySymbol: "¥", currencyCode: null, currencyDecimals: 0 }));
  expect(await list("payment")).toMatchObject([{ amount: 50, groups: [{ base: 42, taxes: [8] }] }]);
});
