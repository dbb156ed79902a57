import type { Job } from "@panetally/contracts/jobs/records";
import { createTime, getMinuteOfDay } from "@panetally/contracts/times";
import type { Visit } from "@panetally/contracts/visits/records";
import type { VisitTiming } from "@panetally/contracts/visits/schedule";

import type { Localizer } from "./localizer";

export const formatVisitTitle = (
  { kind }: Pick<Visit, "kind">,
  { title }: Pick<Job, "title">,
  { t }: Localizer,
): string => t("common.labelled", { label: t(`visits.kinds.${kind}`), value: title });

const formatVisitDays = ({ firstDay, lastDay }: VisitTiming, { format }: Localizer): string =>
  [...new Set([firstDay, lastDay])].map(format.dayWithWeekday).join(" – ");

/** Null for a visit without a start time. */
function formatVisitTimes(
  { startTime, durationMinutes }: VisitTiming,
  { format }: Localizer,
): string | null {
  if (startTime === null) return null;
  if (durationMinutes === null) return format.time(startTime);
  return `${format.time(startTime)} – ${format.time(createTime(getMinuteOfDay(startTime) + durationMinutes))}`;
}

export const formatVisitTiming = (visit: VisitTiming, localizer: Localizer): string =>
  [formatVisitDays(visit, localizer), formatVisitTimes(visit, localizer)]
    .filter(Boolean)
    .join(" · ");
