import { JOB_TYPES, type JobType } from "@panetally/contracts/jobs/records";
import { JOB_STATUSES, type JobStatus } from "@panetally/contracts/jobs/status";
import type { Translate } from "@panetally/i18n/translator";

import type { Choice } from "@/components/ui/choice-sheet";

export const typeChoices = (t: Translate): ReadonlyArray<Choice<JobType>> =>
  JOB_TYPES.map((value) => ({ value, label: t(`jobs.types.${value}`) }));

export const statusChoices = (t: Translate): ReadonlyArray<Choice<JobStatus>> =>
  JOB_STATUSES.map((value) => ({ value, label: t(`jobs.statuses.${value}`) }));
