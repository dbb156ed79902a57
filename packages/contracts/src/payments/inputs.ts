import * as Schema from "effect/Schema";
import * as Struct from "effect/Struct";

import { ClientId, CreditNoteId, InvoiceId, PaymentId } from "../ids";
import { CreditNote, Payment } from "./records";

const TYPED_FIELDS = Struct.pick(Payment.fields, ["amount", "paidAt", "method", "note"]);

/** What the user types for any payment or refund. */
export const PaymentDetails = Schema.Struct(TYPED_FIELDS);
export type PaymentDetails = typeof PaymentDetails.Type;

export const NewPaymentInput = Schema.Struct({ invoiceId: InvoiceId, ...TYPED_FIELDS });
export type NewPaymentInput = typeof NewPaymentInput.Type;

export const PaymentUpdateInput = Schema.Struct({ id: PaymentId, ...TYPED_FIELDS });
export type PaymentUpdateInput = typeof PaymentUpdateInput.Type;

export const ClientPaymentInput = Schema.Struct({ clientId: ClientId, ...TYPED_FIELDS });
export type ClientPaymentInput = typeof ClientPaymentInput.Type;

export const PaymentRef = Schema.Struct({ id: PaymentId });
export type PaymentRef = typeof PaymentRef.Type;

export const CreditNoteInput = Schema.Struct(
  Struct.pick(CreditNote.fields, ["invoiceId", "amount", "issueDate", "reason", "note"]),
);
export type CreditNoteInput = typeof CreditNoteInput.Type;

export const CreditNoteRef = Schema.Struct({ id: CreditNoteId });
export type CreditNoteRef = typeof CreditNoteRef.Type;
