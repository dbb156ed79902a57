import * as Schema from "effect/Schema";

import { VisitId } from "../ids";
import { endsAfterStart, Visit } from "./records";

export const VisitInput = Schema.Struct({ ...Visit.fields, id: Schema.NullOr(VisitId) }).check(
  endsAfterStart,
);
export type VisitInput = typeof VisitInput.Type;

export const VisitRef = Schema.Struct({ id: VisitId });
export type VisitRef = typeof VisitRef.Type;
