import * as Schema from "effect/Schema";

import { VisitId } from "../ids";
import { rule } from "../validation";
import { Visit } from "./records";

export const VisitInput = Schema.Struct({ ...Visit.fields, id: Schema.NullOr(VisitId) }).check(
  rule("beforeFirstDay", ({ firstDay, lastDay }) => lastDay >= firstDay, { at: "lastDay" }),
);
export type VisitInput = typeof VisitInput.Type;

export const VisitRef = Schema.Struct({ id: VisitId });
export type VisitRef = typeof VisitRef.Type;
