import * as Schema from "effect/Schema";
import * as Struct from "effect/Struct";

import { SignatureInput } from "../documents/signature";
import { JobId } from "../ids";
import { Money } from "../number-schemas";
import { Job } from "./records";

export const JobInput = Schema.Struct({
  ...Struct.omit(Job.fields, [
    "completedAt",
    "costSource",
    "isNoCharge",
    "needsInvoice",
    "signature",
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

/** A signature completes the job. Null removes the one that it has. */
export const JobSignatureInput = Schema.Struct({
  id: JobId,
  signature: Schema.NullOr(SignatureInput),
});
export type JobSignatureInput = typeof JobSignatureInput.Type;

export const JobDeletionInput = Schema.Struct({ id: JobId, returnMaterials: Schema.Boolean });
export type JobDeletionInput = typeof JobDeletionInput.Type;

export const NoChargeInput = Schema.Struct({ id: JobId, isNoCharge: Schema.Boolean });
export type NoChargeInput = typeof NoChargeInput.Type;
