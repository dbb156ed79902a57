import { expect, test } from "vitest";

import { canSignWork } from "../../src/jobs/billing-state";

const DRAFT = {
  status: "draft",
  isDeposit: false,
  isFinal: false,
  isCancelled: false,
  isQuoteShare: false,
} as const;
const SENT = { ...DRAFT, status: "sent" } as const;

test.each([
  ["no invoice", "inProgress", [], true],
  ["one draft", "completed", [DRAFT], true],
  ["a draft and a cancelled invoice", "completed", [DRAFT, { ...SENT, isCancelled: true }], true],
  ["two drafts", "inProgress", [DRAFT, DRAFT], false],
  ["an issued invoice", "inProgress", [SENT], false],
  ["one draft", "cancelled", [DRAFT], false],
] as const)(
  "whether a job with no quote and %s can be signed for while %s",
  (_name, status, invoices, expected) => {
    expect(canSignWork({ job: { status, needsInvoice: false }, quote: null, invoices })).toBe(
      expected,
    );
  },
);
