import * as Schema from "effect/Schema";
import * as Struct from "effect/Struct";

import { JobId } from "../ids";
import { Money } from "../number-schemas";
import { Job } from "./records";

export const JobInput = Schema.Struct({
  ...Struct.omit(Job.fields, [
    "completedAt",
    "costSource",
    "isNoCharge",
    "needsInvoice",
    "createdAt",
    "updatedAt",
  ]),
  id: Schema.NullOr(JobId),
  /** An empty estimate is stored as 0. */
  estimatedCost: Schema.NullOr(Money),
});
export type JobInput = typeof JobInput.Type;

export const JobStatusInput = Schema.Struct({ id: JobId, status: Job.fields.status });
export type JobStatusInput = typeof JobStatusInput.Type;

export const JobDeletionInput = Schema.Struct({ id: JobId, returnMaterials: Schema.Boolean });
export type JobDeletionInput = typeof JobDeletionInput.Type;

export const NoChargeInput = Schema.Struct({ id: JobId, isNoCharge: Schema.Boolean });
export type NoChargeInput = typeof NoChargeInput.Type;
