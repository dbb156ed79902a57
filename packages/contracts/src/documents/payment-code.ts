import * as Schema from "effect/Schema";
import { isSEPACountry, isValidBIC, isValidIBAN } from "ibantools";

import { normalizeDigits } from "../search";
import type { IssueCode } from "../validation";
import { PaymentCode } from "./branding";
import type { PaymentScheme } from "./constants";

const SCHEME_CURRENCIES: Readonly<Record<PaymentScheme, string | null>> = {
  upi: "INR",
  vietQr: "VND",
  epc: "EUR",
  picture: null,
};

export const isSchemeAvailable = (scheme: PaymentScheme, currencyCode: string | null): boolean =>
  SCHEME_CURRENCIES[scheme] === null || SCHEME_CURRENCIES[scheme] === currencyCode;

const removeSpacing = (text: string): string => normalizeDigits(text).replace(/[\s\p{Cf}]/gu, "");

/** An IBAN, a BIC or an account number as a bank reads it, however it was grouped or labelled. */
export const toBankFormat = (text: string): string =>
  removeSpacing(text)
    .toUpperCase()
    .replace(/^(IBAN|BIC):?(?=[A-Z]{2}\d|[A-Z]{6}\w{2}(\w{3})?$)|[.\p{Pd}]/gu, "");

export const toUpiId = (text: string): string => removeSpacing(text);

type PaymentCodeIssue = { readonly path: ReadonlyArray<string>; readonly issue: IssueCode };

const createIssue = (field: keyof PaymentCode, issue: IssueCode): PaymentCodeIssue => ({
  path: [field],
  issue,
});

function findEpcIssue(iban: string, bic: string | null): PaymentCodeIssue | null {
  if (!isValidIBAN(iban)) return createIssue("account", "notAnIban");
  if (!isSEPACountry(iban.slice(0, 2))) return createIssue("account", "notInSepa");
  return bic === null || isValidBIC(bic) ? null : createIssue("bank", "notABic");
}

function findVietQrIssue(account: string, bin: string | null): PaymentCodeIssue | null {
  if (!/^[A-Z\d]{4,19}$/.test(account)) return createIssue("account", "notAnAccount");
  return /^\d{6}$/.test(bin ?? "") ? null : createIssue("bank", "required");
}

/** Null for a valid code, and for one without an account, which prints nothing. */
export function findPaymentCodeIssue({
  scheme,
  account,
  bank,
}: PaymentCode): PaymentCodeIssue | null {
  if (account === null) return null;
  switch (scheme) {
    case "upi":
      return /^[\w.-]{2,}@[a-z][a-z\d.]+$/i.test(toUpiId(account))
        ? null
        : createIssue("account", "notAUpiId");
    case "vietQr":
      return findVietQrIssue(toBankFormat(account), bank);
    case "epc":
      return findEpcIssue(toBankFormat(account), bank && toBankFormat(bank));
    case "picture":
    case null:
      return null;
  }
}

export const PaymentCodeInput = PaymentCode.check(
  Schema.makeFilter<PaymentCode>((code) => findPaymentCodeIssue(code) ?? true),
);
