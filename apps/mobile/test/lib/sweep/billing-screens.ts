import { fillAll } from "../steps";
import type { Books } from "./large-books";
import type { Tour } from "./tour";

export async function inspectBilling(
  { app, see, visit, inspectOverlay, dismiss }: Tour,
  books: Books,
) {
  await visit("quoted-job", books.quotedJob);
  await inspectOverlay("answer", "action-next");
  await visit("quote", `${books.quotedJob}/quote`);
  await inspectOverlay("deposit", "action-askDeposit");
  await app.tap("action-signQuote");
  await app.id("signature-pad").waitFor();
  await see("signing");
  await app.tap("close");
  await inspectOverlay("preview", "action-preview");
  await inspectOverlay("cancel-job", "action-declineQuote");
  await see("quote-editor", "action-edit", "option-fixed");
  await see("open-line", "folded-line");
  await see("line-menu", "action-more");
  await inspectOverlay("line-product-sheet", "action-saveProduct");
  await see("product-picker", "action-more", "action-pickProduct");
  await dismiss();
  await see("line-tax", "action-more", "action-lineTax");
  await inspectOverlay("remove-line", "action-removeLine");
  await see("document-details", "action-moreDetails", "action-addField");
  await fillAll(app, { note: "Frosted" });
  await see("discard", "back");
  await app.tap("confirm");

  await app.navigate(books.busyJob);
  await see("new-invoice", "action-createInvoice");
  await inspectOverlay("materials-used", "action-addMaterialsUsed");
  await see("job-picker", "field-jobId");
  await see("job-sheet", "add");
  await dismiss();

  await visit("invoices", "/more/invoices");
  await see("invoice-filter", "filter-status");
  await visit("draft-invoice", books.invoice("draft"));
  await inspectOverlay("delete-invoice", "action-delete");
  await see("invoice-editor", "action-edit");
  await visit("overdue-invoice", books.invoice("overdue"));
  await see("mark-paid", "action-markPaid");
  await visit("paid-invoice", books.invoice("paid"));
  await inspectOverlay("revert", "action-revert");
}

export async function inspectPayments(
  { app, see, visit, inspectOverlay, dismiss }: Tour,
  { partPaidInvoice, creditedInvoice }: Books,
) {
  await visit("quotes", "/more/quotes");
  await visit("part-paid-invoice", `/more/invoices/${partPaidInvoice.id}`);
  await see("invoice-menu", "action-more");
  await inspectOverlay("cancel-invoice", "action-cancelInvoice");
  await app.tap("action-more");
  await inspectOverlay("refund", "action-refund");
  await app.tap("action-more");
  await inspectOverlay("credit-note", "action-creditNote");
  await app.tap("action-more");
  await inspectOverlay("write-off", "action-writeOff");
  await see("payment-menu", "payment");
  await inspectOverlay("delete-payment", "action-delete");
  await see("final-invoice-editor", "action-edit");
  await visit("part-paid-job", `/jobs/${partPaidInvoice.jobId}`);
  await visit("owing-client", `/clients/${partPaidInvoice.clientId}`);
  await inspectOverlay("client-payment", "action-recordPayment");
  await inspectOverlay("statement", "action-statement");
  await visit("credited-invoice", creditedInvoice);
  await see("void-credit-note", "credit-note", "action-void");
  await dismiss();
}
