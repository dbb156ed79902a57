import { getReminderDate } from "@panetally/contracts/visits/reminders";
import type { Localizer } from "@panetally/i18n/localizer";
import { formatVisitTiming, formatVisitTitle } from "@panetally/i18n/visit-text";
import type { VisitRow } from "@panetally/persistence/queries/visits";

export type VisitNotification = {
  readonly jobId: string;
  readonly visitId: string;
  readonly date: Date;
  readonly title: string;
  readonly body: string;
};

// iOS keeps 64 pending notifications. The later ones are scheduled as their turn comes.
const MAX_PENDING = 60;

/** The reminders that are due after `currentDate`, soonest first. */
export function listVisitNotifications(
  visits: ReadonlyArray<VisitRow>,
  currentDate: Date,
  localizer: Localizer,
): ReadonlyArray<VisitNotification> {
  return visits
    .flatMap((visit) => {
      const date = getReminderDate(visit);
      return date !== null && date > currentDate ? [{ visit, date }] : [];
    })
    .sort((first, second) => first.date.getTime() - second.date.getTime())
    .slice(0, MAX_PENDING)
    .map(({ visit, date }) => ({
      jobId: visit.jobId,
      visitId: visit.id,
      date,
      title: formatVisitTitle(visit, visit, localizer),
      body: [formatVisitTiming(visit, localizer), visit.clientName, visit.street]
        .filter(Boolean)
        .join(" · "),
    }));
}
