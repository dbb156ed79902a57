import * as Schema from "effect/Schema";

import { FrozenDetails, Invoice } from "../billing/records";
import { Day, Timestamp } from "../day-schemas";
import { ClientId, CreditNoteId, InvoiceId, PaymentId } from "../ids";
import { PositiveMoney, wholeNumber } from "../number-schemas";
import { TaxGroup } from "../tax/records";
import { Note } from "../text";
import { PAYMENT_METHODS } from "./methods";

export const Payment = Schema.Struct({
  id: PaymentId,
  invoiceId: InvoiceId,
  /** The invoice's client, which cannot change once it has a payment. Reports sum by it without a join. */
  clientId: ClientId,
  kind: Schema.Literals(["payment", "refund"]),
  paidAt: Day,
  amount: PositiveMoney,
  /** The bases and taxes in `amount`, from `assignPaymentGroups`. An overpayment has none. */
  groups: Schema.Array(TaxGroup),
  method: Schema.Literals(PAYMENT_METHODS),
  note: Note,
  /** Set when the payment before it is deleted. Null continues from that payment. */
  receiptSequence: Schema.NullOr(wholeNumber(1, Number.MAX_SAFE_INTEGER)),
  createdAt: Timestamp,
});
export type Payment = typeof Payment.Type;

/** A final invoice makes an `excessDeposit` credit note when its deductions exceed its price. */
const CREDIT_REASONS = ["correction", "writeOff", "cancellation", "excessDeposit"] as const;
export type CreditReason = (typeof CREDIT_REASONS)[number];

export const CreditNote = Schema.Struct({
  id: CreditNoteId,
  number: Invoice.fields.number,
  invoiceId: InvoiceId,
  issueDate: Day,
  reason: Schema.Literals(CREDIT_REASONS),
  note: Note,
  /** Tax included. */
  amount: PositiveMoney,
  groups: Schema.Array(TaxGroup),
  isVoid: Schema.Boolean,
  ...FrozenDetails.fields,
  createdAt: Timestamp,
});
export type CreditNote = typeof CreditNote.Type;
