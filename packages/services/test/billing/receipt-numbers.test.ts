import { expect, test } from "vitest";

import { revertInvoice } from "../../src/billing/invoice-transitions";
import { deletePayment } from "../../src/billing/payments";
import { loadReceiptPage } from "../../src/documents/load-printable";
import { updateCurrency } from "../../src/settings/update-settings";
import { openJobBilling } from "../lib/job-billing";
import { payAmount } from "../lib/payments";

/** An invoice of 90.00, paid in three parts that are recorded in the order of `paidDays`. */
async function openPaidInvoice(paidDays = ["2027-03-01", "2027-03-02", "2027-03-03"]) {
  const { run, list, setClock, sendSeparate } = await openJobBilling();
  setClock("2027-04-01T12:00");
  const invoice = await sendSeparate(90_00);
  for (const paidAt of paidDays) await run(payAmount(invoice, 30_00, paidAt));

  async function listReceiptSuffixes() {
    const suffixes = [];
    for (const { id } of await list("payment")) {
      const { html } = await run(loadReceiptPage(id));
      suffixes.push(new RegExp(`${invoice.number}(/\\d+)`).exec(html)?.[1] ?? "");
    }
    return suffixes;
  }
  return { run, invoice, payments: await list("payment"), listReceiptSuffixes };
}

test.each([
  { deletedIndexes: [], expected: ["", "/2", "/3"] },
  { deletedIndexes: [0], expected: ["/2", "/3"] },
  { deletedIndexes: [1], expected: ["", "/3"] },
  { deletedIndexes: [0, 1], expected: ["/3"] },
  { deletedIndexes: [1, 0], expected: ["/3"] },
])(
  "deleting payments $deletedIndexes renumbers no receipt",
  async ({ deletedIndexes, expected }) => {
    const { run, payments, listReceiptSuffixes } = await openPaidInvoice();
    for (const index of deletedIndexes) await run(deletePayment(payments[index]!));
    expect(await listReceiptSuffixes()).toEqual(expected);
  },
);

test("a payment after a deletion continues from the highest number", async () => {
  const { run, invoice, payments, listReceiptSuffixes } = await openPaidInvoice();
  await run(deletePayment(payments[0]!));
  await run(payAmount(invoice, 30_00, "2027-03-04"));
  expect(await listReceiptSuffixes()).toEqual(["/2", "/3", "/4"]);
});

test("reverting the latest payment keeps the number of a back-dated one", async () => {
  const { run, invoice, listReceiptSuffixes } = await openPaidInvoice([
    "2027-03-01",
    "2027-03-09",
    "2027-03-03",
  ]);
  await run(revertInvoice(invoice));
  expect(await listReceiptSuffixes()).toEqual(["", "/3"]);
});

test("a change of the currency's decimals keeps the number of a back-dated payment", async () => {
  const { run, listReceiptSuffixes } = await openPaidInvoice([
    "2027-03-01",
    "2027-03-09",
    "2027-03-03",
  ]);
  await run(updateCurrency({ currencySymbol: "$", currencyCode: "USD", currencyDecimals: 3 }));
  expect(await listReceiptSuffixes()).toEqual(["", "/2", "/3"]);
});
