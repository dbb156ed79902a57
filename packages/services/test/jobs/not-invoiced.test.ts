import { calculateJobMoney } from "@panetally/contracts/jobs/money";
import { getNextStep } from "@panetally/contracts/jobs/next-step";
import { jobList } from "@panetally/persistence/queries/jobs";
import { expect, test } from "vitest";

import { deleteInvoice } from "../../src/billing/invoices";
import { setQuoteStatus } from "../../src/billing/quotes";
import { setJobNoCharge } from "../../src/jobs/set-job-status";
import { openJobBilling } from "../lib/job-billing";
import { creditAmount, payBalance } from "../lib/payments";

type Billing = Awaited<ReturnType<typeof openJobBilling>>;
type Scenario = readonly [
  title: string,
  expectedCount: number,
  prepare: (billing: Billing) => Promise<unknown>,
];

const SCENARIOS: Scenario[] = [
  ["no invoice", 1, async () => {}],
  [
    "a paid call-out",
    1,
    async ({ run, sendSeparate }) => run(payBalance(await sendSeparate(150_00))),
  ],
  ["an unpaid deposit", 1, ({ sendDeposit }) => sendDeposit(300_00)],
  [
    "a cancelled final invoice",
    1,
    async ({ run, sendFinal }) => run(creditAmount(await sendFinal(), 1000_00)),
  ],
  [
    "a deleted final invoice",
    1,
    async ({ run, sendFinal }) => run(deleteInvoice(await sendFinal())),
  ],
  ["a draft final invoice", 0, ({ draftFinal }) => draftFinal()],
  [
    "a written-off final invoice",
    0,
    async ({ run, sendFinal }) =>
      run(creditAmount(await sendFinal(), 1000_00, { reason: "writeOff" })),
  ],
  ["no charge", 0, ({ run, job }) => run(setJobNoCharge({ id: job.id, isNoCharge: true }))],
  [
    "a repair after the quote was declined",
    0,
    async ({ run, readJob, sendSeparate }) => {
      await sendSeparate(150_00);
      await run(setQuoteStatus({ id: (await readJob()).quote!.id, status: "declined" }));
    },
  ],
];

test.each(SCENARIOS)(
  "a completed, quoted job with %s counts %i as not invoiced",
  async (_title, notInvoicedCount, prepare) => {
    const billing = await openJobBilling();
    await billing.writeQuote(1000_00);
    await billing.completeJob();
    await prepare(billing);
    expect(await billing.readDashboard()).toMatchObject({ notInvoicedCount });
    expect(
      await billing.read(jobList, {
        followUp: "notInvoiced",
        today: "2026-03-10",
        limit: 10,
        offset: 0,
      }),
    ).toHaveLength(notInvoicedCount);
  },
);

test("a job whose final invoice had 50 off is done once it is paid", async () => {
  const { run, writeQuote, completeJob, sendFinal, readJob } = await openJobBilling();
  await writeQuote(1000_00);
  await completeJob();
  await run(payBalance(await sendFinal({ discountType: "fixed", discountValue: 50_00 })));
  expect(getNextStep(await readJob())).toBeNull();
  expect(calculateJobMoney(await readJob())).toMatchObject({ price: 950_00, toCome: 0 });
});
