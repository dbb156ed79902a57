import type { PaymentId } from "../ids";
import type { Payment } from "./records";

/** `payments` are an invoice's, in the order of recording, so that a back-dated one renumbers no receipt. */
export function getReceiptSequence(payments: ReadonlyArray<Payment>, paymentId: PaymentId): number {
  let sequence = 0;
  for (const { id, receiptSequence } of payments) {
    sequence = receiptSequence ?? sequence + 1;
    if (id === paymentId) return sequence;
  }
  throw new Error(`paymentId ${paymentId} is not in payments`);
}

export const formatReceiptNumber = (invoiceNumber: string, sequence: number): string =>
  sequence === 1 ? invoiceNumber : `${invoiceNumber}/${sequence}`;
