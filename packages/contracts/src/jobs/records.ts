import * as Schema from "effect/Schema";

import { Day, Timestamp } from "../day-schemas";
import { Signature } from "../documents/signature";
import { ClientId, JobId } from "../ids";
import { Money } from "../number-schemas";
import { Note, requiredText } from "../text";
import { JOB_STATUSES } from "./status";

export const JOB_TYPES = [
  "window",
  "door",
  "facade",
  "mirror",
  "glassPartition",
  "railing",
  "slidingDoor",
  "awning",
  "skylight",
  "showerEnclosure",
] as const;
export type JobType = (typeof JOB_TYPES)[number];

export const Job = Schema.Struct({
  id: JobId,
  clientId: ClientId,
  title: requiredText(120),
  type: Schema.Literals(JOB_TYPES),
  status: Schema.Literals(JOB_STATUSES),
  siteAddress: Note,
  scheduledDate: Schema.NullOr(Day),
  completedAt: Schema.NullOr(Timestamp),
  estimatedCost: Money,
  actualCost: Schema.NullOr(Money),
  /** With `materials`, `actualCost` follows the usages. With `estimate`, the user has chosen to keep the estimate. */
  costSource: Schema.NullOr(Schema.Literals(["materials", "estimate"])),
  notes: Note,
  /** The client's, for the finished work. */
  signature: Schema.NullOr(Signature),
  /** The user has closed the completed job without invoicing it. */
  isNoCharge: Schema.Boolean,
  /** "Completed, not invoiced". `calculateBillingState` gives it whenever the job or its documents change. */
  needsInvoice: Schema.Boolean,
  createdAt: Timestamp,
  updatedAt: Timestamp,
});
export type Job = typeof Job.Type;
