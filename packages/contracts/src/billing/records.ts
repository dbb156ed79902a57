import * as Schema from "effect/Schema";

import { Day } from "../day-schemas";
import { withKind, type NumberKind } from "../field-kinds";
import { ClientId, InvoiceId, JobId, LineId, QuoteId } from "../ids";
import { Money, Percent, PositiveQuantity, THOUSANDTHS_KIND } from "../number-schemas";
import { HUNDRED_PERCENT } from "../numbers";
import { Business, Party } from "../settings/records";
import { MAX_UNIT, Sizes } from "../stock/records";
import { Note, optionalText, requiredText } from "../text";
import { rule } from "../validation";

export const MAX_LINES = 500;
const MAX_DESCRIPTION = 1000;

export const DISCOUNT_TYPES = ["none", "percent", "fixed"] as const;
export type DiscountType = (typeof DISCOUNT_TYPES)[number];

const DISCOUNT_KINDS: Readonly<Record<DiscountType, NumberKind>> = {
  none: { kind: "integer" },
  percent: THOUSANDTHS_KIND,
  fixed: { kind: "money" },
};

export const INVOICE_STATUSES = ["draft", "sent", "paid", "overdue"] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export const QUOTE_STATUSES = ["draft", "sent", "accepted", "declined"] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

export const Line = Schema.Struct({
  id: LineId,
  description: requiredText(MAX_DESCRIPTION),
  quantity: PositiveQuantity,
  unit: optionalText(MAX_UNIT),
  unitPrice: Money,
  sizes: Schema.NullOr(Sizes),
});
export type Line = typeof Line.Type;

export const withinLineLimit = rule<ReadonlyArray<unknown>>(
  "tooMany",
  (lines) => lines.length <= MAX_LINES,
  { limit: MAX_LINES },
);

/** What a quote and an invoice share. */
export const PricedDocument = Schema.Struct({
  number: requiredText(60),
  issueDate: Day,
  discountType: Schema.Literals(DISCOUNT_TYPES),
  discountValue: withKind(Money, {
    kind: "variant",
    discriminator: "discountType",
    cases: DISCOUNT_KINDS,
  }),
  taxPercent: Percent,
  note: Note,
  lines: Schema.Array(Line).check(withinLineLimit),
});
export type PricedDocument = typeof PricedDocument.Type;

export const discountInRange = rule<Pick<PricedDocument, "discountType" | "discountValue">>(
  "atMost",
  ({ discountType, discountValue }) =>
    discountType !== "percent" || discountValue <= HUNDRED_PERCENT,
  { limit: 100, at: "discountValue" },
);

export const dueAfterIssue = rule<{ readonly issueDate: Day; readonly dueDate: Day }>(
  "beforeIssueDate",
  ({ issueDate, dueDate }) => dueDate >= issueDate,
  { at: "dueDate" },
);

export const validAfterIssue = rule<{ readonly issueDate: Day; readonly validUntil: Day }>(
  "beforeIssueDate",
  ({ issueDate, validUntil }) => validUntil >= issueDate,
  { at: "validUntil" },
);

export const Invoice = Schema.Struct({
  id: InvoiceId,
  ...PricedDocument.fields,
  clientId: ClientId,
  jobId: Schema.NullOr(JobId),
  dueDate: Day,
  status: Schema.Literals(INVOICE_STATUSES),
  isDeposit: Schema.Boolean,
  paidAt: Schema.NullOr(Day),
  lastPaidAt: Schema.NullOr(Day),
  issuedBy: Schema.NullOr(Business),
  issuedTo: Schema.NullOr(Party),
}).check(
  discountInRange,
  dueAfterIssue,
  rule("required", ({ status, paidAt }) => status !== "paid" || paidAt !== null, { at: "paidAt" }),
  rule("invalid", ({ status, paidAt }) => status === "paid" || paidAt === null, { at: "paidAt" }),
);
export type Invoice = typeof Invoice.Type;

export const Quote = Schema.Struct({
  id: QuoteId,
  ...PricedDocument.fields,
  jobId: JobId,
  validUntil: Day,
  status: Schema.Literals(QUOTE_STATUSES),
}).check(discountInRange, validAfterIssue);
export type Quote = typeof Quote.Type;
