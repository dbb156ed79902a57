import type { Timestamp } from "../days";

export const JOB_STATUSES = ["pending", "inProgress", "completed", "cancelled"] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const OPEN_STATUSES: ReadonlyArray<JobStatus> = ["pending", "inProgress"];

type JobCompletion = { readonly status: JobStatus; readonly completedAt: Timestamp | null };

/** A job that stays completed keeps the moment at which it was first completed. */
export const statusFields = (
  status: JobStatus,
  before: JobCompletion | undefined,
  now: Timestamp,
): JobCompletion & { readonly updatedAt: Timestamp } => {
  const earlier = before?.status === "completed" ? before.completedAt : null;
  return { status, completedAt: status === "completed" ? (earlier ?? now) : null, updatedAt: now };
};
