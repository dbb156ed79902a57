import { expect, test } from "vitest";

import type { InvoiceStatus } from "../../src/billing/records";
import { calculateBillingState } from "../../src/jobs/billing-state";
import { getNextStep } from "../../src/jobs/next-step";
import { stagesOf } from "../../src/jobs/stages";

const DEFAULTS = { isCancelled: false, isQuoteChanged: false, balance: 0 };
const bill = (status: InvoiceStatus) => ({ ...DEFAULTS, status, isDeposit: false, isFinal: true });
const deposit = (status: InvoiceStatus) => ({
  ...DEFAULTS,
  status,
  isDeposit: true,
  isFinal: false,
});

const quoteShare = (status: InvoiceStatus) => ({
  ...bill(status),
  isFinal: false,
  isQuoteShare: true,
});

test.each([
  ["pending", null, [], "writeQuote", "current ahead ahead ahead"],
  ["pending", "draft", [], "sendQuote", "current ahead ahead ahead"],
  ["pending", "sent", [], "recordAnswer", "current ahead ahead ahead"],
  ["pending", "declined", [], "reviseQuote", "current ahead ahead ahead"],
  ["pending", "accepted", [], "startWork", "done current ahead ahead"],
  ["pending", "sent", [deposit("paid")], "startWork", "done current ahead ahead"],
  ["pending", null, [bill("paid")], "completeJob", "skipped current done done"],
  ["inProgress", "declined", [], "completeJob", "skipped current ahead ahead"],
  ["completed", null, [], "createInvoice", "skipped done current ahead"],
  ["completed", "accepted", [deposit("paid")], "createInvoice", "done done current ahead"],
  ["completed", "accepted", [bill("draft")], "sendInvoice", "done done current ahead"],
  ["completed", "accepted", [bill("draft"), bill("overdue")], "markPaid", "done done done current"],
  ["completed", "accepted", [deposit("paid"), bill("paid")], undefined, "done done done done"],
  ["cancelled", "declined", [], undefined, "ahead ahead ahead ahead"],
  ["cancelled", null, [bill("draft")], undefined, "skipped ahead ahead ahead"],
  ["cancelled", null, [bill("sent")], "markPaid", "skipped ahead done current"],
] as const)("a %s job, quote %s, invoices %j: %s", (status, quoted, invoices, step, strip) => {
  const documents = { quote: quoted && { status: quoted }, invoices };
  const standing = {
    ...documents,
    job: { status, ...calculateBillingState({ status, isNoCharge: false }, documents) },
  };
  expect(getNextStep(standing)?.step).toBe(step);
  expect(stagesOf(standing).map(({ state }) => state)).toEqual(strip.split(" "));
});

test("a paid share of the quote starts the work, as a deposit does", () => {
  const standing = {
    job: { status: "pending" },
    quote: { status: "sent" },
    invoices: [quoteShare("paid")],
  };
  expect(getNextStep(standing)).toEqual({ step: "startWork" });
});

test("a step on an invoice names the first one that needs it", () => {
  const invoices = [deposit("paid"), bill("overdue"), bill("sent")];
  const next = getNextStep({ job: { status: "completed" }, quote: null, invoices });
  expect(next).toEqual({ step: "markPaid", invoice: invoices[1] });
});
