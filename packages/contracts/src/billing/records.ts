import * as Schema from "effect/Schema";
import * as Struct from "effect/Struct";

import { Day } from "../day-schemas";
import { DocumentExtras } from "../documents/extras";
import { Signature } from "../documents/signature";
import { withKind, type NumberKind } from "../field-kinds";
import { ClientId, InvoiceId, JobId, LetterheadId, LineId, QuoteId, QuoteRevisionId } from "../ids";
import { Job } from "../jobs/records";
import { Money, Percent, PositiveQuantity, THOUSANDTHS_KIND, wholeNumber } from "../number-schemas";
import { HUNDRED_PERCENT } from "../numbers";
import { PAYMENT_METHODS } from "../payments/methods";
import { Business, Party } from "../settings/records";
import { MAX_UNIT, Sizes } from "../stock/records";
import { Tax, TaxGroup } from "../tax/records";
import { Note, optionalText, requiredText, Text } from "../text";
import { rule, withinCount } from "../validation";

export const MAX_LINES = 500;
const MAX_DESCRIPTION = 1000;
const MAX_CODE_LENGTH = 20;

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
  /** A product or tax code, such as an HSN code. */
  code: optionalText(MAX_CODE_LENGTH),
  quantity: PositiveQuantity,
  unit: optionalText(MAX_UNIT),
  unitPrice: Money,
  sizes: Schema.NullOr(Sizes),
  /** Null for the document's tax. */
  taxParts: Schema.NullOr(Tax),
  /** Null for a line that is not optional. */
  option: Schema.NullOr(Schema.Literals(["offered", "chosen"])),
});
export type Line = typeof Line.Type;

export const withinLineLimit = withinCount(MAX_LINES);

/** What a document printed when it was issued. Every field is null on a draft that never was. */
export const FrozenDetails = Schema.Struct({
  letterheadId: Schema.NullOr(LetterheadId),
  /** Null also while the business has no name. */
  issuedBy: Schema.NullOr(Business),
  issuedTo: Schema.NullOr(Party),
  /** Null also on a document from version 1.0.0, where the name decides. */
  isIssuedToCompany: Schema.NullOr(Schema.Boolean),
  issuedJob: Schema.NullOr(
    Schema.Struct({
      ...Struct.pick(Job.fields, ["title", "siteAddress", "signature"]),
      /** The job's client at the time. It is no reference, since that client may have been deleted. */
      clientId: Text,
    }),
  ),
});
export type FrozenDetails = typeof FrozenDetails.Type;

/** What a quote and an invoice share. */
export const PricedDocument = Schema.Struct({
  number: requiredText(60),
  issueDate: Day,
  /** Whether the user chose `issueDate`, so that sending the draft keeps it. */
  isIssueDateFixed: Schema.Boolean,
  discountType: Schema.Literals(DISCOUNT_TYPES),
  discountValue: withKind(Money, {
    kind: "variant",
    discriminator: "discountType",
    cases: DISCOUNT_KINDS,
  }),
  taxPercent: Percent,
  /** The named tax that `taxPercent` is the sum of, or null for a typed percent. */
  taxParts: Schema.NullOr(Tax),
  pricesIncludeTax: Schema.Boolean,
  note: Note,
  ...DocumentExtras.fields,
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

/** What a final invoice deducts for an earlier invoice of its job. */
export const Deduction = Schema.Struct({
  number: PricedDocument.fields.number,
  issueDate: Day,
  groups: Schema.Array(TaxGroup),
});
export type Deduction = typeof Deduction.Type;

export const notDepositAndFinal = rule<{ readonly isDeposit: boolean; readonly isFinal: boolean }>(
  "invalid",
  ({ isDeposit, isFinal }) => !(isDeposit && isFinal),
  { at: "isFinal" },
);

export const Invoice = Schema.Struct({
  id: InvoiceId,
  ...PricedDocument.fields,
  clientId: ClientId,
  jobId: Schema.NullOr(JobId),
  dueDate: Day,
  status: Schema.Literals(INVOICE_STATUSES),
  isDeposit: Schema.Boolean,
  /** An invoice that is neither a deposit nor final is separate work. */
  isFinal: Schema.Boolean,
  /** From version 1.0.0: its lines bill only a share of the quote. If it is final, it is already net of the other shares and the deposits. */
  isQuoteShare: Schema.Boolean,
  /** A draft final invoice whose quote was repriced after it was written. */
  isQuoteChanged: Schema.Boolean,
  deductions: Schema.Array(Deduction),
  /** Payments less refunds. `applyLedger` calculates this, the next four fields and `status`. */
  paidAmount: Money,
  creditedAmount: Money,
  /** The sum of the `groups` of its credit notes that are not void. */
  creditedGroups: Schema.Array(TaxGroup),
  isCancelled: Schema.Boolean,
  paidAt: Schema.NullOr(Day),
  /** The day and the method of the payment that was last reverted. */
  lastPaidAt: Schema.NullOr(Day),
  lastPaymentMethod: Schema.NullOr(Schema.Literals(PAYMENT_METHODS)),
  ...FrozenDetails.fields,
}).check(
  discountInRange,
  dueAfterIssue,
  notDepositAndFinal,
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
  revision: wholeNumber(1, Number.MAX_SAFE_INTEGER),
  signature: Schema.NullOr(Signature),
  ...FrozenDetails.fields,
}).check(discountInRange, validAfterIssue);
export type Quote = typeof Quote.Type;

/** A quote as it stood when a later revision replaced it. */
export const QuoteRevision = Schema.Struct({
  id: QuoteRevisionId,
  quoteId: QuoteId,
  number: Quote.fields.number,
  content: Schema.Struct(Struct.omit(Quote.fields, ["id", "jobId", "number"])),
});
export type QuoteRevision = typeof QuoteRevision.Type;
