import { monthOf } from "@panetally/contracts/days";
import { calculateBalance } from "@panetally/contracts/payments/ledger";
import { summarizeGroups } from "@panetally/contracts/tax/groups";
import { clientDetail } from "@panetally/persistence/queries/clients";
import { invoiceDetail } from "@panetally/persistence/queries/documents";
import { invoiceList, invoicesTotal } from "@panetally/persistence/queries/invoices";
import { aClient } from "@panetally/persistence/test/builders";
import { describe, expect, test } from "vitest";

import { parseCasePricing } from "../../../contracts/test/lib/case-pricing";
import { markInvoiceSent, revertInvoice } from "../../src/billing/invoice-transitions";
import { deleteInvoice, saveInvoice } from "../../src/billing/invoices";
import {
  deletePayment,
  recordClientPayment,
  recordPayment,
  updatePayment,
} from "../../src/billing/payments";
import { refreshOverdue } from "../../src/billing/refresh-overdue";
import cases from "../cases/payments.json";
import { createLines, openJobBilling } from "../lib/job-billing";
import { creditAmount, payAmount, payBalance, refundAmount } from "../lib/payments";
import { expectAllOrNothing } from "../lib/suites";

test.each(cases)("$why", async ({ invoice: priced, entries, expect: expected }) => {
  const { run, read, setClock, sendSeparate } = await openJobBilling();
  setClock("2027-04-01T12:00");
  const sent = await sendSeparate(0, parseCasePricing(priced));
  for (const { day, kind, amount } of entries) {
    if (kind === "credit") await run(creditAmount(sent, amount, { issueDate: day }));
    else await run((kind === "refund" ? refundAmount : payAmount)(sent, amount, day));
  }

  const { invoice, ledger } = (await read(invoiceDetail, sent))!;
  const revenueByMonth: Record<string, number> = {};
  const taxReceivedByMonth: Record<string, number> = {};
  for (const month of entries.map(({ day }) => monthOf(day))) {
    const receivedGroups = ledger.payments
      .filter(({ paidAt }) => monthOf(paidAt) === month)
      .flatMap(({ groups }) => groups);
    revenueByMonth[month] = await read(invoicesTotal, { paidMonth: month });
    taxReceivedByMonth[month] = summarizeGroups(receivedGroups).tax;
  }
  const taxCredited = summarizeGroups(ledger.creditNotes.flatMap(({ groups }) => groups)).tax;
  expect({
    balance: calculateBalance(invoice),
    paidAt: invoice.paidAt,
    revenueByMonth,
    taxReceivedByMonth,
    taxCredited,
  }).toEqual(expected);
});

/** An invoice of 100.00, of which 40.00 is paid. */
async function openPartPaidInvoice() {
  const billing = await openJobBilling();
  const invoice = await billing.run(payAmount(await billing.sendSeparate(100_00), 40_00));
  const [payment] = await billing.list("payment");
  return { ...billing, invoice, payment: payment! };
}

describe("a part-paid invoice", () => {
  test("is split between revenue and owed on the Dashboard", async () => {
    const { readDashboard } = await openPartPaidInvoice();
    expect(await readDashboard()).toMatchObject({ revenueThisMonth: 40_00, owed: 60_00 });
  });

  test("is split between revenue and owed on its client", async () => {
    const { read, client } = await openPartPaidInvoice();
    expect(await read(clientDetail, client)).toMatchObject({ revenue: 40_00, owed: 60_00 });
  });

  test("is listed in its month with what was paid", async () => {
    const { read } = await openPartPaidInvoice();
    expect(await read(invoiceList, { paidMonth: "2026-03", limit: 10, offset: 0 })).toMatchObject([
      { monthRevenue: 40_00 },
    ]);
  });

  test("is paid once its payment is edited to the total", async () => {
    const { run, payment } = await openPartPaidInvoice();
    expect(await run(updatePayment({ ...payment, amount: 100_00 }))).toMatchObject({
      status: "paid",
    });
  });

  test("is owed in full once its payment is deleted", async () => {
    const { run, payment } = await openPartPaidInvoice();
    expect(calculateBalance(await run(deletePayment(payment)))).toBe(100_00);
  });

  test("cannot be deleted", async () => {
    const { run, invoice } = await openPartPaidInvoice();
    await expect(run(deleteInvoice(invoice))).rejects.toMatchObject({ reason: "hasEntries" });
  });

  test("cannot move to another client", async () => {
    const { run, put, invoice } = await openPartPaidInvoice();
    const { id: clientId } = await put("client", aClient());
    await expect(run(saveInvoice({ ...invoice, clientId, jobId: null }))).rejects.toMatchObject({
      reason: "hasEntries",
    });
  });

  test("refunds no more than was paid", async () => {
    const { run, invoice } = await openPartPaidInvoice();
    await expect(run(refundAmount(invoice, 40_01))).rejects.toMatchObject({
      validationIssues: [{ path: "amount", limit: 40_00 }],
    });
  });

  test("keeps a payment that a refund depends on", async () => {
    const { run, invoice, payment } = await openPartPaidInvoice();
    await run(refundAmount(invoice, 10_00));
    await expect(run(deletePayment(payment))).rejects.toMatchObject({ _tag: "ExcessRefundError" });
  });

  test("is credited no further than its total", async () => {
    const { run, invoice } = await openPartPaidInvoice();
    await run(creditAmount(invoice, 30_00));
    await expect(run(creditAmount(invoice, 70_01))).rejects.toMatchObject({
      validationIssues: [{ path: "amount", limit: 70_00 }],
    });
  });

  test("is to be refunded, and not owed, once it is cancelled", async () => {
    const { run, invoice, readDashboard } = await openPartPaidInvoice();
    await run(creditAmount(invoice, 100_00, { reason: "cancellation" }));
    expect(await readDashboard()).toMatchObject({ owed: 0, refundCount: 1 });
  });
});

describe("a revert", () => {
  test("removes only the latest payment, and remembers its method", async () => {
    const { run, invoice } = await openPartPaidInvoice();
    await run(
      recordPayment({
        invoiceId: invoice.id,
        amount: 60_00,
        paidAt: "2026-03-10",
        method: "cheque",
        note: null,
      }),
    );
    expect(await run(revertInvoice(invoice))).toMatchObject({
      status: "sent",
      paidAmount: 40_00,
      lastPaymentMethod: "cheque",
    });
  });

  test("voids a write-off, which keeps its number", async () => {
    const { run, list, invoice } = await openPartPaidInvoice();
    await run(creditAmount(invoice, 60_00, { reason: "writeOff" }));
    await run(revertInvoice(invoice));
    await run(creditAmount(invoice, 1_00));
    expect(await list("creditNote")).toMatchObject([
      { number: "CN-0001", isVoid: true },
      { number: "CN-0002" },
    ]);
  });

  test("makes an invoice for 0 a draft", async () => {
    const { run, sendSeparate } = await openJobBilling();
    expect(await run(revertInvoice(await sendSeparate(0)))).toMatchObject({
      status: "draft",
      paidAt: null,
    });
  });
});

test("an invoice for 0 is paid when it is sent, and stays so", async () => {
  const { run, setClock, sendSeparate, readInvoice } = await openJobBilling();
  const invoice = await sendSeparate(0);
  setClock("2026-06-01T12:00");
  await run(refreshOverdue());
  expect(await readInvoice(invoice)).toMatchObject({ status: "paid", paidAt: "2026-03-10" });
});

test.each([
  [150_00, [0, 50_00, 100_00]],
  [320_00, [0, 0, -20_00]],
])(
  "a client's payment of %i goes to the oldest invoices, and leaves %j",
  async (amount, expected) => {
    const { run, client, sendSeparate, readJob } = await openJobBilling();
    for (const issueDate of ["2026-02-01", "2026-01-01", "2026-03-01"])
      await sendSeparate(100_00, { issueDate });
    await run(
      recordClientPayment({
        clientId: client.id,
        amount,
        paidAt: "2026-03-10",
        method: "cash",
        note: null,
      }),
    );
    expect((await readJob()).invoices.map(({ balance }) => balance)).toEqual(expected);
  },
);

test("each write of a ledger changes nothing when one of its statements fails", async () => {
  const billing = await openJobBilling();
  await billing.writeQuote(1000_00);
  const deposit = await billing.sendDeposit(600_00);
  const final = await billing.draftFinal({ lines: createLines(500_00) });
  for (const action of [
    payBalance(deposit),
    markInvoiceSent(final),
    revertInvoice(final),
    creditAmount(deposit, 1_00),
    refundAmount(deposit, 1_00),
  ]) {
    await expectAllOrNothing<unknown>(billing, action);
  }
});
