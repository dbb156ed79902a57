import type { Money } from "../numbers";
import type { Job } from "./records";

export type JobCosts = Pick<Job, "estimatedCost" | "actualCost" | "costSource">;

/** What the job costs the installer. An actual cost of 0 counts. */
export const getJobCost = (job: Omit<JobCosts, "costSource">): Money =>
  job.actualCost ?? job.estimatedCost;

export const followMaterials = (job: Job, materialsCost: Money): Job => ({
  ...job,
  actualCost: materialsCost,
  costSource: "materials",
});

/** A job with the total cost of its usages. */
type JobWithMaterials = { readonly job: Job; readonly materialsCost: Money };

const hasReachedEstimate = ({ job, materialsCost }: JobWithMaterials): boolean =>
  job.actualCost === null && materialsCost > 0 && materialsCost >= job.estimatedCost;

/**
 * Returns `after.job` with its actual cost up to date. Only the change that reaches the estimate starts
 * the following, so a job from version 1.0.0 that was already past it keeps its cost.
 */
export function applyMaterialsCost(before: JobWithMaterials, after: JobWithMaterials): Job {
  // A job without an estimate follows its materials at once, though they have reached none.
  const isFirstEstimateAhead =
    before.job.estimatedCost === 0 && after.job.estimatedCost > after.materialsCost;
  if (isFirstEstimateAhead && after.job.costSource === "materials")
    return { ...after.job, actualCost: null, costSource: null };

  const isFollowing =
    after.job.costSource === "materials" ||
    (hasReachedEstimate(after) && !hasReachedEstimate(before));
  return isFollowing ? followMaterials(after.job, after.materialsCost) : after.job;
}

/** Whether a real cost of materials could repeat the estimate, and the user has not been asked about it. */
export const isEstimateUnconfirmed = ({
  estimatedCost,
  actualCost,
  costSource,
}: JobCosts): boolean => estimatedCost > 0 && actualCost === null && costSource === null;
