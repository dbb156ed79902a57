import * as Schema from "effect/Schema";
import * as Struct from "effect/Struct";

import { Business } from "../settings/records";
import { TypedEmail } from "../text";
import { rule } from "../validation";
import { Branding, JpegBase64 } from "./branding";
import { PaymentCodeInput } from "./payment-code";

const BrandingInput = Schema.Struct({
  ...Struct.pick(Branding.fields, ["accentColor", "taxNumberLabel", "registrations"]),
  paymentCode: PaymentCodeInput,
});

const BrandingImages = Schema.Struct({
  logo: Schema.NullOr(JpegBase64),
  seal: Schema.NullOr(JpegBase64),
  paymentPicture: Schema.NullOr(JpegBase64),
});
export type BrandingImages = typeof BrandingImages.Type;

/** Without `branding` or `images`, the stored ones stay. */
export const BusinessInput = Schema.Struct({
  ...Business.fields,
  email: TypedEmail,
  branding: Schema.optionalKey(BrandingInput),
  images: Schema.optionalKey(BrandingImages),
});
export type BusinessInput = typeof BusinessInput.Type;

/** The first PDF asks for the name that heads it. */
export const NamedBusiness = Schema.Struct({
  ...Business.fields,
  name: Business.fields.name.check(rule("required", (name) => name !== null)),
  branding: BrandingInput,
});
