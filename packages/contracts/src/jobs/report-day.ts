import { localDay, type Day } from "../days";
import type { Job } from "./records";

export const getCompletedDay = ({ status, completedAt, updatedAt }: Job): Day | null =>
  status === "completed" ? localDay(new Date(completedAt ?? updatedAt)) : null;

export const getReportDay = (job: Pick<Job, "scheduledDate" | "createdAt">): Day =>
  job.scheduledDate ?? localDay(new Date(job.createdAt));
