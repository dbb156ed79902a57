import type { Job } from "../jobs/records";
import type { JobStage } from "../jobs/summary";

export const VISIT_KINDS = ["survey", "fitting", "callBack", "other"] as const;
export type VisitKind = (typeof VISIT_KINDS)[number];

export type VisitedJob = Pick<Job, "status" | "scheduledDate"> & { readonly stage?: JobStage };

/** The kind that a new visit starts with. A job without `stage` has just been created. */
export function suggestVisitKind({
  status,
  scheduledDate,
  stage = "notQuoted",
}: VisitedJob): VisitKind {
  if (status === "completed") return "callBack";
  if (scheduledDate !== null) return "other";
  return status === "pending" && stage === "notQuoted" ? "survey" : "fitting";
}
