import * as Schema from "effect/Schema";

import { rule } from "../validation";
import { Business } from "./records";

/** The first PDF asks for the name that heads it. */
export const NamedBusiness = Schema.Struct({
  ...Business.fields,
  name: Business.fields.name.check(rule("required", (name) => name !== null)),
});
