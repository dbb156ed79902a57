import { anId } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import { createInvoiceReminder, createQuoteReminder } from "../../src/documents/client-messages";
import {
  createCreditNoteView,
  createReceiptView,
  createStatementView,
} from "../../src/documents/ledger-views";
import type { Labelled } from "../../src/documents/page-view";
import { createClientLocalizer } from "../../src/documents/sources";
import { createInvoiceView, createQuoteView } from "../../src/documents/view";
import { documentLine, ledgerSources, sources, withInvoice } from "../lib/document-sources";

const localizer = createClientLocalizer(sources);
const formatRows = (rows: ReadonlyArray<Labelled>) =>
  rows.map(({ label, note, value }) => [label, note, value].filter(Boolean).join(" | "));

test("a final invoice shows the full price by rate, each deposit, and what is still owed", () => {
  const { breakdown, total, afterTotal } = createInvoiceView(ledgerSources, localizer);
  expect(formatRows([...breakdown, total, ...afterTotal])).toEqual([
    "Subtotal | £1,200.00",
    "VAT (20%) | on £1,000.00 | £200.00",
    "VAT (5%) | on £200.00 | £10.00",
    "Total tax | £210.00",
    "Full price | £1,410.00",
    "Less INV-0006 of 1 Mar 2026 | £500.00 + £100.00 tax | -£600.00",
    "Total | £810.00",
    "Of which VAT (20%) | on £500.00 | £100.00",
    "Of which VAT (5%) | on £200.00 | £10.00",
    "Credit notes | -£81.00",
    "Paid so far | -£405.00",
    "Balance | £324.00",
  ]);
});

test("a part-paid invoice asks for its balance", () => {
  expect(createInvoiceView(ledgerSources, localizer).headline).toMatchObject({
    label: "Amount due",
    value: "£324.00",
  });
});

test("the reminder of a part-paid invoice asks for its balance", () => {
  expect(createInvoiceReminder(ledgerSources).text).toContain(
    "£324.00 is still to be paid on invoice INV-0007",
  );
});

test("prices that include tax are split under the subtotal", () => {
  const { breakdown, total } = createInvoiceView(
    withInvoice({ pricesIncludeTax: true, discountType: "none" }),
    localizer,
  );
  expect(formatRows([...breakdown, total])).toEqual([
    "Subtotal with tax | £300.00",
    "Before tax | £250.00",
    "VAT (20%) | £50.00",
    "Total | £300.00",
  ]);
});

test("a receipt has the tax in its payment, and the balance just after it", () => {
  const { breakdown, total, afterTotal } = createReceiptView(ledgerSources, localizer);
  expect(formatRows([breakdown.at(-1)!, total, ...afterTotal])).toEqual([
    "Total tax | £55.00",
    "Amount received | £405.00",
    "Balance | £405.00",
  ]);
});

test("the receipt for an invoice's second payment has a number of its own", () => {
  const { ledger, payment: first } = ledgerSources;
  const payment = { ...first, id: anId(), paidAt: "2030-01-01" };
  const sources = { ...ledgerSources, payment, ledger: { ...ledger, payments: [first, payment] } };
  expect(createReceiptView(sources, localizer).number).toBe("INV-0007/2");
});

test("a credit note has its share of the tax", () => {
  const { breakdown, total } = createCreditNoteView(ledgerSources, localizer);
  expect(formatRows([breakdown.at(-1)!, total])).toEqual([
    "Total tax | £11.00",
    "Amount credited | £81.00",
  ]);
});

test("a statement brings earlier rows forward, and runs on to the balance", () => {
  const { table } = createStatementView({ ...ledgerSources, fromDay: "2026-03-16" }, localizer);
  expect(table.rows.map(({ text, figures }) => [text, figures.at(-1)])).toEqual([
    ["Balance brought forward", "£810.00"],
    ["Payment", "£405.00"],
    ["Credit note CN-0001", "£324.00"],
  ]);
});

test("a quote lists an option that is not chosen apart, outside its total", () => {
  const lines = [
    ...sources.quote.lines,
    documentLine({ description: "Coating", option: "offered" }),
  ];
  expect(
    createQuoteView({ ...sources, quote: { ...sources.quote, lines } }, localizer),
  ).toMatchObject({
    options: [{ description: "Coating", amount: "£270.00" }],
    total: { value: "£324.00" },
  });
});

test.each([
  ["2026-04-14", true],
  ["2026-04-15", false],
])("on %s, a quote's reminder says that the price holds: %s", (today, expected) => {
  expect(
    createQuoteReminder(sources, today).text.includes("The price holds until 14 Apr 2026."),
  ).toBe(expected);
});
