import { localDay, type Day } from "../days";
import type { Job } from "./records";

export const reportDayOf = (job: Pick<Job, "scheduledDate" | "createdAt">): Day =>
  job.scheduledDate ?? localDay(new Date(job.createdAt));
