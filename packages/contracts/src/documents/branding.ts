import * as Schema from "effect/Schema";

import { ImageId } from "../ids";
import { optionalText, requiredText, Text, TaxNumber } from "../text";
import { rule, withinCount } from "../validation";
import { MAX_LABEL_LENGTH, MAX_REGISTRATIONS, PAYMENT_SCHEMES } from "./constants";

const MAX_IMAGE_BASE64_LENGTH = 4_000_000;

export const JpegBase64 = Text.check(
  rule("tooLarge", (text) => text.length <= MAX_IMAGE_BASE64_LENGTH),
);

/** A logo, a seal or a payment picture. It is a record and not a file, so that every backup holds it. */
export const Image = Schema.Struct({ id: ImageId, base64: JpegBase64 });
export type Image = typeof Image.Type;

export const AccentColor = Text.check(rule("notAColor", (text) => /^#[\da-f]{6}$/.test(text)));

export const Registration = Schema.Struct({
  label: requiredText(MAX_LABEL_LENGTH),
  /** Null until the user fills in a label that the country suggested. */
  value: TaxNumber,
});
export type Registration = typeof Registration.Type;

export const PaymentCode = Schema.Struct({
  scheme: Schema.NullOr(Schema.Literals(PAYMENT_SCHEMES)),
  /** A UPI id, an account number or an IBAN. */
  account: optionalText(100),
  /** The bank's BIN for VietQR, or its BIC for EPC. */
  bank: optionalText(20),
  /** Null for the business's name. */
  holder: optionalText(70),
});
export type PaymentCode = typeof PaymentCode.Type;

/** What a page says about the business, beyond its name and contact details. */
export const Branding = Schema.Struct({
  logoId: Schema.NullOr(ImageId),
  sealId: Schema.NullOr(ImageId),
  paymentPictureId: Schema.NullOr(ImageId),
  accentColor: Schema.NullOr(AccentColor),
  taxNumberLabel: optionalText(MAX_LABEL_LENGTH),
  registrations: Schema.Array(Registration).check(withinCount(MAX_REGISTRATIONS)),
  paymentCode: PaymentCode,
});
export type Branding = typeof Branding.Type;

export const listImageIds = (branding: Branding): ReadonlyArray<ImageId> =>
  [branding.logoId, branding.sealId, branding.paymentPictureId].filter((id) => id !== null);
