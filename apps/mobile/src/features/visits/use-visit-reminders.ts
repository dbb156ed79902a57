import { localDay } from "@panetally/contracts/days";
import { remindedVisits } from "@panetally/persistence/queries/visits";
import { listVisitNotifications } from "@panetally/services/visits/notifications";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { errorLog } from "@/lib/error-log";
import { replaceScheduledNotices } from "@/lib/notify";
import { countCommits } from "@/lib/prefetch";

import { createVisitNoticeId } from "./visit-notice-id";

/** Keeps the system's pending notifications equal to the stored reminders. Call it once, at the root. */
export function useVisitReminders(): void {
  const database = useDatabase();
  const localizer = useLocalizer();
  const { locale } = localizer;

  const syncReminders = useEffectEvent(async () => {
    const currentDate = new Date();
    const visits = await database.read(remindedVisits, { today: localDay(currentDate) });
    const notices = listVisitNotifications(visits, currentDate, localizer).map(
      ({ jobId, visitId, ...notice }) => ({
        ...notice,
        id: createVisitNoticeId(jobId, visitId),
      }),
    );
    await replaceScheduledNotices({ id: "visits", name: localizer.t("visits.title") }, notices);
  });

  useEffect(() => {
    // One at a time, so that an older list never replaces a newer one.
    let queue = Promise.resolve();
    const enqueueSync = (): void => {
      queue = queue
        .then(() => syncReminders())
        .catch((error: unknown) => errorLog.logError("syncReminders", error));
    };
    let commitCount = countCommits(database, remindedVisits.reads);
    const unsubscribe = database.commits.subscribe(() => {
      const previousCount = commitCount;
      commitCount = countCommits(database, remindedVisits.reads);
      if (commitCount !== previousCount) enqueueSync();
    });
    // The time zone and the permission can change while the app is away.
    const subscription = AppState.addEventListener(
      "change",
      (state) => state === "active" && enqueueSync(),
    );
    enqueueSync();
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [database, locale]);
}
