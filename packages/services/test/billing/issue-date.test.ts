import { expect, test } from "vitest";

import { keepInvoiceDate } from "../../src/billing/draft-invoices";
import { markInvoiceSent } from "../../src/billing/invoice-transitions";
import { setQuoteStatus } from "../../src/billing/quotes";
import { openJobBilling } from "../lib/job-billing";
import { payBalance } from "../lib/payments";

async function openOldDraft(isIssueDateFixed = false) {
  const billing = await openJobBilling();
  const draft = await billing.run(
    billing.newInvoice({ issueDate: "2027-01-09", dueDate: "2027-01-23", isIssueDateFixed }),
  );
  billing.setClock("2027-02-03T12:00");
  return { ...billing, draft };
}

test("a draft of 9 January goes out on 3 February on the same terms", async () => {
  const { run, draft } = await openOldDraft();
  expect(await run(markInvoiceSent(draft))).toMatchObject({
    issueDate: "2027-02-03",
    dueDate: "2027-02-17",
    status: "sent",
  });
});

test("a date that the user set stays", async () => {
  const { run, draft } = await openOldDraft(true);
  expect(await run(markInvoiceSent(draft))).toMatchObject({
    issueDate: "2027-01-09",
    status: "overdue",
  });
});

test("a date that the user says to keep stays", async () => {
  const { run, draft } = await openOldDraft();
  await run(keepInvoiceDate(draft));
  expect(await run(markInvoiceSent(draft))).toMatchObject({ issueDate: "2027-01-09" });
});

test("a draft that was paid on an earlier day is dated that day", async () => {
  const { run, draft } = await openOldDraft();
  expect(await run(payBalance(draft, "2027-01-20"))).toMatchObject({ issueDate: "2027-01-20" });
});

test("an old draft quote goes out valid for its full term", async () => {
  const { run, writeQuote } = await openOldDraft();
  const { id } = await writeQuote(100_00, { isIssueDateFixed: false });
  expect(await run(setQuoteStatus({ id, status: "sent" }))).toMatchObject({
    issueDate: "2027-02-03",
    validUntil: "2027-03-05",
  });
});
