import type { Branding, PaymentCode } from "@panetally/contracts/documents/branding";

import { toLabelledValues, type LabelledValue } from "@/components/form/labelled-value-fields";

export type PaymentCodeValues = Pick<PaymentCode, "scheme"> &
  Readonly<Record<"account" | "bank" | "holder", string>>;

export type BrandingValues = {
  readonly registrations: ReadonlyArray<LabelledValue>;
  readonly paymentCode: PaymentCodeValues;
  readonly accentColor: string;
  readonly taxNumberLabel: string;
};

export const createBrandingValues = ({
  registrations,
  paymentCode,
  accentColor,
  taxNumberLabel,
}: Branding): BrandingValues => ({
  registrations: toLabelledValues(registrations),
  paymentCode: {
    scheme: paymentCode.scheme,
    account: paymentCode.account ?? "",
    bank: paymentCode.bank ?? "",
    holder: paymentCode.holder ?? "",
  },
  accentColor: accentColor ?? "",
  taxNumberLabel: taxNumberLabel ?? "",
});

/** Accepts a colour with or without its `#`, in either case and in the three-digit form. */
export function toAccentColor(text: string): string | null {
  const digits = text.normalize("NFKC").trim().toLowerCase().replace(/^#/, "");
  if (digits === "") return null;
  return `#${digits.length === 3 ? digits.replace(/./g, "$&$&") : digits}`;
}

export const createBrandingInput = (
  values: BrandingValues,
): Record<keyof BrandingValues, unknown> => ({
  ...values,
  accentColor: toAccentColor(values.accentColor),
});
