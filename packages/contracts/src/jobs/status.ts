import type { Moment } from "../days";
import type { Job, JobStatus } from "./records";

export const OPEN_STATUSES: ReadonlyArray<Job["status"]> = ["pending", "inProgress"];

/** A job that stays completed keeps the moment at which it was first completed. */
export const statusFields = (
  status: JobStatus,
  before: Pick<Job, "status" | "completedAt"> | undefined,
  now: Moment,
): Pick<Job, "status" | "completedAt" | "updatedAt"> => {
  const earlier = before?.status === "completed" ? before.completedAt : null;
  return { status, completedAt: status === "completed" ? (earlier ?? now) : null, updatedAt: now };
};
