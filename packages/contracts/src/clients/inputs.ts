import * as Schema from "effect/Schema";
import * as Struct from "effect/Struct";

import { ClientId } from "../ids";
import { TypedEmail } from "../text";
import { Client } from "./records";

export const ClientInput = Schema.Struct({
  ...Struct.omit(Client.fields, ["createdAt", "updatedAt"]),
  id: Schema.NullOr(ClientId),
  email: TypedEmail,
});
export type ClientInput = typeof ClientInput.Type;

export const ClientRef = Schema.Struct({ id: ClientId });
export type ClientRef = typeof ClientRef.Type;
