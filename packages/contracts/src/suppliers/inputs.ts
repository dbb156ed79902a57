import * as Schema from "effect/Schema";

import { SupplierId } from "../ids";
import { TypedEmail } from "../text";
import { Supplier } from "./records";

export const SupplierInput = Schema.Struct({
  ...Supplier.fields,
  id: Schema.NullOr(SupplierId),
  email: TypedEmail,
});
export type SupplierInput = typeof SupplierInput.Type;

export const SupplierRef = Schema.Struct({ id: SupplierId });
export type SupplierRef = typeof SupplierRef.Type;
