import * as Schema from "effect/Schema";
import * as Struct from "effect/Struct";

import { Day } from "../day-schemas";
import { ClientId, InvoiceId, JobId, QuoteId } from "../ids";
import {
  discountInRange,
  dueAfterIssue,
  Line,
  PricedDocument,
  validAfterIssue,
  withinLineLimit,
} from "./records";

/** A line gets its id when it is saved, so one copied from a quote never shares the quote's. */
export const LineInput = Schema.Struct(Struct.omit(Line.fields, ["id"]));
export type LineInput = typeof LineInput.Type;

/** What the one editor takes, for a quote or an invoice. */
export const DocumentInput = Schema.Struct({
  ...Struct.omit(PricedDocument.fields, ["number"]),
  lines: Schema.Array(LineInput).check(withinLineLimit),
});
export type DocumentInput = typeof DocumentInput.Type;

/** A job has at most one quote, so the job says which quote this is. */
export const QuoteInput = Schema.Struct({
  jobId: JobId,
  ...DocumentInput.fields,
  validUntil: Day,
}).check(discountInRange, validAfterIssue);
export type QuoteInput = typeof QuoteInput.Type;

export const QuoteRef = Schema.Struct({ id: QuoteId });
export type QuoteRef = typeof QuoteRef.Type;

export const QuoteStatusInput = Schema.Struct({
  id: QuoteId,
  status: Schema.Literals(["sent", "accepted", "declined"]),
});
export type QuoteStatusInput = typeof QuoteStatusInput.Type;

export const InvoiceInput = Schema.Struct({
  id: Schema.NullOr(InvoiceId),
  clientId: ClientId,
  jobId: Schema.NullOr(JobId),
  ...DocumentInput.fields,
  dueDate: Day,
  isDeposit: Schema.Boolean,
}).check(discountInRange, dueAfterIssue);
export type InvoiceInput = typeof InvoiceInput.Type;

export const InvoiceRef = Schema.Struct({ id: InvoiceId });
export type InvoiceRef = typeof InvoiceRef.Type;

export const PaymentInput = Schema.Struct({ id: InvoiceId, paidAt: Day });
export type PaymentInput = typeof PaymentInput.Type;
