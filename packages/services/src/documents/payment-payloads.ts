import type { PaymentCode } from "@panetally/contracts/documents/branding";
import {
  findPaymentCodeIssue,
  isSchemeAvailable,
  toBankFormat,
  toUpiId,
} from "@panetally/contracts/documents/payment-code";
import { divideHalfUp, type Money } from "@panetally/contracts/numbers";
import { fold } from "@panetally/contracts/search";
import type { CodedCurrency } from "@panetally/contracts/settings/records";
import { digitsOf, joinDigits } from "@panetally/i18n/scaled-digits";
import { QRPay } from "vietnam-qr-pay";

export type PaymentRequest = {
  readonly amount: Money;
  readonly currency: CodedCurrency;
  readonly businessName: string | null;
  /** The invoice's number. */
  readonly reference: string;
};

type Transfer = Omit<PaymentRequest, "businessName"> & {
  readonly account: string;
  readonly bank: string | null;
  readonly payee: string;
};

/** One line of at most `maxLength` code points. A line break would start another field. */
const toSingleLine = (text: string, maxLength: number): string =>
  Array.from(text.replace(/[\s\p{Cc}]+/gu, " ").trim())
    .slice(0, maxLength)
    .join("");

function formatAmount({ amount, currency }: Transfer, decimals: number): string {
  const scaled = divideHalfUp(
    BigInt(amount) * 10n ** BigInt(decimals),
    10n ** BigInt(currency.decimals),
  );
  return joinDigits(digitsOf(scaled, decimals), ".");
}

function createUpiPayload(transfer: Transfer): string {
  const payee = encodeURIComponent(toSingleLine(transfer.payee, 99));
  const note = encodeURIComponent(toSingleLine(transfer.reference, 50));
  return `upi://pay?pa=${toUpiId(transfer.account)}&pn=${payee}&am=${formatAmount(transfer, 2)}&cu=INR&tn=${note}`;
}

const MAX_VIETQR_AMOUNT_LENGTH = 13;
const MAX_VIETQR_MEMO_LENGTH = 25;

function createVietQrPayload(transfer: Transfer): string | null {
  const amount = formatAmount(transfer, 0);
  if (amount.length > MAX_VIETQR_AMOUNT_LENGTH) return null;
  // The end is kept, since that is where the sequence stands.
  const memo = fold(transfer.reference)
    .toUpperCase()
    .replace(/[^A-Z\d-]+/g, " ")
    .slice(-MAX_VIETQR_MEMO_LENGTH)
    .trim();
  return QRPay.initVietQR({
    bankBin: transfer.bank ?? "",
    bankNumber: toBankFormat(transfer.account),
    amount,
    purpose: memo,
  }).build();
}

const MAX_EPC_AMOUNT_LENGTH = "999999999.99".length;
const MAX_EPC_BYTES = 331;

/** EPC069-12, version 002, in UTF-8, with a text and no structured reference. */
function createEpcPayload(transfer: Transfer, maxTextLength = 70): string | null {
  const amount = formatAmount(transfer, 2);
  if (amount.length > MAX_EPC_AMOUNT_LENGTH) return null;
  const payload = [
    "BCD",
    "002",
    "1",
    "SCT",
    toBankFormat(transfer.bank ?? ""),
    toSingleLine(transfer.payee, maxTextLength),
    toBankFormat(transfer.account),
    `EUR${amount}`,
    "",
    "",
    toSingleLine(transfer.reference, maxTextLength),
  ].join("\n");
  return new TextEncoder().encode(payload).length <= MAX_EPC_BYTES
    ? payload
    : createEpcPayload(transfer, maxTextLength - 1);
}

/** The text of the QR code. Null if `code` is incomplete, or its scheme cannot carry the currency or the amount. */
export function createPaymentPayload(code: PaymentCode, request: PaymentRequest): string | null {
  const { scheme, account, bank } = code;
  const payee = code.holder ?? request.businessName;
  if (scheme === null || account === null || payee === null) return null;
  if (!isSchemeAvailable(scheme, request.currency.code) || findPaymentCodeIssue(code) !== null)
    return null;
  const transfer = { ...request, account, bank, payee };
  switch (scheme) {
    case "upi":
      return createUpiPayload(transfer);
    case "vietQr":
      return createVietQrPayload(transfer);
    case "epc":
      return createEpcPayload(transfer);
    case "picture":
      return null;
  }
}
