import * as Schema from "effect/Schema";

import { Timestamp } from "../day-schemas";
import { ClientId } from "../ids";
import { Language } from "../languages";
import { Email, Note, Phone, requiredText, TaxNumber } from "../text";

export const Client = Schema.Struct({
  id: ClientId,
  name: requiredText(100),
  phone: Phone,
  email: Email,
  address: Note,
  notes: Note,
  taxNumber: TaxNumber,
  documentLanguage: Schema.NullOr(Language),
  /** Decides the honorific in Japanese and Korean. Null until the user chooses. */
  isCompany: Schema.NullOr(Schema.Boolean),
  createdAt: Timestamp,
  updatedAt: Timestamp,
});
export type Client = typeof Client.Type;
