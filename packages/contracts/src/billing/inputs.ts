import * as Schema from "effect/Schema";
import * as Struct from "effect/Struct";

import { Day } from "../day-schemas";
import { SignatureInput } from "../documents/signature";
import { ClientId, InvoiceId, JobId, LineId, QuoteId } from "../ids";
import { JobInput } from "../jobs/inputs";
import { Percent, PositiveMoney } from "../number-schemas";
import type { Money } from "../numbers";
import { rule, type InputSchema } from "../validation";
import {
  discountInRange,
  dueAfterIssue,
  Line,
  notDepositAndFinal,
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
  /** Replaces the details that an issued document has kept with today's. */
  takesCurrentDetails: Schema.optionalKey(Schema.Boolean),
});
export type DocumentInput = typeof DocumentInput.Type;

/** A job has at most one quote, so the job says which quote this is. */
export const QuoteInput = Schema.Struct({
  jobId: JobId,
  ...DocumentInput.fields,
  validUntil: Day,
  /** The openings that the editor had on its lines and no longer has. */
  removedOpeningIds: Schema.optionalKey(Schema.Array(Schema.String)),
}).check(discountInRange, validAfterIssue);
export type QuoteInput = typeof QuoteInput.Type;

export const QuoteRef = Schema.Struct({ id: QuoteId });
export type QuoteRef = typeof QuoteRef.Type;

export const QuoteStatusInput = Schema.Struct({
  id: QuoteId,
  status: Schema.Literals(["sent", "accepted", "declined"]),
  /** The optional lines that the client takes. Without it, the choice stays as it is. */
  chosenLineIds: Schema.optionalKey(Schema.Array(LineId)),
});
export type QuoteStatusInput = typeof QuoteStatusInput.Type;

export const QuoteSignatureInput = Schema.Struct({
  id: QuoteId,
  chosenLineIds: Schema.Array(LineId),
  signature: SignatureInput,
});
export type QuoteSignatureInput = typeof QuoteSignatureInput.Type;

/** Overrides whether a final invoice deducts the invoice with `number`. */
const DeductionChoice = Schema.Struct({ number: Schema.String, isDeducted: Schema.Boolean });
export type DeductionChoice = typeof DeductionChoice.Type;

export const InvoiceInput = Schema.Struct({
  id: Schema.NullOr(InvoiceId),
  clientId: ClientId,
  jobId: Schema.NullOr(JobId),
  ...DocumentInput.fields,
  dueDate: Day,
  isDeposit: Schema.Boolean,
  isFinal: Schema.Boolean,
  deductionChoices: Schema.optionalKey(Schema.Array(DeductionChoice)),
}).check(discountInRange, dueAfterIssue, notDepositAndFinal);
export type InvoiceInput = typeof InvoiceInput.Type;

export const InvoiceRef = Schema.Struct({ id: InvoiceId });
export type InvoiceRef = typeof InvoiceRef.Type;

export const QuoteCopyInput = Schema.Struct({ sourceQuoteId: QuoteId, job: JobInput });
export type QuoteCopyInput = typeof QuoteCopyInput.Type;

/** `percent` is null for a deposit that was asked for as an amount. */
export type DepositRequest = { readonly amount: Money; readonly percent: Percent | null };

/** `remainder` is what is left of the quote. */
export const createDepositSchema = (remainder: number): InputSchema<DepositRequest> =>
  Schema.Struct({
    percent: Schema.NullOr(Percent),
    amount: PositiveMoney.check(
      rule("amountAtMost", (amount) => amount <= remainder, { limit: remainder }),
    ),
  });
