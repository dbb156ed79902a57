import * as Schema from "effect/Schema";

import { SupplierId } from "../ids";
import { Email, Note, Phone, requiredText } from "../text";

export const Supplier = Schema.Struct({
  id: SupplierId,
  name: requiredText(200),
  phone: Phone,
  email: Email,
  address: Note,
  notes: Note,
});
export type Supplier = typeof Supplier.Type;
