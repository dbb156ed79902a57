import type { Invoice } from "@panetally/contracts/billing/records";
import type { JobStatus } from "@panetally/contracts/jobs/status";
import { JOB_STAGES, type JobStage } from "@panetally/contracts/jobs/summary";
import { clientDetail } from "@panetally/persistence/queries/clients";
import { jobList } from "@panetally/persistence/queries/jobs";
import { expect, test } from "vitest";

import type { Action } from "../../src/action";
import { deleteInvoice, saveInvoice } from "../../src/billing/invoices";
import { setQuoteStatus } from "../../src/billing/quotes";
import { saveJob } from "../../src/jobs/save-job";
import { setJobNoCharge, setJobStatus } from "../../src/jobs/set-job-status";
import { placeOrder } from "../../src/orders/order-status";
import { saveOrder } from "../../src/orders/orders";
import { updateCurrency } from "../../src/settings/update-settings";
import { openJobBilling } from "../lib/job-billing";
import { payAmount, payBalance } from "../lib/payments";

type Billing = Awaited<ReturnType<typeof openJobBilling>>;
type BillingStep = (billing: Billing) => Promise<unknown>;

const DAY = "2026-03-10";
const draftQuote: BillingStep = ({ writeQuote }) => writeQuote(1000_00);
const answerQuote =
  (status: "sent" | "accepted" | "declined"): BillingStep =>
  async ({ run, writeQuote }) =>
    run(setQuoteStatus({ id: (await writeQuote(1000_00)).id, status }));
const acceptQuote = answerQuote("accepted");
const scheduleJob: BillingStep = ({ run, job }) => run(saveJob({ ...job, scheduledDate: DAY }));
const setStatus =
  (status: JobStatus): BillingStep =>
  ({ run, job }) =>
    run(setJobStatus({ id: job.id, status }));
const completeJob = setStatus("completed");
const payDeposit: BillingStep = async ({ run, sendDeposit }) =>
  run(payBalance(await sendDeposit(300_00), DAY));
const payFinal =
  (amount: number): BillingStep =>
  async ({ run, sendFinal }) =>
    run(payAmount(await sendFinal(), amount, DAY));
const sendCallOut: BillingStep = ({ sendSeparate }) => sendSeparate(50_00);

const orderSealant: BillingStep = async ({ run, job }) => {
  const stock = [
    {
      materialId: null,
      name: "Sealant",
      unit: "tube",
      quantity: 1000,
      unitCost: null,
      receivedQuantity: 0,
    },
  ];
  const { id } = await run(
    saveOrder({
      id: null,
      jobId: job.id,
      supplierId: null,
      newSupplierName: null,
      note: null,
      glass: [],
      stock,
    }),
  );
  return run(placeOrder({ id, supplierId: null, expectedDay: DAY }));
};

const CASES: ReadonlyArray<
  readonly [string, ReadonlyArray<BillingStep>, JobStage, price: number, unbilled: number]
> = [
  ["nothing", [], "notQuoted", 0, 0],
  ["a date alone", [scheduleJob], "scheduled", 0, 0],
  ["a draft quote", [draftQuote], "quoteDraft", 1000_00, 0],
  ["a sent quote", [answerQuote("sent")], "quoteSent", 1000_00, 0],
  [
    "a sent quote and an unpaid call-out",
    [answerQuote("sent"), sendCallOut],
    "quoteSent",
    1050_00,
    0,
  ],
  ["a declined quote", [answerQuote("declined")], "declined", 1000_00, 0],
  ["an accepted quote", [acceptQuote], "accepted", 1000_00, 1000_00],
  ["an accepted quote and a date", [acceptQuote, scheduleJob], "scheduled", 1000_00, 1000_00],
  [
    "an invoice paid in advance",
    [async ({ run, sendSeparate }) => run(payBalance(await sendSeparate(50_00), DAY))],
    "paid",
    50_00,
    0,
  ],
  [
    "a sent deposit",
    [acceptQuote, ({ sendDeposit }) => sendDeposit(300_00)],
    "depositDue",
    1000_00,
    700_00,
  ],
  ["a paid deposit", [acceptQuote, payDeposit], "depositPaid", 1000_00, 700_00],
  [
    "a paid deposit on a sent quote",
    [answerQuote("sent"), payDeposit],
    "depositPaid",
    1000_00,
    700_00,
  ],
  ["an awaited order", [acceptQuote, payDeposit, orderSealant], "waitingForGlass", 1000_00, 700_00],
  [
    "an awaited order and a declined quote",
    [answerQuote("declined"), orderSealant],
    "declined",
    1000_00,
    0,
  ],
  [
    "an awaited order and work done",
    [acceptQuote, orderSealant, completeJob],
    "toInvoice",
    1000_00,
    1000_00,
  ],
  ["work begun", [acceptQuote, payDeposit, setStatus("inProgress")], "inProgress", 1000_00, 700_00],
  ["work done", [acceptQuote, payDeposit, completeJob], "toInvoice", 1000_00, 700_00],
  [
    "a draft final invoice",
    [acceptQuote, completeJob, ({ draftFinal }) => draftFinal()],
    "invoiceDraft",
    1000_00,
    1000_00,
  ],
  [
    "a sent final invoice",
    [acceptQuote, payDeposit, completeJob, ({ sendFinal }) => sendFinal()],
    "invoiced",
    1000_00,
    0,
  ],
  ["a part payment", [acceptQuote, completeJob, payFinal(400_00)], "partPaid", 1000_00, 0],
  ["an overpayment", [acceptQuote, completeJob, payFinal(1200_00)], "toRefund", 1000_00, 0],
  ["a full payment", [acceptQuote, completeJob, payFinal(1000_00)], "paid", 1000_00, 0],
  [
    "no charge",
    [
      acceptQuote,
      completeJob,
      ({ run, job }) => run(setJobNoCharge({ id: job.id, isNoCharge: true })),
    ],
    "closed",
    0,
    0,
  ],
  ["a cancellation", [acceptQuote, setStatus("cancelled")], "cancelled", 0, 0],
  [
    "a cancellation and an unpaid call-out",
    [sendCallOut, setStatus("cancelled")],
    "invoiced",
    50_00,
    0,
  ],
];

async function readSummary({ read, job }: Billing) {
  const [row] = await read(jobList, { today: DAY, limit: 1, offset: 0 });
  const { unbilled } = (await read(clientDetail, { id: job.clientId }))!;
  return { stage: row!.stage, price: row!.price, unbilled };
}

test.each(CASES)("a job with %s", async (_name, steps, stage, price, unbilled) => {
  const billing = await openJobBilling();
  for (const step of steps) await step(billing);
  expect(await readSummary(billing)).toEqual({ stage, price, unbilled });
});

test("the cases cover every stage", () => {
  expect(new Set(CASES.map(([, , stage]) => stage))).toEqual(new Set(JOB_STAGES));
});

test.each<[string, (invoice: Invoice) => Action<unknown>]>([
  ["deleted", (invoice) => deleteInvoice(invoice)],
  ["unlinked", (invoice) => saveInvoice({ ...invoice, jobId: null })],
])("an invoice that is %s leaves its job's value", async (_name, createAction) => {
  const billing = await openJobBilling();
  await billing.run(createAction(await billing.sendSeparate(50_00)));
  expect(await readSummary(billing)).toEqual({ stage: "notQuoted", price: 0, unbilled: 0 });
});

test("a job's value follows a change of the currency's decimals", async () => {
  const billing = await openJobBilling();
  await acceptQuote(billing);
  await billing.run(
    updateCurrency({ currencySymbol: "¥", currencyCode: null, currencyDecimals: 0 }),
  );
  expect(await readSummary(billing)).toMatchObject({ price: 1000, unbilled: 1000 });
});

test("an accepted job without a date is followed up even when it is invoiced in advance", async () => {
  const billing = await openJobBilling();
  await acceptQuote(billing);
  await billing.sendFinal();
  expect(await billing.readDashboard()).toMatchObject({ unscheduledCount: 1 });
});
