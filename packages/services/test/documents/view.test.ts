import type { Invoice } from "@panetally/contracts/billing/records";
import { expect, test } from "vitest";

import type { Labelled } from "../../src/documents/page-view";
import { createClientLocalizer } from "../../src/documents/sources";
import { createInvoiceView, createQuoteView } from "../../src/documents/view";
import { sources, withInvoice } from "../lib/document-sources";

const localizer = createClientLocalizer(sources);
const createView = (changes: Partial<Invoice> = {}) =>
  createInvoiceView(withInvoice(changes), localizer);
const read = (rows: ReadonlyArray<Labelled>) => rows.map(({ label, value }) => `${label} ${value}`);

test("lines carry their sizes and units, and add up step by step to the total", () => {
  const { lines, breakdown, total } = createView();
  expect(lines).toMatchObject([
    {
      sizes: [{ details: ["1200 × 900 mm × 2"] }],
      quantity: "2.16\u00A0m²",
      unitPrice: "£125.00",
      amount: "£270.00",
    },
    { sizes: [], quantity: "3\u00A0tubes", unitPrice: "£10.00", amount: "£30.00" },
  ]);
  expect(read([...breakdown, total])).toEqual([
    "Subtotal £300.00",
    "Discount (10%) -£30.00",
    "After discount £270.00",
    "VAT (20%) £54.00",
    "Total £324.00",
  ]);
});

test("steps that change nothing are left out", () => {
  expect(createView({ discountType: "none", taxPercent: 0 }).breakdown).toEqual([]);
  const fixed = createView({ discountType: "fixed", discountValue: 500, taxPercent: 0 });
  expect(read(fixed.breakdown)).toEqual(["Subtotal £300.00", "Discount -£5.00"]);
});

test("frozen details are shown in place of the current ones", () => {
  const view = createView({
    issuedTo: { ...sources.client, address: "1 Old Road", phone: null, taxNumber: "77" },
    issuedBy: {
      ...sources.settings.business,
      name: "Harbour Glass",
      taxName: null,
      paymentInstructions: null,
    },
  });
  expect(view.to.details).toEqual(["1 Old Road", "Tax no. 77"]);
  expect(view.from.name).toBe("Harbour Glass");
  expect(read(view.breakdown)).toContain("Tax (20%) £54.00");
  expect(view.remarks.map(({ key }) => key)).toEqual(["note"]);
});

test("a business that was not frozen is shown as it is now", () => {
  const view = createView({ issuedTo: { ...sources.client, name: "Maya Bell" } });
  expect([view.from.name, view.to.name]).toEqual(["Harbour Glass & Aluminium", "Maya Bell"]);
});

test.each([
  ["ja", "山田", "山田 様"],
  ["ja", "㈱山田工務店", "㈱山田工務店 御中"],
  ["ko", "주식회사 한빛", "주식회사 한빛 귀중"],
] as const)("in %s, %s is addressed as %s", (documentLanguage, name, addressed) => {
  const theirs = { ...sources, client: { ...sources.client, name, documentLanguage } };
  expect(createInvoiceView(theirs, createClientLocalizer(theirs)).to.name).toBe(addressed);
});

test("a paid invoice says when, and asks for nothing", () => {
  expect(createView().headline.label).toBe("Amount due");
  const paid = createView({
    status: "paid",
    paidAt: "2026-03-20",
    paidAmount: 324_00,
    isDeposit: true,
  });
  expect(paid).toMatchObject({
    title: "Deposit invoice",
    headline: { label: "Paid in full", value: "£324.00" },
  });
  expect(read(paid.facts)).toEqual([
    "Issue date 15 Mar 2026",
    "Due date 29 Mar 2026",
    "Paid on 20 Mar 2026",
  ]);
});

test("a quote says how long it is valid", () => {
  const view = createQuoteView(sources, localizer);
  expect(view.name).toBe("Quote QUO-0003");
  expect(read(view.facts)).toEqual(["Issue date 15 Mar 2026", "Valid until 14 Apr 2026"]);
});
