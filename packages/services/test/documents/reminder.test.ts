import { expect, test } from "vitest";

import { createInvoiceReminder } from "../../src/documents/client-messages";
import { HOSTILE_NAME, sources, withInvoice } from "../lib/document-sources";

test("a reminder gives the number, the amount, the due date and today's way to pay", () => {
  const issuedBy = { ...sources.settings.business, paymentInstructions: "A closed account" };
  expect(createInvoiceReminder(withInvoice({ status: "overdue", issuedBy }))).toEqual({
    title: "Reminder: invoice INV-0007",
    text: [
      "Hello Maya Okafor,",
      "This is a reminder that invoice INV-0007 for £324.00 was due on 29 Mar 2026.",
      "How to pay:\nSort code 00-00-00\nAccount 12345678",
      "Thank you,\nHarbour Glass & Aluminium",
    ].join("\n\n"),
  });
});

test("details that the business has not given leave no gap", () => {
  const business = { ...sources.settings.business, name: null, paymentInstructions: null };
  const { text } = createInvoiceReminder({
    ...sources,
    settings: { ...sources.settings, business },
  });
  expect(text).toMatch(/is due on 29 Mar 2026\.\n\nThank you\.$/);
});

test("it is in the client's language, with the name exactly as typed", () => {
  const client = { ...sources.client, name: HOSTILE_NAME, documentLanguage: "ja" } as const;
  const { text } = createInvoiceReminder({ ...sources, client });
  expect(text).toContain(HOSTILE_NAME);
  expect(text).toContain("2026年3月29日");
});

test("a reminder addresses a company as its invoice does", () => {
  const client = {
    ...sources.client,
    name: "山田工務店",
    documentLanguage: "ja",
    isCompany: true,
  } as const;
  expect(createInvoiceReminder({ ...sources, client }).text).toMatch(/^山田工務店 御中/);
});
